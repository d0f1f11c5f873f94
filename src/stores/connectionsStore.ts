import { createStore, type StoreApi } from 'zustand/vanilla'

import { type ApiList, apiListSchema } from '@/lib/api/dsm/core/catalog'
import { createNasClient } from '@/lib/api/dsm/createNasClient'
import { NasError } from '@/lib/api/nasError'
import { createRouter } from '@/lib/api/route/createRouter'
import { routeMemorySchema } from '@/lib/api/route/routeMemory'
import { createEmitter, type Emitter } from '@/lib/emitter'
import { accessKey } from '@/lib/servers/serverRecord'
import type { Shelf } from '@/lib/storage/shelf'
import type { NasClient } from '@/types/nasClient'
import type { RouteMemory, ServerRouter } from '@/types/route'
import type { Server } from '@/types/server'
import type { Services } from '@/types/services'

import type { CodePrompts } from './codePromptsStore'
import type { Credentials } from './credentialsStore'
import type { Launch } from './launch'
import { createServerCache, type ServerCache } from './serverCacheStore'
import type { Servers } from './serversStore'
import type { Toasts } from './toastStore'

/** By server id, why its last request got no reply. Any reply clears it. */
type Problems = Record<string, NasError | null | undefined>

export interface Connections {
  problems: StoreApi<Problems>
  routes: ServerCache<RouteMemory>
  apis: ServerCache<ApiList>
  /** Ask again for each action, since an edit replaces the client. Throws for a deleted server. */
  clientFor: (serverId: string) => NasClient
  /** Forgets the server's route and tells all that waits on it to try again. */
  retry: (serverId: string) => void
  /** Tells of a server that is worth another try: after Retry, a new password or a new network. */
  onRetry: Emitter<string>['subscribe']
}

interface Parts {
  services: Services
  shelf: Shelf
  launch: Launch
  toasts: Toasts
  servers: Servers
  credentials: Credentials
  codePrompts: CodePrompts
}

interface Connection {
  accessKey: string
  router: ServerRouter
  client: NasClient
}

export function createConnections(parts: Parts): Connections {
  const { services, launch, toasts, servers, credentials, codePrompts } = parts
  const problems = createStore<Problems>()(() => ({}))
  const routes = createServerCache(parts, 'routes', routeMemorySchema)
  const apis = createServerCache(parts, 'apis', apiListSchema)
  const retries = createEmitter<string>()
  const open = new Map<string, Connection>()

  function connect(server: Server): Connection {
    const router = createRouter({
      serverId: server.id,
      access: server,
      http: services.http,
      tunnel: services.tunnel,
      readPins: async () => (await credentials.read(server))?.pins ?? {},
      memory: routes.memoryOf(server.id),
      now: services.clock.now,
      timings: services.routeTimings,
    })
    const client = createNasClient({
      services,
      router,
      vault: credentials.vaultFor(server),
      apiMemory: apis.memoryOf(server.id),
      askForCode: (question) => codePrompts.ask({ ...question, serverName: server.name }),
      onConnection: (problem) => problems.setState({ [server.id]: problem }),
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
    if (!server) throw new NasError('cancelled', 'That server has been deleted.')
    const connection = open.get(serverId) ?? connect(server)
    open.set(serverId, connection)
    return connection.client
  }

  function retry(serverId: string): void {
    open.get(serverId)?.router.forget()
    retries.emit(serverId)
  }

  function disconnectChanged(): void {
    for (const [serverId, connection] of open) {
      const server = servers.find(serverId)
      if (!server || accessKey(server) !== connection.accessKey) disconnect(serverId)
    }
  }

  const retryAll = () => servers.store.getState().servers.forEach(({ id }) => retry(id))
  const doubtAll = () => open.forEach(({ router }) => router.doubt())

  servers.store.subscribe(disconnectChanged)
  launch.whenStopped(services.network.onChange(retryAll))
  launch.whenStopped(services.activity.onChange((isActive) => isActive && doubtAll()))
  launch.whenStopped(() => [...open.keys()].forEach(disconnect))

  return { problems, routes, apis, clientFor, retry, onRetry: retries.subscribe }
}
