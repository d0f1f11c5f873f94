import { createHash } from 'node:crypto'

import { fileStationApi } from '../endpoints'
import type { Content } from '../files/content'
import { findReadable, PathError, resolvePath } from '../files/paths'
import { status, stop } from '../jobMethods'
import type { Call } from '../types'

const CHUNK_BYTES = 1024 * 1024

export const md5Api = fileStationApi('MD5', 2, { start, status, stop })

/** The file is opened at the start, so the result says nothing of one that is saved over it later. */
function start(call: Call): object {
  const { nas, params } = call
  const path = resolvePath(nas, params.text('file_path'))
  const entry = findReadable(nas, path)
  if (entry.kind !== 'file') throw new PathError(400, path)

  let md5: string | undefined
  return nas.jobs.start(call, {
    steps: [() => (md5 = md5Of(entry.content))],
    describe: () => ({ md5 }),
  })
}

function md5Of({ size, read }: Content): string {
  const hash = createHash('md5')
  for (let offset = 0; offset < size; offset += CHUNK_BYTES) {
    hash.update(read(offset, Math.min(offset + CHUNK_BYTES, size)))
  }
  return hash.digest('hex')
}
