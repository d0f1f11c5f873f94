import { hasKind, isConnectionError, needsUser } from '@/lib/api/nasError'
import { JOB_POLL_MS, waitForForeground, waitUnlessWoken } from '@/lib/waiting'
import type { Base } from '@/stores/createBase'
import type { NasClient } from '@/types/nasClient'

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
  const wakeOn = (wake: () => void) => connections.onRetry((id) => id === serverId && wake())

  return async (ask) => {
    let refusals = 0
    while (true) {
      await waitForForeground(services, launch.signal)
      assertWanted()
      try {
        return await ask(connections.clientFor(serverId))
      } catch (error) {
        const intervalMs = intervalAfter(error)
        if (intervalMs === null) refusals += 1
        if (refusals === REFUSALS_TO_GIVE_UP) throw error
        const durationMs = intervalMs ?? JOB_POLL_MS
        await waitUnlessWoken(services.clock, { durationMs, signal: launch.signal, wakeOn })
      }
    }
  }
}

/** Null for an error that waiting will not cure. */
function intervalAfter(error: unknown): number | null {
  if (isConnectionError(error) || hasKind(error, 'answerLost')) return OFFLINE_INTERVAL_MS
  return needsUser(error) ? SIGNED_OUT_INTERVAL_MS : null
}
