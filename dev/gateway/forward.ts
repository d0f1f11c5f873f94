import type { IncomingMessage, ServerResponse } from 'node:http'
import { pipeline } from 'node:stream/promises'

import { omit, pick } from 'es-toolkit'

import type { HttpTarget } from '@/types/http'

import type { OpenRequest } from '../node/nodeHttp'

/** Passes the browser's request on to the target, and streams the reply back. */
export async function forward(
  openRequest: OpenRequest,
  target: HttpTarget,
  request: IncomingMessage,
  response: ServerResponse,
): Promise<void> {
  // The browser sets these by itself for a form upload or a video.
  const browserHeaders = pick(request.headers, ['content-length', 'content-type', 'range'])
  const upstream = openRequest({
    url: target.url,
    method: request.method ?? 'GET',
    headers: { ...browserHeaders, ...target.headers },
  })
  response.on('close', () => upstream.request.destroy())
  request.pipe(upstream.request)

  const reply = await upstream.response
  // The browser would follow a redirect and keep a cookie, and the app does neither.
  response.writeHead(reply.statusCode ?? 502, omit(reply.headers, ['location', 'set-cookie']))
  await pipeline(reply, response)
}
