import { posix } from 'node:path'

import { DsmError } from '../http/replies'
import type { NasState } from '../state'
import { RECYCLE_BIN, segmentsOf } from './fileTree'
import { PathError } from './paths'

const MAX_NAME_BYTES = 255

/** Reports a failed path inside the API's own error, as in 1100 around 414. */
export function wrapFailure<Result>(wrapperCode: number, work: () => Result): Result {
  try {
    return work()
  } catch (error) {
    if (!(error instanceof PathError)) throw error
    throw new DsmError(wrapperCode, [{ code: error.code, path: error.path }])
  }
}

/** The path of a new entry, if DSM would accept its name. */
export function childPath(folderPath: string, name: string): string {
  const path = ['', ...segmentsOf(folderPath), name].join('/')
  if (['', '.', '..'].includes(name) || /[/:\0]/.test(name)) throw new PathError(418, path)
  if (Buffer.byteLength(name) > MAX_NAME_BYTES) throw new PathError(412, path)
  return path
}

export function checkWritable({ files }: NasState, path: string): void {
  if (files.accessTo(path) !== 'write') throw new PathError(407, path)
}

export function checkWritableFolder(nas: NasState, path: string): void {
  if (!nas.files.isFolder(path)) throw new PathError(408, path)
  checkWritable(nas, path)
}

/** Makes the folder and its parents where they are missing, but never a shared folder. */
export function ensureFolder(nas: NasState, path: string): void {
  if (nas.files.isFolder(path)) return
  if (nas.files.exists(path)) throw new PathError(414, path)
  if (segmentsOf(path).length === 1) throw new PathError(408, path)
  ensureFolder(nas, posix.dirname(path))
  checkWritable(nas, path)
  nas.files.makeFolder(path)
}

export function claimSpace({ space }: NasState, path: string, sizeBytes: number): void {
  if (sizeBytes > space.quotaLeftBytes) throw new PathError(415, path)
  if (sizeBytes > space.freeBytes) throw new PathError(416, path)
  space.quotaLeftBytes -= sizeBytes
  space.freeBytes -= sizeBytes
}

/** DSM lets a whole shared folder or recycle bin go, so only the client can prevent it. */
export function flagIfShareOrRecycleBin(nas: NasState, path: string, action: string): void {
  if (segmentsOf(path).length <= 1) nas.flag(`The shared folder ${path} was ${action}`)
  if (posix.basename(path) === RECYCLE_BIN) nas.flag(`The recycle bin ${path} was ${action}`)
}
