import type { PinnedTunnel } from '@/types/certificates'
import type { RouteTimings } from '@/types/router'
import type { Address } from '@/types/server'
import type { Services } from '@/types/services'

import { afterTest } from './cleanup'
import { startNas } from './nas'
import { createTestPhone } from './testPhone'
import { createNodeTunnel } from '../../dev/node/nodeTunnel'
import { nasListener } from '../../dev/quickConnect/devices'
import type { Identity } from '../../dev/tls/certificates'
import { type FakeInternet, startFakeInternet } from '../../dev/tls/fakeInternet'

/** Generous, so that a busy machine never makes a live address look dead. */
const PATIENT_TIMINGS: Partial<RouteTimings> = { answerMs: 15_000, headStartMs: 15_000 }

export async function startInternet(): Promise<FakeInternet> {
  const internet = await startFakeInternet()
  afterTest(internet.close)
  return internet
}

/** A phone with the tunnel module, whose every connection ends in `internet`. */
export function createPhoneOn({ transport }: FakeInternet, overrides: Partial<Services> = {}) {
  const tunnel = createNodeTunnel(transport)
  return createTestPhone({ transport, tunnel, routeTimings: PATIENT_TIMINGS, ...overrides })
}

export function denyingLocalNetwork(): PinnedTunnel {
  return { ...createNodeTunnel(), probe: async () => ({ outcome: 'localNetworkDenied' }) }
}

/** Puts somebody else's NAS at an address. Resolves to the paths that it gets asked for. */
export async function placeStranger(internet: FakeInternet, address: Address, identity?: Identity) {
  const paths = new Set<string>()
  const listener = nasListener(await startNas(), '555000111')
  await internet.serve(
    address,
    (request, response) => {
      paths.add(String(request.url).split('?')[0])
      listener(request, response)
    },
    identity,
  )
  return paths
}
