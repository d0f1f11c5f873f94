import { hasKind, isConnectionError } from '@/lib/api/nasError'
import type { Base } from '@/stores/createBase'
import type { NasClient } from '@/types/nasClient'

export const POLL_INTERVAL_MS = 1000

const OFFLINE_INTERVAL_MS = 5000
const SIGNED_OUT_INTERVAL_MS = 60_000
const REFUSALS_TO_GIVE_UP = 3

export type PatientRead = <Answer>(ask: (client: NasClient) => Promise<Answer>) => Promise<Answer>

/**
 * Reads from one server, waiting out the background, a lost connection and a missing password.
 * `assertWanted` ends the wait by throwing.
 */
export function createPatientReader(
  { services, launch, connections }: Base,
  serverId: string,
  assertWanted: () => void,
): PatientRead {
  async function waitOrRetry(durationMs: number): Promise<void> {
    const wakeUp = new AbortController()
    const unsubscribe = connections.onRetry((id) => id === serverId && wakeUp.abort())
    await services.clock.wait(durationMs, AbortSignal.any([launch.signal, wakeUp.signal]))
    unsubscribe()
    // On a phone, the joined signal is let go only once one of the two has aborted.
    wakeUp.abort()
  }

  async function waitForForeground(): Promise<void> {
    while (!services.activity.isActive() && !launch.signal.aborted) {
      await services.clock.wait(POLL_INTERVAL_MS, launch.signal)
    }
  }

  return async (ask) => {
    for (let refusals = 0; ;) {
      await waitForForeground()
      assertWanted()
      try {
        return await ask(connections.clientFor(serverId))
      } catch (error) {
        const intervalMs = intervalAfter(error)
        if (intervalMs === null) refusals += 1
        if (refusals === REFUSALS_TO_GIVE_UP) throw error
        await waitOrRetry(intervalMs ?? POLL_INTERVAL_MS)
      }
    }
  }
}

/** Null for an error that waiting will not cure. */
function intervalAfter(error: unknown): number | null {
  if (isConnectionError(error) || hasKind(error, 'answerLost')) return OFFLINE_INTERVAL_MS
  const isSignedOut = hasKind(error, 'passwordNeeded', 'loginRefused', 'codeNeeded', 'signInFailed')
  return isSignedOut ? SIGNED_OUT_INTERVAL_MS : null
}
