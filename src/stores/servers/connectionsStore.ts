import { createStore, type StoreApi } from 'zustand/vanilla'

import { type ApiList, apiListSchema } from '@/lib/api/dsm/core/catalog'
import { createNasClient } from '@/lib/api/dsm/createNasClient'
import { NasError } from '@/lib/api/nasError'
import { createRouter } from '@/lib/api/route/createRouter'
import { cachedRouteSchema } from '@/lib/api/route/routeCache'
import { createEmitter, type Emitter } from '@/lib/emitter'
import { appError } from '@/lib/errorCodes'
import { accessKey } from '@/lib/servers/serverRecord'
import type { StorageRegistry } from '@/lib/storage/storageRegistry'
import type { Lifecycle } from '@/stores/lifecycle'
import type { Toasts } from '@/stores/toastStore'
import type { NasClient } from '@/types/nasClient'
import type { CachedRoute, ServerRouter } from '@/types/router'
import type { Server } from '@/types/server'
import type { Services } from '@/types/services'

import type { CodePrompts } from './codePromptsStore'
import type { Credentials } from './credentialsStore'
import type { Identities } from './identitiesStore'
import { createIdentityCheck } from './identityCheck'
import { createUnguardedCache, type ServerCache } from './serverCacheStore'
import type { Servers } from './serversStore'

/** By server id, why its last request got no reply. Any reply clears it. */
type Problems = Record<string, NasError | null | undefined>

export interface Connections {
  problems: StoreApi<Problems>
  routes: ServerCache<CachedRoute>
  apis: ServerCache<ApiList>
  /** Ask again for each action, since an edit replaces the client. Throws for a deleted server. */
  clientFor: (serverId: string) => NasClient
  /** Forgets the server's route and tells all that waits on it to try again. */
  retry: (serverId: string) => void
  /** Tells of a server that is worth another try: after Retry, a new password or a new network. */
  onRetry: Emitter<string>['subscribe']
  /** How often `onRetry` has told of that server. */
  retryCountOf: (serverId: string) => number
  /** Tells of a server each time it answers a request. */
  onAnswer: Emitter<string>['subscribe']
}

interface Parts {
  services: Services
  storageRegistry: StorageRegistry
  lifecycle: Lifecycle
  toasts: Toasts
  servers: Servers
  identities: Identities
  credentials: Credentials
  codePrompts: CodePrompts
}

interface Connection {
  accessKey: string
  router: ServerRouter
  client: NasClient
}

export function createConnections(parts: Parts): Connections {
  const { services, lifecycle, toasts, servers, identities, credentials, codePrompts } = parts
  const problems = createStore<Problems>()(() => ({}))
  const routes = createUnguardedCache(parts, 'routes', cachedRouteSchema)
  const apis = createUnguardedCache(parts, 'apis', apiListSchema)
  const retries = createEmitter<string>()
  const retryCounts = new Map<string, number>()
  const retryCountOf = (serverId: string) => retryCounts.get(serverId) ?? 0
  const answers = createEmitter<string>()
  const open = new Map<string, Connection>()

  function connect(server: Server): Connection {
    const router = createRouter({
      serverId: server.id,
      access: server,
      http: services.http,
      tunnel: services.tunnel,
      readPins: async () => (await credentials.read(server))?.pins ?? {},
      cache: routes.valueFor(server.id),
      now: services.clock.now,
      timings: services.routeTimings,
    })
    const client: NasClient = createNasClient({
      ...createIdentityCheck(identities, server, () => client.readNasId()),
      services,
      router,
      accountStore: credentials.accountStoreFor(server),
      apiCache: apis.valueFor(server.id),
      askForCode: (question) => codePrompts.ask({ ...question, serverName: server.name }),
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
    problems.setState({ [serverId]: null })
  }

  function clientFor(serverId: string): NasClient {
    const server = servers.find(serverId)
    if (!server) throw appError('serverDeleted')
    const connection = open.get(serverId) ?? connect(server)
    open.set(serverId, connection)
    return connection.client
  }

  function retry(serverId: string): void {
    open.get(serverId)?.router.forget()
    retryCounts.set(serverId, retryCountOf(serverId) + 1)
    retries.emit(serverId)
  }

  function disconnectChanged(): void {
    for (const [serverId, connection] of open) {
      const server = servers.find(serverId)
      if (!server || accessKey(server) !== connection.accessKey) disconnect(serverId)
    }
  }

  const retryAll = () => servers.store.getState().servers.forEach(({ id }) => retry(id))
  const markAllUnverified = () => open.forEach(({ router }) => router.markUnverified())

  servers.store.subscribe(disconnectChanged)
  lifecycle.whenStopped(services.network.onChange(retryAll))
  lifecycle.whenStopped(services.foreground.onChange((isActive) => isActive && markAllUnverified()))
  lifecycle.whenStopped(() => [...open.keys()].forEach(disconnect))

  return {
    problems,
    routes,
    apis,
    clientFor,
    retry,
    onRetry: retries.subscribe,
    retryCountOf,
    onAnswer: answers.subscribe,
  }
}
