import type { Dsm } from '@/lib/api/dsm/core/dsm'
import { hasCode, hasKind, NasError } from '@/lib/api/nasError'
import { appError } from '@/lib/errorCodes'

const UNKNOWN_ERROR = 100
const STOPPED_PACKAGE_HTTP_STATUSES = [404, 502, 503]

/** Runs a read, and words the many ways in which Download Station says that it is not there. */
export async function withAvailabilityErrors<Data>(dsm: Dsm, read: Promise<Data>): Promise<Data> {
  try {
    return await read
  } catch (error) {
    if (hasKind(error, 'noPermission')) {
      throw appError('downloadStationDenied')
    }
    if (await isStationDown(dsm, error)) {
      throw appError('downloadStationUnavailable')
    }
    throw error
  }
}

async function isStationDown(dsm: Dsm, error: unknown): Promise<boolean> {
  if (hasKind(error, 'unavailable') || hasCode(error, UNKNOWN_ERROR)) return true

  const httpStatus = error instanceof NasError ? error.httpStatus : undefined
  if (!httpStatus || !STOPPED_PACKAGE_HTTP_STATUSES.includes(httpStatus)) return false
  // A proxy gives the same page when the whole NAS is away. This then rejects too.
  await dsm.catalog.discover()
  return true
}
