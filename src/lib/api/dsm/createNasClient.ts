import type { AccountVault } from '@/types/credential'
import type { Memory } from '@/types/memory'
import type { NasClient } from '@/types/nasClient'
import type { Router } from '@/types/route'
import type { Services } from '@/types/services'

import { type ApiList, createCatalog } from './core/catalog'
import { createDsm } from './core/dsm'
import { createSessions } from './core/sessions'
import { type AskForCode, createSignIn } from './core/signIn'
import { type ConnectionListener, createTransport } from './core/transport'
import { downloadCalls } from './downloadStation/downloadCalls'
import { browseCalls } from './fileStation/browseCalls'
import { findingCalls } from './fileStation/findingCalls'
import { operationCalls } from './fileStation/operationCalls'
import { streamCalls } from './fileStation/streamCalls'
import { transferCalls } from './fileStation/transferCalls'
import { statusCalls } from './system/statusCalls'

interface Options {
  services: Pick<Services, 'http' | 'clock' | 'activity' | 'localFiles' | 'courier'>
  router: Router
  vault: AccountVault
  apiMemory: Memory<ApiList>
  askForCode: AskForCode
  onConnection?: ConnectionListener
}

export function createNasClient(options: Options): NasClient {
  const { services, router, vault, apiMemory, askForCode, onConnection } = options
  const { http } = services
  const transport = createTransport(router, onConnection)
  const catalog = createCatalog(http, transport, apiMemory)
  const sessions = createSessions(vault, createSignIn({ http, transport, catalog, askForCode }))
  const dsm = createDsm({ http, transport, catalog, sessions })

  return {
    async login(username, password, code) {
      const session = await sessions.login(username, password, code)
      return session.id
    },
    ...browseCalls(dsm),
    ...findingCalls(dsm),
    ...operationCalls(dsm),
    ...statusCalls(dsm),
    ...streamCalls(dsm),
    ...transferCalls(dsm, services),
    ...downloadCalls(dsm, services),
  }
}
