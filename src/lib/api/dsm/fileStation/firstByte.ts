import * as v from 'valibot'

import type { Dsm } from '@/lib/api/dsm/core/dsm'
import { dsmError } from '@/lib/api/dsm/core/dsmError'
import { readReply } from '@/lib/api/dsm/core/reply'
import { type OutgoingRequest, sendRequest } from '@/lib/api/sendRequest'
import { NO_SUCH_PATH } from '@/lib/files/fileErrors'
import type { FileEntry } from '@/types/files'
import type { HttpTarget } from '@/types/http'

import { lookUp } from './lookUp'

const API = 'SYNO.FileStation.Download'

/**
 * What an address answers with: the file in any part that is asked for, the file only as a whole,
 * or an error page although the file exists.
 */
type Answer = 'ranges' | 'whole' | 'errorPage'

/**
 * The phone's download task and its player show neither status nor headers, so this asks first.
 * Call it inside `dsm.invoke`, which then renews a dead session. A missing file is `notFound`.
 */
export async function checkFirstByte(
  dsm: Dsm,
  path: string,
  target: HttpTarget,
  signal?: AbortSignal,
): Promise<Answer> {
  const request = { ...openingRequest(target, 1), signal }
  const { status, headers } = await sendRequest(dsm.http, { ...request, headersOnly: true })
  const type = headers['content-type'] ?? ''

  if (status === 206) return 'ranges'
  // An empty file has no first byte.
  if (status === 416) return 'whole'
  if (status === 200 && !/json|html/.test(type) && !headers['x-request-error']) return 'whole'
  if (status === 200 && !type.includes('html')) {
    return readReply(API, await sendRequest(dsm.http, request), v.never())
  }
  // DSM answers for a missing file just as a proxy does for a fault of its own.
  await findEntry(dsm, path)
  return 'errorPage'
}

/** Asks for the first bytes of a file. */
export function openingRequest({ url, headers }: HttpTarget, byteCount: number): OutgoingRequest {
  return { method: 'GET', url, headers: { ...headers, Range: `bytes=0-${byteCount - 1}` } }
}

export async function findEntry(dsm: Dsm, path: string): Promise<FileEntry> {
  const [entry] = await lookUp(dsm, [path])
  if (!entry) throw dsmError(API, NO_SUCH_PATH)
  return entry
}
