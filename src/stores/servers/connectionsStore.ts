import { createStore, type StoreApi } from 'zustand/vanilla'

import { type ApiList, apiListSchema } from '@/lib/api/dsm/core/catalog'
import { createNasClient } from '@/lib/api/dsm/createNasClient'
import { NasError } from '@/lib/api/nasError'
import { createRouter } from '@/lib/api/route/createRouter'
import { cachedRouteSchema } from '@/lib/api/route/routeCache'
import { watchSlowness } from '@/lib/api/watchSlowness'
import { createEmitter, type Emitter } from '@/lib/emitter'
import { appError } from '@/lib/errorCodes'
import { accessKey } from '@/lib/servers/serverRecord'
import type { CoreDeps } from '@/stores/coreDeps'
import type { NasClient } from '@/types/nasClient'
import type { CachedRoute, ServerRouter } from '@/types/router'
import type { Server } from '@/types/server'

import { createIdentityCheck } from './identityCheck'
import { createUnguardedCache, type ServerCache } from './serverCacheStore'

// How long after Retry a login that needs a code still counts as the user's own.
const RETRY_LASTS_MS = 30_000

/** By server id, why its last request got no reply. Any reply clears it, as does a new network. */
type Problems = Record<string, NasError | null | undefined>

export interface Connections {
  problems: StoreApi<Problems>
  /** By server id, whether a request has gone unanswered for some seconds. */
  slowness: StoreApi<Record<string, boolean | undefined>>
  routes: ServerCache<CachedRoute>
  apis: ServerCache<ApiList>
  /** Ask again for each action, since an edit replaces the client. Throws for a deleted server. */
  clientFor: (serverId: string) => NasClient
  /** For a check that the user did not ask for. A login that needs a code rejects instead. */
  withoutPrompts: <Result>(serverId: string, check: () => Promise<Result>) => Promise<Result>
  /** Forgets the server's route and tells all that waits on it to try again. */
  wake: (serverId: string) => void
  /** The user's Retry. It also allows a login again, unless the password itself was refused. */
  retry: (serverId: string) => void
  /** Tells of a server that is worth another try: after Retry, a new password or a new network. */
  onRetry: Emitter<string>['subscribe']
  /** How often `onRetry` has told of that server. */
  retryCountOf: (serverId: string) => number
  /** Tells of a server each time it answers a request. */
  onAnswer: Emitter<string>['subscribe']
}

type Deps = Pick<
  CoreDeps,
  | 'services'
  | 'storageRegistry'
  | 'lifecycle'
  | 'diagnostics'
  | 'toasts'
  | 'prefs'
  | 'servers'
  | 'identities'
  | 'credentials'
  | 'codePrompts'
  | 'loginLimiterFor'
>

interface Connection {
  accessKey: string
  router: ServerRouter
  client: NasClient
}

