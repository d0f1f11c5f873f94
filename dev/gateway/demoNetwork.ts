import type { PinnedTunnel } from '@/types/certificates'
import type { Address } from '@/types/server'

import { LOOPBACK } from '../node/listen'
import { createRequestOpener, type OpenRequest } from '../node/nodeHttp'
import { createNodeTunnel } from '../node/nodeTunnel'
import { addressesUnder } from '../quickConnect/addresses'
import type { FakeInternet } from '../tls/fakeInternet'

// The app also tries these on DSM's own port, where nothing listens.
const RELAY_SERVER_HOSTS = Object.values(addressesUnder('quickconnect.to')).map(({ host }) => host)

/** Reaches the demo servers and nothing else, not even this computer's other ports. */
export interface DemoNetwork {
  includes: (address: Address) => boolean
  openRequest: OpenRequest
  tunnel: PinnedTunnel
}

export function createDemoNetwork(internet: FakeInternet, nasPorts: number[]): DemoNetwork {
  const localPorts = new Set(nasPorts)

  function loopbackPortOf(host: string, port: number): number | undefined {
    const isLocal = host === LOOPBACK || host === 'localhost'
    if (!isLocal) return internet.transport.loopbackPortOf(host, port)
    return localPorts.has(port) ? port : undefined
  }

  const transport = { ...internet.transport, loopbackPortOf }
  const tunnel = createNodeTunnel(transport)

  return {
    includes: ({ host, port }) =>
      RELAY_SERVER_HOSTS.includes(host) || loopbackPortOf(host, port) !== undefined,
    openRequest: createRequestOpener(transport),
    tunnel: {
      ...tunnel,
      async ensure(target) {
        const baseUrl = await tunnel.ensure(target)
        localPorts.add(Number(new URL(baseUrl).port))
        return baseUrl
      },
    },
  }
}
