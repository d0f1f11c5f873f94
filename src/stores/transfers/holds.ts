import { createStore, type StoreApi } from 'zustand/vanilla'

import { needsUser } from '@/lib/api/nasError'
import type { NasError } from '@/lib/api/nasError'
import { createEmitter, type Emitter } from '@/lib/emitter'
import { ROOT } from '@/lib/files/paths'
import { isSetback } from '@/lib/transfers/setbacks'
import type { Base } from '@/stores/createBase'

import { clientOf } from './run'

const FIRST_WAIT_MS = 2000
const LONGEST_WAIT_MS = 60_000

/**
 * The transfers of a server that is on hold stay in the queue. It is tried now and then with one
 * small request, so it takes no turn from other servers.
 */
export interface Holds {
  /** By server id, why its transfers wait. */
  reasons: StoreApi<Record<string, NasError | null | undefined>>
  has: (serverId: string) => boolean
  /** Without a reason, the server is tried at once. */
  place: (serverId: string, reason: NasError | null) => void
  onLifted: Emitter<string>['subscribe']
}

export function createHolds(base: Base, hasWork: (serverId: string) => boolean): Holds {
  const { services, launch, connections, toasts } = base
  const reasons: Holds['reasons'] = createStore(() => ({}))
  const lifted = createEmitter<string>()
  // Aborting one ends that server's wait.
  const alarms = new Map<string, AbortController>()

  function setAlarm(serverId: string): AbortSignal {
    const alarm = new AbortController()
    alarms.set(serverId, alarm)
    if (launch.signal.aborted) alarm.abort()
    return alarm.signal
  }

  async function tryServer(serverId: string): Promise<NasError | null> {
    try {
      await clientOf(base, serverId).listPage(ROOT)
      return null
    } catch (error) {
      // Any other refusal is for each transfer to meet and to show.
      return isSetback(error) ? error : null
    }
  }

  async function rest(reason: NasError, waitMs: number, alarm: AbortSignal): Promise<void> {
    await services.clock.wait(waitMs, alarm)
    const mayTry = services.activity.isActive() && !needsUser(reason)
    if (mayTry || alarm.aborted) return
    await new Promise((resolve) => alarm.addEventListener('abort', resolve))
  }

  async function hold(serverId: string, firstReason: NasError | null): Promise<void> {
    let alarm = setAlarm(serverId)
    let reason = firstReason ?? (await tryServer(serverId))
    for (let waitMs = FIRST_WAIT_MS; reason; waitMs = Math.min(waitMs * 2, LONGEST_WAIT_MS)) {
      reasons.setState({ [serverId]: reason })
      await rest(reason, waitMs, alarm)
      alarm = setAlarm(serverId)
      reason = hasWork(serverId) && !launch.signal.aborted ? await tryServer(serverId) : null
    }
    alarms.delete(serverId)
    reasons.setState({ [serverId]: null })
    lifted.emit(serverId)
  }

  const wakeAll = () => alarms.forEach((alarm) => alarm.abort())
  connections.onRetry((serverId) => alarms.get(serverId)?.abort())
  launch.whenStopped(services.activity.onChange((isActive) => isActive && wakeAll()))
  launch.whenStopped(wakeAll)

  return {
    reasons,
    has: (serverId) => alarms.has(serverId),
    place(serverId, reason) {
      if (!alarms.has(serverId)) hold(serverId, reason).catch(toasts.showError)
    },
    onLifted: lifted.subscribe,
  }
}
