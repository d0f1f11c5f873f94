import type { Address } from '@/types/server'

import type { FakeNas } from '../fakeNas'
import { addressesUnder, type Addresses, type Domain } from './addresses'
import { nasListener, portalListener, relayListener } from './devices'
import {
  answerGlobally,
  answerInRegion,
  directoryListener,
  type DirectoryHandler,
  type DirectoryQuery,
} from './directory'
import type { Registration } from './registration'
import { createCertificate, type Identity } from '../tls/certificates'
import type { FakeInternet } from '../tls/fakeInternet'

/** The phone's network. For `away` the LAN addresses hang, and for `relayOnly` the WAN ones too. */
export type Whereabouts = 'home' | 'away' | 'relayOnly'

export interface QuickConnectOptions {
  whereabouts?: Whereabouts
  domain?: Domain
  tunnel?: Registration['tunnel']
}

export interface FakeQuickConnect {
  addresses: Addresses
  registration: Registration
  /** The self-signed certificate that the NAS shows on its bare IP addresses. */
  ownCertificate: Identity
  /** What the directory was asked, and at which host. */
  questions: (DirectoryQuery & { host: string })[]
  /** Adds or replaces a host of the directory. */
  serveDirectory: (host: string, answer: DirectoryHandler) => Promise<void>
}

/** Lists a fake NAS in a stand-in for the QuickConnect directory, and gives it a relay. */
export async function startFakeQuickConnect(
  internet: Pick<FakeInternet, 'serve' | 'hang'>,
  nas: FakeNas,
  { whereabouts = 'home', domain = 'quickconnect.to', tunnel = 'closed' }: QuickConnectOptions = {},
): Promise<FakeQuickConnect> {
  const addresses = addressesUnder(domain)
  const registration: Registration = {
    addresses,
    controlHost: addresses.control.host,
    isDsm6: nas.profile === '6.2',
    externalPort: addresses.wanIp.port,
    tunnel,
  }
  const ownCertificate = await createCertificate(['synology'])
  const questions: FakeQuickConnect['questions'] = []

  function serveDirectory(host: string, answer: DirectoryHandler): Promise<void> {
    const listener = directoryListener((question) => {
      questions.push({ ...question, host })
      return answer(question)
    }, nas.flag)
    return internet.serve({ host, port: 443 }, listener)
  }

  function placeNas(name: Address, ip: Address, isReachable: boolean): Promise<void>[] {
    if (!isReachable) return [internet.hang(name), internet.hang(ip)]
    return [
      internet.serve(name, nasListener(nas)),
      internet.serve(ip, nasListener(nas), ownCertificate),
    ]
  }

  await serveDirectory(addresses.global.host, (asked) => answerGlobally(registration, asked))
  await serveDirectory(addresses.control.host, (asked) => answerInRegion(registration, asked))
  await Promise.all([
    ...placeNas(addresses.lanName, addresses.lanIp, whereabouts === 'home'),
    ...placeNas(addresses.wanName, addresses.wanIp, whereabouts !== 'relayOnly'),
    internet.serve(addresses.relayName, relayListener(nas, registration)),
    internet.serve(addresses.portal, portalListener(nas, registration)),
  ])
  return { addresses, registration, ownCertificate, questions, serveDirectory }
}
