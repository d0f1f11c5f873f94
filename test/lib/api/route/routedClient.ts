import { createNasClient } from '@/lib/api/dsm/createNasClient'
import { createRouter } from '@/lib/api/route/createRouter'
import { createCachedValue } from '@/lib/cachedValue'
import { createMemoryAccountStore, newAccount } from '@/lib/servers/account'
import type { CachedRoute, RouterOptions } from '@/types/router'
import type { ServerAccess } from '@/types/server'

import { ACCOUNTS } from '../../../../dev/fakeNas'
import type { FakeInternet } from '../../../../dev/tls/fakeInternet'
import { afterTest } from '../../../support/cleanup'
import { createPhoneOn } from '../../../support/internet'

/** The app's client on the app's router, with the owner's password and no session yet. */
export function routedClient(
  internet: FakeInternet,
  access: ServerAccess,
  overrides: Partial<RouterOptions> = {},
) {
  const phone = createPhoneOn(internet)
  const { services } = phone
  const options: RouterOptions = {
    serverId: 'server',
    access,
    http: services.http,
    tunnel: services.tunnel,
    readPins: async () => ({}),
    cache: createCachedValue<CachedRoute>(),
    now: Date.now,
    ...overrides,
    timings: { ...services.routeTimings, ...overrides.timings },
  }
  const router = createRouter(options)
  afterTest(router.close)

  const client = createNasClient({
    services,
    router,
    accountStore: createMemoryAccountStore(
      newAccount(ACCOUNTS.owner.username, ACCOUNTS.owner.password),
    ),
    apiCache: createCachedValue(),
    askForCode: async () => null,
  })
  return { router, client, options, phone }
}
