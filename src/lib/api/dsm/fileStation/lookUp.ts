import { chunk } from 'es-toolkit'
import pLimit from 'p-limit'
import * as v from 'valibot'

import type { Dsm } from '@/lib/api/dsm/core/dsm'
import { dsmError } from '@/lib/api/dsm/core/dsmError'
import { NO_SUCH_PATH } from '@/lib/files/fileErrors'
import { assertValidPath } from '@/lib/files/paths'
import type { FileEntry } from '@/types/files'

import { ENTRY_FIELDS, entrySchema, toFileEntry } from './entry'

export const PATHS_PER_REQUEST = 500
const REQUESTS_AT_ONCE = 4

// The call succeeds even for a path that it cannot find, and puts a code in that entry's place.
const answerSchema = v.union([v.object({ code: v.number() }), entrySchema])

export async function lookUp(dsm: Dsm, paths: string[]): Promise<(FileEntry | null)[]> {
  const batches = chunk(paths, PATHS_PER_REQUEST)
  const found = await pLimit(REQUESTS_AT_ONCE).map(batches, (batch) => lookUpBatch(dsm, batch))
  return found.flat()
}

async function lookUpBatch(dsm: Dsm, paths: string[]): Promise<(FileEntry | null)[]> {
  paths.forEach(assertValidPath)
  const api = 'SYNO.FileStation.List'
  const { files } = await dsm.read({
    api,
    method: 'getinfo',
    params: { path: paths, additional: ENTRY_FIELDS },
    schema: v.object({ files: v.pipe(v.array(answerSchema), v.length(paths.length)) }),
  })
  return files.map((answer) => {
    if (!('code' in answer)) return toFileEntry(answer)
    if (answer.code === NO_SUCH_PATH) return null
    throw dsmError(api, answer.code)
  })
}
