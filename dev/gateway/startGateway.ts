import { createServer, type IncomingMessage, type ServerResponse } from 'node:http'

import type { Address } from '@/types/server'

import type { DemoNetwork } from './demoNetwork'
import { forward } from './forward'
import { FAILED_HEADER, OUTSIDE_HEADER } from './protocol'
import { listen, type Listening } from '../node/listen'

const CORS_HEADERS = new Map([
  ['Access-Control-Allow-Origin', '*'],
  ['Access-Control-Allow-Headers', '*'],
  ['Access-Control-Expose-Headers', '*'],
])

/**
 * Does for the browser preview what a browser may not: it sends Cookie and Referer, reads every
 * header of a reply and looks at certificates. A call is `/<action>?argument=<JSON>`.
 */
export function startGateway(network: DemoNetwork, port?: number): Promise<Listening> {
  const server = createServer({ keepAliveTimeout: 0, requestTimeout: 0 }, (request, response) => {
    response.setHeaders(CORS_HEADERS)
    if (request.method === 'OPTIONS') response.end()
    else answer(network, request, response).catch(() => reportFailure(response))
  })
  return listen(server, { port })
}

async function answer(
  { includes, openRequest, tunnel }: DemoNetwork,
  request: IncomingMessage,
  response: ServerResponse,
): Promise<void> {
  const { pathname, searchParams } = new URL(request.url ?? '/', 'http://localhost')
  const argument = JSON.parse(searchParams.get('argument') ?? 'null')

  function markIfOutside(address: Address): void {
    if (!includes(address)) response.setHeader(OUTSIDE_HEADER, 'true')
  }

  function sendJson(result: unknown = null): void {
    response.end(JSON.stringify(result))
  }

  switch (pathname) {
    case '/forward':
      markIfOutside(addressOf(argument.url))
      return forward(openRequest, argument, request, response)
    case '/probe':
      markIfOutside(argument)
      return sendJson(await tunnel.probe(argument))
    case '/ensure':
      return sendJson(await tunnel.ensure(argument))
    case '/close':
      return sendJson(await tunnel.close(argument))
    default:
      response.writeHead(404).end()
  }
}

function reportFailure(response: ServerResponse): void {
  if (response.headersSent) response.destroy()
  else response.writeHead(502, { [FAILED_HEADER]: 'true', Connection: 'close' }).end()
}

function addressOf(url: string): Address {
  const { hostname, port, protocol } = new URL(url)
  const defaultPort = protocol === 'https:' ? 443 : 80
  return { host: hostname, port: Number(port) || defaultPort }
}
