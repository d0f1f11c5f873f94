import type { CoreDeps } from '@/stores/coreDeps'

// Long enough for the first screen to have been drawn.
const TRIM_DELAY_MS = 5000

/** Keeps the keychain and the thumbnail cache in step with the server list. */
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

  async function trimThumbnails(): Promise<void> {
    await services.clock.wait(TRIM_DELAY_MS, lifecycle.signal)
    thumbnails.trim()
  }

  lifecycle.whenReady(() => {
    reviewKeychain().catch(toasts.showError)
    trimThumbnails().catch(toasts.showError)
    servers.store.subscribe(() => reviewKeychain().catch(toasts.showError))
    servers.onRemoved(thumbnails.discardServer)
    identities.onAccepted(thumbnails.discardServer)
  })
}
