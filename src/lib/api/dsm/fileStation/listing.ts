import { clamp, compact, uniqBy } from 'es-toolkit'
import * as v from 'valibot'

import type { Dsm } from '@/lib/api/dsm/core/dsm'
import { rowsOf } from '@/lib/api/dsm/core/rows'
import { NasError, throwInvalidInput } from '@/lib/api/nasError'
import { appError } from '@/lib/errorCodes'
import { assertValidPath, ROOT } from '@/lib/files/paths'
import { describeNumber, describeUnreadable } from '@/lib/format'
import type {
  FileEntry,
  FolderPage,
  ListOptions,
  PageCursor,
  PageOptions,
  SortKey,
  SortOrder,
} from '@/types/files'

import { ENTRY_FIELDS, entrySchema, toFileEntry } from './entry'
import { SHARE_FIELDS, shareSchema, toShareEntry } from './shareEntry'

// A small first page puts rows on the screen soonest. Later ones grow with the depth, which saves
// round trips in a refresh, since that reads every loaded page in turn.
const FIRST_PAGE_SIZE = 50
const MIN_PAGE_SIZE = 500
const MAX_PAGE_SIZE = 2000
const WHOLE_FOLDER_PAGE_SIZE = 5000
const WHOLE_FOLDER_TRIES = 3

const BY_NAME: SortOrder = { key: 'name', direction: 'asc' }
const SORT_FIELDS: Record<SortKey, string> = { name: 'name', date: 'mtime', size: 'size' }

const sharesSchema = v.object({ shares: rowsOf(shareSchema) })
const filesSchema = v.object({
  total: v.fallback(v.nullable(v.number()), null),
  files: rowsOf(entrySchema),
})

export async function listPage(
  dsm: Dsm,
  path: string,
  options: PageOptions = {},
): Promise<FolderPage> {
  if (path === ROOT) return listShares(dsm, options)
  assertValidPath(path)

  if (options.cursor) return readPage(dsm, path, options.cursor, options)
  if (options.foldersOnly) return readPage(dsm, path, startOf('dir'), options)
  if (options.order?.direction !== 'desc') return readPage(dsm, path, startOf('all'), options)

  // Descending, DSM puts files before folders, so the two are paged one after the other.
  const [folders, files] = await Promise.all([
    readPage(dsm, path, startOf('dir'), options),
    readPage(dsm, path, startOf('file'), options),
  ])
  if (folders.next?.part === 'dir') return folders
  return {
    ...files,
    entries: [...folders.entries, ...files.entries],
    unreadableCount: folders.unreadableCount + files.unreadableCount,
  }
}

export async function listFolder(
  dsm: Dsm,
  path: string,
  options: ListOptions = {},
): Promise<FileEntry[]> {
  for (let tries = 0; tries < WHOLE_FOLDER_TRIES; tries += 1) {
    const entries = await readEveryPage(dsm, path, options)
    if (entries) return entries
  }
  throw appError('folderKeepsChanging')
}

/** Resolves to null if the folder changed between two pages. */
async function readEveryPage(
  dsm: Dsm,
  path: string,
  { atMost = Infinity, signal }: ListOptions,
): Promise<FileEntry[] | null> {
  const entries: FileEntry[] = []
  let cursor: PageCursor | null = null
  do {
    const page = await listPage(dsm, path, { cursor, signal, size: WHOLE_FOLDER_PAGE_SIZE })
    if (page.shifted) return null
    const gap = describeUnreadable(page.unreadableCount, 'item')
    if (gap)
      throw new NasError('unreadableReply', `${gap}, so Farbay cannot act on the whole folder.`)
    entries.push(...page.entries)
    cursor = page.next

    const total = cursor?.previous?.total ?? entries.length
    if (total > atMost) {
      const message = `This folder holds more than the limit of ${describeNumber(atMost)} items.`
      throwInvalidInput(message)
    }
  } while (cursor)
  return uniqBy(entries, (entry) => entry.path)
}

async function listShares(dsm: Dsm, { order = BY_NAME, signal }: PageOptions): Promise<FolderPage> {
  // Shared folders have no size to sort by.
  const { key, direction } = order.key === 'size' ? BY_NAME : order
  const { shares } = await dsm.read({
    api: 'SYNO.FileStation.List',
    method: 'list_share',
    params: { sort_by: SORT_FIELDS[key], sort_direction: direction, additional: SHARE_FIELDS },
    schema: sharesSchema,
    signal,
  })
  const { rows, unreadableCount } = shares
  return { entries: rows.map(toShareEntry), unreadableCount, next: null, shifted: false }
}

async function readPage(
  dsm: Dsm,
  path: string,
  { part, offset, previous }: PageCursor,
  { order = BY_NAME, foldersOnly, size, signal }: PageOptions,
): Promise<FolderPage> {
  // Paging by offset skips or repeats entries when the folder changes. Reading the last entry of
  // the page before once more shows whether it has.
  const overlap = previous ? 1 : 0
  const pageSize =
    size ?? (previous ? clamp(offset, MIN_PAGE_SIZE, MAX_PAGE_SIZE) : FIRST_PAGE_SIZE)
  const { files, total } = await dsm.read({
    api: 'SYNO.FileStation.List',
    method: 'list',
    params: {
      folder_path: path,
      filetype: part,
      offset: offset - overlap,
      limit: pageSize + overlap,
      sort_by: SORT_FIELDS[order.key],
      sort_direction: order.direction,
      additional: ENTRY_FIELDS,
    },
    schema: filesSchema,
    signal,
  })

  const rows = files.withGaps.slice(overlap)
  const entries = compact(rows).map(toFileEntry)
  const firstPath = files.withGaps[0]?.path
  const shifted = !!previous && (previous.total !== total || previous.lastPath !== firstPath)
  const page = { entries, unreadableCount: rows.length - entries.length, shifted }

  const nextOffset = offset + rows.length
  const hasMore = total === null ? rows.length === pageSize : rows.length > 0 && nextOffset < total
  if (hasMore) {
    const lastPath = rows.at(-1)?.path
    return { ...page, next: { part, offset: nextOffset, previous: { lastPath, total } } }
  }
  const filesFollow = part === 'dir' && !foldersOnly
  return { ...page, next: filesFollow ? startOf('file') : null }
}

function startOf(part: PageCursor['part']): PageCursor {
  return { part, offset: 0, previous: null }
}
