import { createEmitter, type Emitter } from '@/lib/emitter'
import { createShelf, type Shelf } from '@/lib/storage/shelf'
import type { Place } from '@/types/files'
import type { Services } from '@/types/services'

import { type CodePrompts, createCodePrompts } from './codePromptsStore'
import { type Connections, createConnections } from './connectionsStore'
import { createCredentials, type Credentials } from './credentialsStore'
import { createLaunch, type Launch } from './launch'
import { createPrefs, type Prefs } from './prefsStore'
import { createServers, type Servers } from './serversStore'
import { createThumbnails, type Thumbnails } from './thumbnails'
import { createToasts, type Toasts } from './toastStore'

/** What every feature is built on. */
export interface Base {
  services: Services
  shelf: Shelf
  launch: Launch
  toasts: Toasts
  prefs: Prefs
  servers: Servers
  credentials: Credentials
  codePrompts: CodePrompts
  connections: Connections
  thumbnails: Thumbnails
  /** Whatever may have changed a folder says so here, and its listing is read again. */
  folderChanges: Emitter<Place>
}

export function createBase(services: Services): Base {
  const { clock } = services
  const shelf = createShelf(services.storage)
  const toasts = createToasts()
  const prefs = createPrefs(shelf, toasts)
  const servers = createServers(shelf, clock)
  const credentials = createCredentials(services.keychain)
  const codePrompts = createCodePrompts()
  const launch = createLaunch({
    shelf,
    clock,
    // iOS keeps an app's keychain items after it is uninstalled.
    onFreshInstall: () => credentials.removeWhere((serverId) => !servers.find(serverId)),
    onError: toasts.showError,
  })

  const parts = { services, shelf, launch, toasts, prefs, servers, credentials, codePrompts }
  const connections = createConnections(parts)
  const thumbnails = createThumbnails(services.thumbnailFolder, connections)
  return { ...parts, connections, thumbnails, folderChanges: createEmitter() }
}
