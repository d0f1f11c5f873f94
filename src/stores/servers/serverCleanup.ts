import { noop } from 'es-toolkit'

import { toTombstone } from '@/lib/servers/serverRecord'
import type { CoreDeps } from '@/stores/coreDeps'
import type { Server, ServerList } from '@/types/server'

import { createConnectionTest } from './connectionTest'

// Long enough for the first screen to have been drawn.
const TRIM_DELAY_MS = 5000

/** Keeps the sessions, the keychain and the thumbnail cache in step with the server list. */
export function startServerCleanup(deps: CoreDeps): void {
  const { services, lifecycle, toasts, servers, identities, credentials, thumbnails } = deps

  async function reviewKeychain(): Promise<void> {
    const { records, servers: live } = servers.store.getState()
    const isDeleted = (serverId: string) =>
      records.some(({ id, deleted }) => id === serverId && deleted)

    // Reading each credential tells the screens which servers need a password.
    await Promise.all(live.map((server) => credentials.read(server)))
    await credentials.removeWhere(isDeleted)
  }

  /** It is tried once. A session on a NAS that is out of reach runs out by itself. */
  async function signOut(server: Server): Promise<void> {
    const credential = await credentials.read(server)
    if (!credential) return
    const connection = createConnectionTest(deps, server, lifecycle.signal)
    await connection.signOut(credential).finally(connection.close)
  }

  async function trimThumbnails(): Promise<void> {
    await services.clock.wait(TRIM_DELAY_MS, lifecycle.signal)
    await thumbnails.trim()
  }

  const discardThumbnails = (serverId: string) =>
    thumbnails.discardServer(serverId).catch(toasts.showError)

  lifecycle.whenReady(() => {
    reviewKeychain().catch(toasts.showError)
    trimThumbnails().catch(toasts.showError)
    servers.update(withBareTombstones).catch(toasts.showError)
    servers.store.subscribe((_, before) => {
      const deleted = before.servers.filter(({ id }) => !servers.find(id))
      deleted.forEach((server) => signOut(server).catch(noop))
      reviewKeychain().catch(toasts.showError)
    })
    servers.onDiscardWork(discardThumbnails)
    identities.onAccepted(discardThumbnails)
  })
}

/** The first release kept a deleted server's name, address and username. */
function withBareTombstones(list: ServerList): ServerList {
  if (!list.records.some(({ deleted, name }) => deleted && name !== '')) return list
  return { ...list, records: list.records.map((each) => (each.deleted ? toTombstone(each) : each)) }
}
