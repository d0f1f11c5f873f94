import { memoize, uniq } from 'es-toolkit'
import pLimit from 'p-limit'

import { hasKind } from '@/lib/api/nasError'
import { shareWhileRunning } from '@/lib/shareWhileRunning'
import { describeCount } from '@/lib/wording'
import type { Base } from '@/stores/createBase'
import type { LinkResult } from '@/types/shares'

import type { Deliver } from './delivery'
import { type OutboxEntries, unattendedEntries } from './outboxStore'

// A NAS can come back without anything changing on the phone.
const RETRY_INTERVAL_MS = 30_000

/** Tries the waiting links whenever their server may be within reach. Returns one such try. */
export function startOutboxRetries(
  { services, launch, toasts, servers, connections }: Base,
  outbox: OutboxEntries,
  deliver: Deliver,
): (serverId: string) => Promise<void> {
  const inTurnOn = memoize((_serverId: string) => pLimit(1))

  // Those of a deleted server stay too, until the user removes them or sends them elsewhere.
  const openEntries = () =>
    unattendedEntries(outbox.store.getState()).filter(
      ({ state, serverId }) => state !== 'failed' && servers.find(serverId),
    )

  function flush(serverId: string): Promise<void> {
    return inTurnOn(serverId)(async () => {
      if (launch.signal.aborted) return
      const entries = openEntries().filter((entry) => entry.serverId === serverId)
      const { results } = await deliver(serverId, entries, mayWait)
      const news = describeNews(results, servers.find(serverId)?.name ?? 'the server')
      if (news) toasts.show(news)
    })
  }

  function flushSoon(serverId: string): void {
    if (inTurnOn(serverId).pendingCount === 0) flush(serverId).catch(toasts.showError)
  }

  const flushAll = () => uniq(openEntries().map(({ serverId }) => serverId)).forEach(flushSoon)

  const keepTrying = shareWhileRunning(async () => {
    do {
      await services.clock.wait(RETRY_INTERVAL_MS, launch.signal)
      if (services.activity.isActive()) flushAll()
    } while (isAnyWaiting() && !launch.signal.aborted)
  })

  const isAnyWaiting = () => openEntries().some(({ state }) => state !== 'unknown')

  function tellOfStranded(deletedId: string): void {
    const { length } = outbox.store
      .getState()
      .entries.filter(({ serverId }) => serverId === deletedId)
    if (length > 0)
      toasts.show(`Downloads still holds ${describeCount(length, 'link')} for the deleted server.`)
  }

  launch.whenReady(() => {
    servers.onRemoved(tellOfStranded)
    outbox.store.subscribe(() => isAnyWaiting() && keepTrying())
    connections.onRetry(flushSoon)
    connections.problems.subscribe((problems, before) => {
      const isBack = (serverId: string) => before[serverId] && !problems[serverId]
      // A try that is answered only in part would otherwise set off the next one, without end.
      const isIdle = (serverId: string) => inTurnOn(serverId).activeCount === 0
      Object.keys(before).filter(isBack).filter(isIdle).forEach(flushSoon)
    })
    launch.whenStopped(services.activity.onChange((isActive) => isActive && flushAll()))
    flushAll()
  })

  return flush
}

/** Nobody is watching, so only a refusal ends the wait. A NAS that is starting up gives none. */
function mayWait(error: unknown): boolean {
  return !hasKind(error, 'refused', 'noPermission', 'notFound', 'invalidInput')
}

function describeNews(results: LinkResult[], serverName: string): string | null {
  const count = (outcome: LinkResult['outcome']) =>
    results.filter((result) => result.outcome === outcome).length

  if (count('failed') > 0) {
    return `${serverName} refused ${describeCount(count('failed'), 'queued link')}. See Downloads.`
  }
  if (count('added') > 0)
    return `Added ${describeCount(count('added'), 'queued link')} to ${serverName}`
  return null
}
