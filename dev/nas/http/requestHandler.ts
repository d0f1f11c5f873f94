import type { IncomingMessage, RequestListener, ServerResponse } from 'node:http'

import type { Faults } from '../faults'
import { route } from '../router'
import type { NasState } from '../state'
import type { Api } from '../types'
import { checkRequest } from './checkRequest'
import { parseRequest } from './request'
import { respond } from './respond'

/** While it is not `up`, requests are neither logged nor acted on. */
type Reachability = 'up' | 'dropping' | 'hanging'

export interface RequestHandler {
  /** Serves this NAS on any HTTP or HTTPS server. */
  listener: RequestListener
  /** A change drops the requests that are under way. */
  setReachability: (reachability: Reachability) => void
}

export function createRequestHandler(
  nas: NasState,
  apis: Api[],
  faults: Faults,
  isLogged: boolean,
): RequestHandler {
  const openResponses = new Set<ServerResponse>()
  let reachability: Reachability = 'up'

  async function serve(message: IncomingMessage, body: Buffer, response: ServerResponse) {
    const request = parseRequest(message, body, apis)
    if (isLogged) nas.requests.push(request)
    checkRequest(nas, request)
    await respond(response, faults.take(request), () => {
      nas.clock.tick()
      return route(nas, apis, request)
    })
  }

  return {
    listener(message, response) {
      openResponses.add(response)
      response.on('close', () => openResponses.delete(response))
      if (reachability === 'dropping') response.destroy()
      if (reachability !== 'up') return

      const chunks: Buffer[] = []
      message.on('data', (chunk: Buffer) => chunks.push(chunk))
      message.on('end', () => {
        serve(message, Buffer.concat(chunks), response).catch((error: Error) => {
          nas.flag(`The fake NAS crashed: ${error.stack}`)
          response.destroy()
        })
      })
    },
    setReachability(next) {
      // Idle connections stay open, so that no client picks a dead one from its pool later.
      if (next !== reachability) openResponses.forEach((response) => response.destroy())
      reachability = next
    },
  }
}
