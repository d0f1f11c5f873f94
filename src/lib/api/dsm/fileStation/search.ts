import { getUnixTime } from 'date-fns/getUnixTime'
import * as v from 'valibot'

import type { Dsm } from '@/lib/api/dsm/core/dsm'
import { rowsOf } from '@/lib/api/dsm/core/rows'
import { hasKind, NasError, throwInvalidInput } from '@/lib/api/nasError'
import { appError, errorCodeOf } from '@/lib/errorCodes'
import { extensionsOf } from '@/lib/files/fileKinds'
import { assertValidPath, ROOT } from '@/lib/files/paths'
import { toPattern, wordsOf } from '@/lib/search/searchText'
import type { SearchCriteria, SearchPage, SearchRange } from '@/types/search'

import { ENTRY_FIELDS, entrySchema, toFileEntry } from './entry'
import { listPage } from './listing'

const api = 'SYNO.FileStation.Search'

const pageSchema = v.object({
  finished: v.boolean(),
  total: v.optional(v.number()),
  files: v.nullish(rowsOf(entrySchema), []),
})

/** A write, because a second try would leave a search on the NAS whose id nobody knows. */
export async function startSearch(
  dsm: Dsm,
  folder: string,
  text: string,
  criteria: SearchCriteria = {},
): Promise<string> {
  assertValidPath(folder)
  const isAnyName = wordsOf(text).length === 0 && Object.keys(criteria).length > 0
  const pattern = isAnyName ? '*' : toPattern(text)
  const folders = folder === ROOT ? await listSharePaths(dsm) : [folder]
  const starting = dsm.write({
    api,
    method: 'start',
    params: { folder_path: folders, recursive: true, pattern, ...toParams(criteria) },
    schema: v.object({ taskid: v.string() }),
  })
  const { taskid } = await starting.catch(rethrowAsRead)
  return taskid
}

export async function readSearch(dsm: Dsm, id: string, range: SearchRange): Promise<SearchPage> {
  const { offset, limit, signal } = range
  const { finished, total, files } = await dsm.read({
    api,
    method: 'list',
    params: { taskid: id, offset, limit, additional: ENTRY_FIELDS },
    schema: pageSchema,
    signal,
  })
  // An unknown search reads as finished. Only the missing total tells it from one with no hits.
  if (total === undefined) {
    throw new NasError('notFound', 'The server has dropped this search. Search again.')
  }
  const { rows, unreadableCount } = files
  return { entries: rows.map(toFileEntry), unreadableCount, total, isFinished: finished }
}

export async function stopSearch(dsm: Dsm, id: string): Promise<void> {
  await dsm.read({ api, method: 'stop', params: { taskid: id }, schema: v.unknown() })
}

export async function cleanSearch(dsm: Dsm, id: string): Promise<void> {
  try {
    await stopSearch(dsm, id)
  } catch (error) {
    // A search that DSM declines to stop still has hits to drop.
    if (!hasKind(error, 'refused')) throw error
  }
  await dsm.read({ api, method: 'clean', params: { taskid: id }, schema: v.unknown() })
}

function toParams(criteria: SearchCriteria): Record<string, string | number | undefined> {
  const { kind, minBytes, maxBytes, modifiedFrom, modifiedBefore } = criteria
  return {
    filetype: fileTypeFor(criteria),
    extension: kind && kind !== 'folder' ? extensionsOf(kind).join(',') : undefined,
    size_from: minBytes,
    size_to: maxBytes,
    mtime_from: modifiedFrom && getUnixTime(modifiedFrom),
    mtime_to: modifiedBefore && getUnixTime(modifiedBefore),
  }
}

/** Without a type DSM leaves folders out. A size is for files, as a folder's own says nothing. */
function fileTypeFor({ kind, minBytes, maxBytes }: SearchCriteria): 'dir' | 'file' | 'all' {
  if (kind === 'folder') return 'dir'
  return kind || minBytes || maxBytes ? 'file' : 'all'
}

/** DSM cannot search the root itself. */
async function listSharePaths(dsm: Dsm): Promise<string[]> {
  const { entries: shares } = await listPage(dsm, ROOT)
  if (shares.length === 0) throwInvalidInput('This account has no shared folders to search.')
  return shares.map(({ path }) => path)
}

/** A search changes nothing, so its user need not hear of an unknown outcome. */
function rethrowAsRead(error: unknown): never {
  if (!hasKind(error, 'answerLost')) throw error
  if (errorCodeOf(error) === 'unreadableReply') throw appError('unreadableReply')
  throw new NasError('unreachable', 'The server did not answer.')
}
