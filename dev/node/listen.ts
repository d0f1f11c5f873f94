import { once } from 'node:events'
import type { AddressInfo, Server, Socket } from 'node:net'

export const LOOPBACK = '127.0.0.1'

export interface Listening {
  port: number
  /** Drops open connections rather than waiting for them. */
  close: () => Promise<void>
}

/** Starts a TCP, HTTP or HTTPS server, by default on a free loopback port. */
export async function listen(
  server: Server,
  { host = LOOPBACK, port = 0 }: { host?: string; port?: number } = {},
): Promise<Listening> {
  const sockets = new Set<Socket>()
  server.on('connection', (socket) => {
    sockets.add(socket)
    socket.on('close', () => sockets.delete(socket))
  })
  await once(server.listen(port, host), 'listening')

  return {
    port: (server.address() as AddressInfo).port,
    async close() {
      const closed = once(server.close(), 'close')
      sockets.forEach((socket) => socket.destroy())
      await closed
    },
  }
}
