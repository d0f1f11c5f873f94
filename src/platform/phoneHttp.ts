import { fetch } from 'expo/fetch'

import { readBody } from '@/lib/api/readBody'
import { unlessAborted } from '@/lib/waiting'
import type { Http } from '@/types/http'

export const phoneHttp: Http = async ({ url, method, headers, body, headersOnly, signal }) => {
  const hangUp = new AbortController()
  const response = await fetch(url, {
    method,
    headers,
    body,
    signal: AbortSignal.any([signal, hangUp.signal]),
    // The cookie jar ignores ports, so it would mix the sessions of servers on one host.
    credentials: 'omit',
    // A redirect that is followed sends the body again, password and all, to any host.
    redirect: 'manual',
  })

  const head = { status: response.status, headers: Object.fromEntries(response.headers) }
  if (headersOnly) {
    // A body that nobody reads would go on filling native memory.
    hangUp.abort()
    return { ...head, body: '' }
  }
  // On Android, a read never settles if the connection broke just before it began.
  return { ...head, body: await unlessAborted(signal, readBody(response.body)) }
}
