import {
  cancelledError,
  hasKind,
  isConnectionError,
  isTransient,
  needsUser,
} from '@/lib/api/nasError'
import { appError } from '@/lib/errorCodes'
import {
  afterDelay,
  isAwake,
  JOB_POLL_MS,
  type Trigger,
  waitForAny,
  waitUntilAwake,
} from '@/lib/waiting'
import type { CoreDeps } from '@/stores/coreDeps'
import type { NasClient } from '@/types/nasClient'

const FIRST_DELAY_MS = 2000
const LONGEST_DELAY_MS = 60_000
// Two pieces of work that each get some answers and then fail would otherwise wake each other nonstop.
const SHORTEST_WAIT_MS = 500
const REFUSALS_TO_GIVE_UP = 3

/** The one way in which background work waits for a server. Make one for each run of failures. */
export interface ServerBackoff {
  /** Resolves when another try is worthwhile after that error, or when the app stops. */
  wait: (error: unknown) => Promise<void>
}

/** Each delay is twice the one before. Retry, a new network and a return to the app end any wait. */
export function createServerBackoff(deps: CoreDeps, serverId: string): ServerBackoff {
  const { services, lifecycle, servers, connections } = deps
  const { clock, foreground } = services
  let delayMs = FIRST_DELAY_MS
  let retriesSeen = connections.retryCountOf(serverId)

  const retried: Trigger = (endWait) => connections.onRetry((id) => id === serverId && endWait())
  const discarded: Trigger = (endWait) =>
    servers.onDiscardWork((id) => id === serverId && endWait())
  const reopened: Trigger = (endWait) => foreground.onChange((isActive) => isActive && endWait())
  const awakeAfter =
    (waitMs: number): Trigger =>
    (endWait) =>
      afterDelay(clock, waitMs)(() => isAwake(services) && endWait())
  const answered: Trigger = (endWait) => {
    const shortestWait = clock.wait(SHORTEST_WAIT_MS, lifecycle.signal)
    return connections.onAnswer((id) => id === serverId && shortestWait.then(endWait))
  }

  return {
    async wait(error) {
      // Only the user can fix a failed sign-in, so trying often is no use. A refused password is
      // not sent again.
      const waitMs = needsUser(error) ? LONGEST_DELAY_MS : delayMs
      const triggers = [awakeAfter(waitMs), retried, discarded, reopened]
      if (isConnectionError(error) || hasKind(error, 'answerLost')) triggers.push(answered)
      // A try that began before a Retry or a new network says nothing about the next one.
      const wasRetriedMeanwhile = connections.retryCountOf(serverId) > retriesSeen
      if (!wasRetriedMeanwhile) await waitForAny(triggers, lifecycle.signal)
      retriesSeen = connections.retryCountOf(serverId)
      delayMs = Math.min(delayMs * 2, LONGEST_DELAY_MS)
    },
  }
}

/**
 * Waits while the app is in the background, and after any transient error. A refusal is tried three
 * times. It rejects once the server's work has been discarded.
 */
export async function readWithRetry<Answer>(
  deps: CoreDeps,
  serverId: string,
  read: (client: NasClient) => Promise<Answer>,
): Promise<Answer> {
  let isDiscarded = false
  const unsubscribe = deps.servers.onDiscardWork((id) => {
    if (id === serverId) isDiscarded = true
  })
  const clientUnlessDiscarded = () => {
    if (isDiscarded) throw appError('serverDeleted')
    return deps.connections.clientFor(serverId)
  }
  return keepReading(deps, serverId, clientUnlessDiscarded, read).finally(unsubscribe)
}

async function keepReading<Answer>(
  deps: CoreDeps,
  serverId: string,
  currentClient: () => NasClient,
  read: (client: NasClient) => Promise<Answer>,
): Promise<Answer> {
  const { services, lifecycle } = deps
  const backoff = createServerBackoff(deps, serverId)
  let refusals = 0
  while (true) {
    await waitUntilAwake(services, lifecycle.signal)
    if (lifecycle.signal.aborted) throw cancelledError()
    const client = currentClient()
    try {
      return await read(client)
    } catch (error) {
      if (isTransient(error)) {
        await backoff.wait(error)
        continue
      }
      refusals += 1
      if (refusals === REFUSALS_TO_GIVE_UP) throw error
      await services.clock.wait(JOB_POLL_MS, lifecycle.signal)
    }
  }
}
