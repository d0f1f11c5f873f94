import { appError, errorCodeOf } from '@/lib/errorCodes'
import type { Http, HttpRequest, HttpResponse } from '@/types/http'

import { cancelledError, NasError } from './nasError'

const DEFAULT_TIMEOUT_MS = 15_000
const ORIGIN = /^https?:\/\/(\[[^\]]+\]|[^/?#:@]+)(:\d+)?(?=[/?#]|$)/
export const NO_CACHE_HEADERS = { 'Cache-Control': 'no-store' }

export interface OutgoingRequest extends Omit<HttpRequest, 'signal'> {
  /** Covers reading the body too. */
  timeoutMs?: number
  signal?: AbortSignal
}

/** Every request that carries no file passes through here. It rejects only with a `NasError`. */
export async function sendRequest(http: Http, outgoing: OutgoingRequest): Promise<HttpResponse> {
  const response = await sendWithDeadline(http, outgoing)
  assertFromServer(response, outgoing.url)
  return response
}

/** Throws for a redirect, and for a reply that the pinned tunnel wrote itself. */
export function assertFromServer(response: HttpResponse, url = ''): void {
  // The pinned tunnel reports its own failures in a header, since DSM answers 502 as well.
  const tunnelError = response.headers['x-tunnel-error']
  const isRedirect = response.status >= 300 && response.status < 400
  if (isRedirect || tunnelError === 'redirect') throw redirectError(response, url)
  if (tunnelError) throw appError('unreachable')
}

/** Replaces the transport's own error, which has no usable code and can quote the URL. */
export function noReplyError(signal?: AbortSignal): NasError {
  return signal?.aborted ? cancelledError() : appError('unreachable')
}

async function sendWithDeadline(http: Http, outgoing: OutgoingRequest): Promise<HttpResponse> {
  const { timeoutMs = DEFAULT_TIMEOUT_MS, signal, ...request } = outgoing
  if (signal?.aborted) throw cancelledError()

  const controller = new AbortController()
  const abort = () => controller.abort()
  const timer = setTimeout(abort, timeoutMs)
  signal?.addEventListener('abort', abort)
  try {
    const headers = { ...NO_CACHE_HEADERS, ...request.headers }
    return await http({ ...request, headers, signal: controller.signal })
  } catch (error) {
    // The rest of a body that is too large would otherwise go on arriving.
    abort()
    throw errorCodeOf(error) === 'replyTooLarge' ? error : noReplyError(signal)
  } finally {
    clearTimeout(timer)
    signal?.removeEventListener('abort', abort)
  }
}

/** Only the same host is offered as an address. Any other could be a hotel's, and get the password. */
function redirectError(response: HttpResponse, url: string): NasError {
  const [origin, host] = ORIGIN.exec(url) ?? []
  const [target, targetHost] = ORIGIN.exec(response.headers.location?.toLowerCase() ?? '') ?? []
  const message =
    targetHost === host && target !== origin
      ? `The server redirects to ${target}. Edit the server to use that address.`
      : 'The request was redirected to another page. If this Wi-Fi has a sign-in page, open that in a browser first.'
  return new NasError('redirected', message, { httpStatus: response.status })
}
