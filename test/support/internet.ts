import type { RouteTimings } from '@/types/route'
import type { Address, ServerAccess } from '@/types/server'

import { afterTest } from './cleanup'
import { startNas } from './nas'
import { ACCOUNTS } from '../../dev/fakeNas'
import { RELAY_ID } from '../../dev/quickConnect/addresses'
import { nasListener } from '../../dev/quickConnect/devices'
import type { Identity } from '../../dev/tls/certificates'
import { type FakeInternet, startFakeInternet } from '../../dev/tls/fakeInternet'

export const PUBLIC_ADDRESS: Address = { host: 'nas.example.org', port: 5001 }
export const HOME_ADDRESS: Address = { host: '192.168.0.5', port: 5001 }

/** Generous, so that a busy machine never makes a live address look dead. */
export const PATIENT_TIMINGS: Partial<RouteTimings> = { answerMs: 15_000, headStartMs: 15_000 }

export function accessAt(address: Address, change: Partial<ServerAccess> = {}): ServerAccess {
  return {
    ...address,
    connType: 'address',
    relayId: null,
    https: true,
    allowSelfSigned: false,
    furtherAddresses: [],
    username: ACCOUNTS.owner.username,
    ...change,
  }
}

export function relayAccess(change: Partial<ServerAccess> = {}): ServerAccess {
  return accessAt(PUBLIC_ADDRESS, { connType: 'relay', relayId: RELAY_ID, host: null, ...change })
}

export async function startInternet(): Promise<FakeInternet> {
  const internet = await startFakeInternet()
  afterTest(internet.close)
  return internet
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
