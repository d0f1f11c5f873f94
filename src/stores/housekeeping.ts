import type { Base } from './createBase'

// Long enough for the first screen to have been drawn.
const TRIM_DELAY_MS = 5000

/** Keeps the keychain and the thumbnail cache in step with the server list. */
export function startHousekeeping(base: Base): void {
  const { services, launch, toasts, servers, credentials, thumbnails } = base

  async function reviewKeychain(): Promise<void> {
    const { records, servers: live } = servers.store.getState()
    const isDeleted = (serverId: string) =>
      records.some(({ id, deleted }) => id === serverId && deleted)

    // Reading each credential tells the screens which servers need a password.
    await Promise.all(live.map((server) => credentials.read(server)))
    await credentials.removeWhere(isDeleted)
  }

  async function trimThumbnails(): Promise<void> {
    await services.clock.wait(TRIM_DELAY_MS, launch.signal)
    thumbnails.trim()
  }

  launch.whenReady(() => {
    reviewKeychain().catch(toasts.showError)
    trimThumbnails().catch(toasts.showError)
    servers.store.subscribe(() => reviewKeychain().catch(toasts.showError))
    servers.onRemoved(thumbnails.discardServer)
  })
}
