import * as v from 'valibot'

import type { Dsm } from '@/lib/api/dsm/core/dsm'
import { rowsOf } from '@/lib/api/dsm/core/rows'
import { isTransient } from '@/lib/api/nasError'
import type { FilePriority, TorrentFile, TorrentFileList } from '@/types/taskDetails'

import { assertDownloadStation2 } from './addTask'
import { numberOrText, TASK_API, toNumber } from './taskRow'
import { writeAndReadBack } from './writeAndReadBack'

const api = 'SYNO.DownloadStation2.Task.BT.File'
const PAGE_SIZE = 2000

const fileSchema = v.object({
  index: v.nullish(v.number(), null),
  size: numberOrText,
  size_downloaded: v.nullish(numberOrText),
  priority: v.fallback(v.picklist(['skip', 'low', 'normal', 'high']), 'normal'),
  wanted: v.nullish(v.boolean(), true),
})

const pageSchema = v.object({
  items: rowsOf(v.object({ ...fileSchema.entries, name: v.string() })),
})

const legacyFilesSchema = rowsOf(v.object({ ...fileSchema.entries, filename: v.string() }))

const legacySchema = v.object({
  tasks: v.tuple([
    v.object({ additional: v.nullish(v.object({ file: v.nullish(legacyFilesSchema) })) }),
  ]),
})

/** Either API may have nothing to say about a torrent that is not running, so both are asked. */
export async function listTorrentFiles(
  dsm: Dsm,
  id: string,
  signal?: AbortSignal,
): Promise<TorrentFileList> {
  try {
    const list = await listWithDownloadStation2(dsm, id, signal)
    if (list.files.length + list.unreadableCount > 0) return list
  } catch (error) {
    if (isTransient(error)) throw error
  }
  const params = { id, additional: ['file'] }
  const call = { ...TASK_API, method: 'getinfo', params, schema: legacySchema, signal }
  const [{ additional }] = (await dsm.read(call)).tasks
  const { rows = [], unreadableCount = 0 } = additional?.file ?? {}
  return { files: rows.map((file) => toTorrentFile(file.filename, file)), unreadableCount }
}

export async function setFilePriority(
  dsm: Dsm,
  id: string,
  indexes: number[],
  priority: FilePriority,
): Promise<void> {
  await assertDownloadStation2(dsm)
  const wanted = priority !== 'skip'
  const params = { task_id: id, index: indexes, wanted, priority: wanted ? priority : undefined }
  await writeAndReadBack(
    dsm.write({ api, method: 'set', params, schema: v.unknown() }),
    'Download Station did not keep that choice. The task may have to be running.',
    async () => {
      const { files } = await listTorrentFiles(dsm, id)
      const priorities = new Map(files.map((file) => [file.index, file.priority]))
      return indexes.every((index) => priorities.get(index) === priority)
    },
  )
}

async function listWithDownloadStation2(
  dsm: Dsm,
  id: string,
  signal?: AbortSignal,
): Promise<TorrentFileList> {
  await assertDownloadStation2(dsm)
  const files: TorrentFile[] = []
  let unreadableCount = 0
  while (true) {
    const params = { task_id: id, offset: files.length + unreadableCount, limit: PAGE_SIZE }
    const { items } = await dsm.read({ api, method: 'list', params, schema: pageSchema, signal })
    files.push(...items.rows.map((file) => toTorrentFile(file.name, file)))
    unreadableCount += items.unreadableCount
    if (items.withGaps.length !== PAGE_SIZE) return { files, unreadableCount }
  }
}

function toTorrentFile(name: string, file: v.InferOutput<typeof fileSchema>): TorrentFile {
  return {
    index: file.index,
    name,
    size: toNumber(file.size),
    downloaded: toNumber(file.size_downloaded),
    priority: file.wanted ? file.priority : 'skip',
  }
}
