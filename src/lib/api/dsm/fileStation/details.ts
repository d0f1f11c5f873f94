import * as v from 'valibot'

import type { Dsm } from '@/lib/api/dsm/core/dsm'
import { dsmError } from '@/lib/api/dsm/core/dsmError'
import { NasError } from '@/lib/api/nasError'
import { assertValidPath } from '@/lib/files/paths'
import type { EntryDetails, FolderSize } from '@/types/nasJobs'

import { listPage } from './listing'

const detailsSchema = v.object({
  code: v.optional(v.number()),
  additional: v.optional(
    v.object({
      owner: v.optional(v.object({ user: v.string() })),
      time: v.optional(v.object({ crtime: v.number() })),
    }),
  ),
})

const sizeSchema = v.object({
  finished: v.boolean(),
  errors: v.optional(v.array(v.object({ code: v.number() })), []),
  total_size: v.optional(v.number(), 0),
  num_file: v.optional(v.number(), 0),
  num_dir: v.optional(v.number(), 0),
})

export async function readDetails(dsm: Dsm, path: string): Promise<EntryDetails> {
  assertValidPath(path)
  const api = 'SYNO.FileStation.List'
  const { files } = await dsm.read({
    api,
    method: 'getinfo',
    params: { path: [path], additional: ['owner', 'time'] },
    schema: v.object({ files: v.tuple([detailsSchema]) }),
  })
  const [{ code, additional }] = files
  if (code !== undefined) throw dsmError(api, code)

  const createdSeconds = additional?.time?.crtime
  return {
    owner: additional?.owner?.user || null,
    createdAt: createdSeconds ? createdSeconds * 1000 : null,
  }
}

export async function measureFolder(
  dsm: Dsm,
  path: string,
  betweenPolls: () => Promise<void>,
): Promise<FolderSize> {
  // DirSize would count a missing folder as an empty one.
  await readDetails(dsm, path)

  const api = 'SYNO.FileStation.DirSize'
  const job = await dsm.read({
    api,
    method: 'start',
    params: { path: [path] },
    schema: v.object({ taskid: v.string() }),
  })
  const readStatus = () => dsm.read({ api, method: 'status', params: job, schema: sizeSchema })

  let status = await readStatus()
  while (!status.finished) {
    try {
      await betweenPolls()
    } catch (error) {
      await dsm.read({ api, method: 'stop', params: job, schema: v.unknown() })
      throw error
    }
    status = await readStatus()
  }
  if (status.errors.length > 0) throw dsmError(api, status.errors[0].code)
  if (status.num_file + status.num_dir === 0) await assertEmpty(dsm, path)
  return { bytes: status.total_size, files: status.num_file, folders: status.num_dir }
}

/** DirSize also gives zeros for a folder that the account may not open. */
async function assertEmpty(dsm: Dsm, path: string): Promise<void> {
  const { entries, unreadableCount } = await listPage(dsm, path, { size: 1 })
  if (entries.length + unreadableCount > 0) {
    throw new NasError('refused', 'The server did not count this folder.')
  }
}
