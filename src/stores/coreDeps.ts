import { createDiagnostics, type Diagnostics } from '@/lib/diagnostics'
import { createEmitter, type Emitter } from '@/lib/emitter'
import type { PathChange } from '@/lib/files/pathChanges'
import { createStorageRegistry, type StorageRegistry } from '@/lib/storage/storageRegistry'
import type { ServerPath } from '@/types/files'
import type { Services } from '@/types/services'

import { type AppLock, createAppLock } from './appLock'
import { createHiddenFolders, type HiddenFolders } from './hiddenFolders'
import { createHistory, type History } from './history/createHistory'
import { createLifecycle, type Lifecycle } from './lifecycle'
import { createPathGuard, type PathGuard } from './pathGuard'
import { createPrefs, type Prefs } from './prefsStore'
import { createRecentFolders, type RecentFolders } from './recentFolders'
import { type CodePrompts, createCodePrompts } from './servers/codePromptsStore'
import { type Connections, createConnections } from './servers/connectionsStore'
import { createCredentials, type Credentials } from './servers/credentialsStore'
import { createIdentities, type Identities } from './servers/identitiesStore'
import { createLoginLimiters, type LoginLimiterFor } from './servers/loginLimiters'
import { createServers, type Servers } from './servers/serversStore'
import { createThumbnails, type Thumbnails } from './thumbnails'
import { createToasts, type Toasts } from './toastStore'

/** What every feature is built on. */
export interface CoreDeps {
  services: Services
  storageRegistry: StorageRegistry
  lifecycle: Lifecycle
  diagnostics: Diagnostics
  toasts: Toasts
  prefs: Prefs
  appLock: AppLock
  servers: Servers
  identities: Identities
  credentials: Credentials
  codePrompts: CodePrompts
  loginLimiterFor: LoginLimiterFor
  connections: Connections
  thumbnails: Thumbnails
  pathGuard: PathGuard
  hiddenFolders: HiddenFolders
  history: History
  recentFolders: RecentFolders
  /** Whatever may have changed a folder says so here, and its listing is read again. */
  folderChanges: Emitter<ServerPath>
  /** Whatever renames, moves or deletes items says so here, and the lists that name them follow. */
  pathChanges: Emitter<PathChange>
}

export function createCoreDeps(services: Services): CoreDeps {
  const { clock } = services
  const storageRegistry = createStorageRegistry(services.storage)
  const diagnostics = createDiagnostics(clock)
  const toasts = createToasts(diagnostics.recordUnexpected)
  const prefs = createPrefs(storageRegistry, toasts)
  const servers = createServers(storageRegistry, clock)
  const credentials = createCredentials(services.keychain)
  const codePrompts = createCodePrompts()
  const lifecycle = createLifecycle({
    storageRegistry,
    clock,
    // iOS keeps an app's keychain items after it is uninstalled.
    onFreshInstall: () => credentials.removeWhere((serverId) => !servers.find(serverId)),
    onError: toasts.showError,
  })
  const identities = createIdentities({ storageRegistry, lifecycle, toasts, servers })

  const parts = {
    services,
    storageRegistry,
    lifecycle,
    diagnostics,
    toasts,
    prefs,
    servers,
    identities,
    credentials,
    codePrompts,
    loginLimiterFor: createLoginLimiters(storageRegistry, clock),
  }
  const connections = createConnections(parts)
  const thumbnails = createThumbnails(services.thumbnailFolder, connections)
  const pathGuard = createPathGuard(servers, identities)
  return {
    ...parts,
    appLock: createAppLock(parts),
    connections,
    thumbnails,
    pathGuard,
    hiddenFolders: createHiddenFolders(),
    history: createHistory(parts),
    recentFolders: createRecentFolders(parts),
    folderChanges: createEmitter(),
    pathChanges: createEmitter(),
  }
}
