import { dsmError } from '@/lib/api/dsm/core/dsmError'
import type { NasError } from '@/lib/api/nasError'

export const NO_SUCH_PATH = 408
export const NO_SUCH_JOB = 599
/** DSM gives the same code when no password was sent. */
export const WRONG_ARCHIVE_PASSWORD = 1403

const ALREADY_EXISTS = 414

// The app's own checks use DSM's errors, so that the message is the same whichever side noticed.

export function alreadyExistsError(): NasError {
  return dsmError('SYNO.FileStation', ALREADY_EXISTS)
}

export function notFoundError(): NasError {
  return dsmError('SYNO.FileStation', NO_SUCH_PATH)
}
