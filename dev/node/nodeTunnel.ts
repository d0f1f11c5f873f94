import { randomBytes } from 'node:crypto'
import http, { type IncomingMessage, type ServerResponse } from 'node:http'
import { pipeline } from 'node:stream'

import { noop, omit } from 'es-toolkit'

import { hostAndPort } from '@/lib/api/route/serverOrigin'
import type { PinnedTunnel, TunnelTarget } from '@/types/certificates'

import { listen, LOOPBACK, type Listening } from './listen'
import type { NodeHttpOptions } from './nodeHttp'
import { connect, fingerprintOf, probe, startTls } from './nodeProbe'

const NOT_MODIFIED = 304

/** The native tunnel module on plain Node. */
export function createNodeTunnel(options: NodeHttpOptions = {}): PinnedTunnel {
  const token = randomBytes(16).toString('hex')
  const tunnels = new Map<string, Promise<Listening>>()

  function open(target: TunnelTarget): Promise<Listening> {
    const server = http.createServer((request, response) => {
      if (!request.url?.startsWith(`/${token}/`)) return response.destroy()
      request.url = request.url.slice(`/${token}`.length)
      return forward(options, target, request, response)
    })
    return listen(server.unref())
  }

  return {
    probe: (target) => probe(options, target),
    async ensure(target) {
      const key = `${target.serverId} ${hostAndPort(target)} ${target.sha256}`
      const tunnel = tunnels.get(key) ?? open(target)
      tunnels.set(key, tunnel)
      return `http://${LOOPBACK}:${(await tunnel).port}/${token}`
    },
    async close(serverId) {
      const ofServer = [...tunnels].filter(([key]) => key.startsWith(`${serverId} `))
      ofServer.forEach(([key]) => tunnels.delete(key))
      await Promise.all(ofServer.map(async ([, tunnel]) => (await tunnel).close()))
    },
  }
}

async function forward(
  options: NodeHttpOptions,
  target: TunnelTarget,
  request: IncomingMessage,
  response: ServerResponse,
): Promise<void> {
  function fail(reason: 'pin' | 'redirect' | 'upstream'): void {
    request.resume()
    if (response.headersSent) response.destroy()
    else response.writeHead(502, { 'X-Tunnel-Error': reason, Connection: 'close' }).end()
  }

  const plain = connect(options, target)
  response.on('close', () => plain.destroy())
  const socket = await startTls(options, plain, target.host).catch(() => null)
  if (socket === null) return fail('upstream')
  if (fingerprintOf(socket) !== target.sha256) return fail('pin')

  const { method, url: path } = request
  const headers = { ...request.headers, host: hostAndPort(target), connection: 'close' }
  const upstream = http.request({ method, path, headers, createConnection: () => socket })
  upstream.on('error', () => fail('upstream'))
  upstream.on('response', (reply) => {
    const status = reply.statusCode ?? 502
    if (status >= 300 && status < 400 && status !== NOT_MODIFIED) return fail('redirect')
    response.writeHead(status, { ...omit(reply.headers, ['set-cookie']), connection: 'close' })
    // When either side breaks off, `pipeline` closes the other, so the error needs no handling.
    pipeline(reply, response, noop)
  })
  request.pipe(upstream)
}
