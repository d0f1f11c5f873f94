import type { RequestListener } from 'node:http'
import https from 'node:https'
import net, { type Server } from 'node:net'

import { hostAndPort } from '@/lib/api/route/serverOrigin'
import type { Address } from '@/types/server'

import { createAuthority, createCertificate, type Identity } from './certificates'
import { listen, LOOPBACK, type Listening } from '../node/listen'
import type { NodeHttpOptions } from '../node/nodeHttp'

/** Real-looking addresses that all lead to loopback. Each call replaces what was at its address. */
export interface FakeInternet {
  /** For `createNodeHttp` and `createNodeTunnel`. An empty address fails without being dialled. */
  transport: Required<Pick<NodeHttpOptions, 'trustedRoots' | 'loopbackPortOf'>>
  /** Every `host:port` that was asked for. */
  dialled: Set<string>
  /** Serves HTTPS, by default with a valid certificate for the host. */
  serve: (address: Address, listener: RequestListener, identity?: Identity) => Promise<void>
  /** Accepts connections and never answers. */
  hang: (address: Address) => Promise<void>
  remove: (address: Address) => Promise<void>
  /** A certificate from the authority that `transport` trusts. */
  certify: (host: string) => Promise<Identity>
  close: () => Promise<void>
}

export async function startFakeInternet(): Promise<FakeInternet> {
  const authority = await createAuthority()
  const listeners = new Map<string, Listening>()
  const dialled = new Set<string>()
  const certify = (host: string) => createCertificate([host], authority)

  function loopbackPortOf(host: string, port: number): number | undefined {
    const address = hostAndPort({ host, port })
    dialled.add(address)
    return host === LOOPBACK ? port : listeners.get(address)?.port
  }

  async function remove(address: Address): Promise<void> {
    const listening = listeners.get(hostAndPort(address))
    listeners.delete(hostAndPort(address))
    await listening?.close()
  }

  async function place(address: Address, server: Server): Promise<void> {
    const replaced = listeners.get(hostAndPort(address))
    listeners.set(hostAndPort(address), await listen(server))
    await replaced?.close()
  }

  return {
    transport: { trustedRoots: [authority.cert], loopbackPortOf },
    dialled,
    certify,
    remove,
    hang: (address) => place(address, net.createServer(ignoreClient)),
    async serve(address, listener, identity) {
      const { key, cert } = identity ?? (await certify(address.host))
      await place(address, https.createServer({ key, cert, keepAliveTimeout: 0 }, listener))
    },
    async close() {
      await Promise.all([...listeners.values()].map((listening) => listening.close()))
      listeners.clear()
    },
  }
}

function ignoreClient(socket: net.Socket): void {
  socket.on('error', () => socket.destroy()).resume()
}