export function createConnections(deps: Deps): Connections {
  const {
    services,
    lifecycle,
    toasts,
    servers,
    identities,
    credentials,
    codePrompts,
    prefs,
    loginLimiterFor,
  } = deps
  const problems = createStore<Problems>()(() => ({}))
  const slowness: Connections['slowness'] = createStore(() => ({}))
  const routes = createUnguardedCache(deps, 'routes', cachedRouteSchema)
  const apis = createUnguardedCache(deps, 'apis', apiListSchema)
  const retries = createEmitter<string>()
  const retryCounts = new Map<string, number>()
  const retryCountOf = (serverId: string) => retryCounts.get(serverId) ?? 0
  const answers = createEmitter<string>()
  const open = new Map<string, Connection>()
  const quietChecks = new Set<{ serverId: string }>()
  const retryTimes = new Map<string, number>()
  const retriedAt = (serverId: string) => retryTimes.get(serverId) ?? 0

  /** Only the server that the user is dealing with may interrupt them. Any other waits. */
  async function askForCode(serverId: string, lastWasWrong: boolean): Promise<string | null> {
    const server = servers.find(serverId)
    const isChecked = [...quietChecks].some((check) => check.serverId === serverId)
    const isInUse = prefs.store.getState().activeServerId === serverId && !isChecked
    const wasRetried = services.clock.now() - retriedAt(serverId) < RETRY_LASTS_MS
    if (!server || !(isInUse || wasRetried || lastWasWrong)) return null
    const code = await codePrompts.ask({ serverName: server.name, lastWasWrong })
    if (code !== null) retryTimes.set(serverId, services.clock.now())
    return code
  }

  function connect(server: Server): Connection {
    const http = watchSlowness(services.http, (isSlow) =>
      slowness.setState({ [server.id]: isSlow }),
    )
    const router = createRouter({
      serverId: server.id,
      access: server,
      http,
      tunnel: services.tunnel,
      readPins: async () => (await credentials.read(server))?.pins ?? {},
      cache: routes.valueFor(server.id),
      now: services.clock.now,
      timings: services.routeTimings,
      foreground: services.foreground,
    })
    const client: NasClient = createNasClient({
      ...createIdentityCheck(identities, server, () => client.readNasId()),
      services: { ...services, http },
      router,
      diagnostics: deps.diagnostics,
      loginLimiter: loginLimiterFor(server, () => retriedAt(server.id)),
      accountStore: credentials.accountStoreFor(server),
      apiCache: apis.valueFor(server.id),
      askForCode: ({ lastWasWrong }) => askForCode(server.id, lastWasWrong),
      onConnection(problem) {
        problems.setState({ [server.id]: problem })
        if (!problem) answers.emit(server.id)
      },
    })
    return { accessKey: accessKey(server), router, client }
  }

  function disconnect(serverId: string): void {
    open.get(serverId)?.router.close().catch(toasts.showError)
    open.delete(serverId)
    forgetProblem(serverId)
  }

  function forgetProblem(serverId: string): void {
    problems.setState({ [serverId]: null })
    slowness.setState({ [serverId]: false })
  }

  function clientFor(serverId: string): NasClient {
    const server = servers.find(serverId)
    if (!server) throw appError('serverDeleted')
    const connection = open.get(serverId) ?? connect(server)
    open.set(serverId, connection)
    return connection.client
  }

  function wake(serverId: string): void {
    open.get(serverId)?.router.forget()
    retryCounts.set(serverId, retryCountOf(serverId) + 1)
    retries.emit(serverId)
  }

  function retry(serverId: string): void {
    retryTimes.set(serverId, services.clock.now())
    credentials.clearRefusal(serverId).catch(toasts.showError)
    wake(serverId)
  }

  function handleNetworkChange(isOnline: boolean): void {
    for (const { id } of servers.store.getState().servers) {
      if (isOnline) forgetProblem(id)
      wake(id)
    }
  }

  function disconnectChanged(): void {
    for (const [serverId, connection] of open) {
      const server = servers.find(serverId)
      if (!server || accessKey(server) !== connection.accessKey) disconnect(serverId)
    }
  }

  const markAllUnverified = () => open.forEach(({ router }) => router.markUnverified())

  servers.store.subscribe(disconnectChanged)
  lifecycle.whenStopped(services.network.onChange(handleNetworkChange))
  lifecycle.whenStopped(services.foreground.onChange((isActive) => isActive && markAllUnverified()))
  lifecycle.whenStopped(() => [...open.keys()].forEach(disconnect))

  return {
    problems,
    slowness,
    routes,
    apis,
    clientFor,
    async withoutPrompts(serverId, check) {
      const quietCheck = { serverId }
      quietChecks.add(quietCheck)
      try {
        return await check()
      } finally {
        quietChecks.delete(quietCheck)
      }
    },
    wake,
    retry,
    onRetry: retries.subscribe,
    retryCountOf,
    onAnswer: answers.subscribe,
  }
}
