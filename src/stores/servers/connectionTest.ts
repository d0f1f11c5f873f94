import { pick } from 'es-toolkit'

import type { ApiList } from '@/lib/api/dsm/core/catalog'
import { createNasClient } from '@/lib/api/dsm/createNasClient'
import { createRouter } from '@/lib/api/route/createRouter'
import { findCertificates, type UntrustedCertificate } from '@/lib/api/route/findCertificates'
import { createCachedValue } from '@/lib/cachedValue'
import { createMemoryAccountStore } from '@/lib/servers/account'
import { unlessAborted } from '@/lib/waiting'
import type { CoreDeps } from '@/stores/coreDeps'
import type { Pins } from '@/types/certificates'
import type { AccountStore, Credential } from '@/types/credential'
import type { Http } from '@/types/http'
import type { NasClient } from '@/types/nasClient'
import type { CachedRoute, RouterOptions } from '@/types/router'
import type { ServerSettings } from '@/types/server'

export interface CertificateQuestion extends UntrustedCertificate {
  /** The fingerprint that was trusted there until now. */
  replaces: string | null
}

export interface PassedTest {
  credential: Credential
  /** Undefined if the NAS gave no answer to that question. */
  nasId: string | null | undefined
  /** Passes the route and the API list on to a saved server. */
  copyCachesTo: (serverId: string) => void
}

/** Tries settings on a throwaway client, so that a failure cannot harm a login that works. */
export interface ConnectionTest {
  /** `review` is called for each certificate that is new, and rejects to turn it down. */
  gatherPins: (
    known: Pins,
    review: (question: CertificateQuestion) => Promise<void>,
  ) => Promise<Pins>
  signIn: (credential: Credential) => Promise<PassedTest>
  signOut: (credential: Credential) => Promise<void>
  close: () => Promise<void>
}

export function createConnectionTest(
  deps: CoreDeps,
  settings: ServerSettings,
  signal: AbortSignal,
): ConnectionTest {
  const { services, connections, codePrompts, loginLimiterFor } = deps
  const routeCache = createCachedValue<CachedRoute>()
  const apiCache = createCachedValue<ApiList>()
  let trustedPins: Pins = {}

  const http: Http = (request) =>
    services.http({ ...request, signal: AbortSignal.any([request.signal, signal]) })
  const routerOptions: RouterOptions = {
    // An id of its own keeps this test's tunnels apart from those of the saved server.
    serverId: services.createId(),
    access: settings,
    http,
    tunnel: services.tunnel,
    readPins: async () => trustedPins,
    cache: routeCache,
    now: services.clock.now,
    timings: services.routeTimings,
    foreground: services.foreground,
  }
  const router = createRouter(routerOptions)

  function createClient(accountStore: AccountStore): NasClient {
    return createNasClient({
      services: { ...services, http },
      router,
      diagnostics: deps.diagnostics,
      accountStore,
      apiCache,
      // The user has asked for every login of a test.
      loginLimiter: loginLimiterFor(settings, () => Infinity),
      askForCode: (question) => codePrompts.ask({ ...question, serverName: settings.name }),
    })
  }

  function copyCachesTo(serverId: string): void {
    const route = routeCache.read()
    const apis = apiCache.read()
    if (route) connections.routes.valueFor(serverId).write(route)
    if (apis) connections.apis.valueFor(serverId).write(apis)
  }

  return {
    async gatherPins(known, review) {
      const certificates = await unlessAborted(signal, findCertificates(routerOptions, signal))
      const pins = pick(known, certificates.unseenPinKeys)
      for (const certificate of certificates.untrusted) {
        const { pinKey, sha256 } = certificate
        const wasReviewed = [...Object.values(known), ...Object.values(pins)].includes(sha256)
        if (!wasReviewed) await review({ ...certificate, replaces: known[pinKey] ?? null })
        pins[pinKey] = sha256
      }
      return pins
    },

    async signIn({ account, pins }) {
      trustedPins = pins
      const accountStore = createMemoryAccountStore(account)
      const client = createClient(accountStore)
      await unlessAborted(signal, client.login(account.username, account.password))
      const nasId = await client.readNasId().catch(() => undefined)
      const credential = { account: (await accountStore.read()) ?? account, pins }
      return { credential, nasId, copyCachesTo }
    },

    async signOut({ account, pins }) {
      trustedPins = pins
      await createClient(createMemoryAccountStore(account)).logout()
    },

    close: router.close,
  }
}
