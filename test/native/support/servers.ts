import { once } from 'node:events'
import type { IncomingMessage, RequestListener } from 'node:http'
import { createServer } from 'node:https'
import type { AddressInfo, Server, Socket } from 'node:net'

import { createCertificate, type Identity } from '../../../dev/tls/certificates'

export const HOST = 'nas.test'

const servers: Server[] = []
const sockets: Socket[] = []

afterEach(() => {
  servers.splice(0).forEach((server) => server.close())
  sockets.splice(0).forEach((socket) => socket.destroy())
})

/** Keeps the server on a loopback port until the test ends. */
export async function listen(server: Server) {
  servers.push(server)
  server.on('connection', (socket) => sockets.push(socket))
  await once(server.listen(0, '127.0.0.1'), 'listening')
  return { host: HOST, port: (server.address() as AddressInfo).port }
}

export const sayHello: RequestListener = (_request, response) => response.end('hello')

/** The certificate is self-signed unless one is given. */
export async function startTlsServer(answer = sayHello, identity?: Identity) {
  const { key, cert, sha256 } = identity ?? (await createCertificate([HOST]))
  const server = createServer({ key, cert }, answer)
  const requests: IncomingMessage[] = []
  server.on('request', (request) => requests.push(request))
  const address = await listen(server)
  return { server, requests, target: { ...address, serverId: 'home', sha256 } }
}
