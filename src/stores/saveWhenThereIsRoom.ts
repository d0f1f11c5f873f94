import type { CoreDeps } from './coreDeps'

const RETRY_DELAY_MS = 1000

/**
 * Repeats a save that failed, until it works or the app stops. A Cancel needs this: it holds at
 * once though storage is full, and the next launch would resume the work if it did not know of it.
 */
export async function saveWhenThereIsRoom(
  { services, lifecycle }: CoreDeps,
  save: () => Promise<void>,
): Promise<void> {
  while (true) {
    await services.clock.wait(RETRY_DELAY_MS, lifecycle.signal)
    if (lifecycle.signal.aborted) return
    try {
      return await save()
    } catch {
      // The user was told of the first failure.
    }
  }
}
