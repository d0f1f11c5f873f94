import { fetch } from 'expo/fetch'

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
  // On Android, `text()` never settles once the request has been aborted.
  return { ...head, body: await unlessAborted(signal, response.text()) }
}
