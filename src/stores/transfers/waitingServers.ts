import { createStore, type StoreApi } from 'zustand/vanilla'

import { isServerBusy, isTransient, type NasError } from '@/lib/api/nasError'
import { createEmitter, type Emitter } from '@/lib/emitter'
import { ROOT } from '@/lib/files/paths'
import type { CoreDeps } from '@/stores/coreDeps'
import { createServerBackoff, type ServerBackoff } from '@/stores/servers/serverBackoff'

import { clientUnlessStopped } from './transferAttempt'

/**
 * The servers whose transfers stay queued until they answer. Each is tried now and then with one
 * small request, instead of with its files.
 */
export interface WaitingServers {
  /** By server id, why its transfers wait. */
  reasons: StoreApi<Record<string, NasError | null | undefined>>
  has: (serverId: string) => boolean
  /** Without a reason, the server is tried at once. */
  add: (serverId: string, reason: NasError | null) => void
  onReady: Emitter<string>['subscribe']
  /** It has answered "busy", and no transfer to it has finished since. */
  wasBusy: (serverId: string) => boolean
  noteSuccess: (serverId: string) => void
}

export function createWaitingServers(
  deps: CoreDeps,
  hasWork: (serverId: string) => boolean,
): WaitingServers {
  const { lifecycle, toasts } = deps
  const reasons: WaitingServers['reasons'] = createStore(() => ({}))
  const ready = createEmitter<string>()
  const waitingIds = new Set<string>()
  // A busy server may answer the small request and still refuse files, so its delay keeps growing.
  const busyBackoffs = new Map<string, ServerBackoff>()

  async function tryServer(serverId: string): Promise<NasError | null> {
    try {
      await clientUnlessStopped(deps, serverId).listPage(ROOT)
      return null
    } catch (error) {
      // Each transfer will meet any other error itself, and show it on its row.
      return isTransient(error) || isServerBusy(error) ? error : null
    }
  }

  async function waitUntilReady(serverId: string, firstReason: NasError | null): Promise<void> {
    const backoff = busyBackoffs.get(serverId) ?? createServerBackoff(deps, serverId)
    if (isServerBusy(firstReason)) busyBackoffs.set(serverId, backoff)
    waitingIds.add(serverId)
    let reason = firstReason ?? (await tryServer(serverId))
    while (reason) {
      reasons.setState({ [serverId]: reason })
      await backoff.wait(reason)
      reason = hasWork(serverId) && !lifecycle.signal.aborted ? await tryServer(serverId) : null
    }
    waitingIds.delete(serverId)
    reasons.setState({ [serverId]: null })
    ready.emit(serverId)
  }

  return {
    reasons,
    has: (serverId) => waitingIds.has(serverId),
    add(serverId, reason) {
      if (!waitingIds.has(serverId)) waitUntilReady(serverId, reason).catch(toasts.showError)
    },
    onReady: ready.subscribe,
    wasBusy: (serverId) => busyBackoffs.has(serverId),
    noteSuccess: (serverId) => void busyBackoffs.delete(serverId),
  }
}
