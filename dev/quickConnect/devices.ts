import { createHash } from 'node:crypto'
import type { RequestListener } from 'node:http'

import type { FakeNas } from '../fakeNas'
import { SERVER_ID, type Registration } from './registration'

const PING_PATH = '/webman/pingpong.cgi'

export const webPageListener: RequestListener = (_request, response) => {
  response.writeHead(200, { 'Content-Type': 'text/html' }).end('<!doctype html><title>Hi</title>')
}

/** A NAS at one of its addresses. It flags a client that uses the address without a ping first. */
export function nasListener(nas: FakeNas, serverId = SERVER_ID): RequestListener {
  const ezid = createHash('md5').update(serverId).digest('hex')
  let wasPinged = false
  return (request, response) => {
    if (request.url?.startsWith(PING_PATH)) {
      wasPinged = true
      if (/\bid=/.test(request.headers.cookie ?? '')) nas.flag('A ping carries a session id')
      return response.end(JSON.stringify({ success: true, ezid }))
    }
    if (!wasPinged) nas.flag(`${request.headers.host} was used before it had answered a ping`)
    nas.listener(request, response)
  }
}

/** The relay on a port of its own, which passes connections through while the tunnel is open. */
export function relayListener(nas: FakeNas, registration: Registration): RequestListener {
  const behind = nasListener(nas)
  return (request, response) =>
    registration.tunnel === 'open' ? behind(request, response) : response.destroy()
}

/** The relay on port 443. It shows its own page unless a request has the Cookie and Referer. */
export function portalListener(nas: FakeNas, registration: Registration): RequestListener {
  const behind = nasListener(nas)
  return (request, response) => {
    const { host, referer, cookie = '' } = request.headers
    const isMarked = referer === `https://${host}/` && cookie.split('; ').includes('type=tunnel')
    const listener = isMarked && registration.tunnel === 'open' ? behind : webPageListener
    listener(request, response)
  }
}
