import { countBy, memoize, noop, uniq } from 'es-toolkit'
import pLimit from 'p-limit'

import { hasKind, isTransient } from '@/lib/api/nasError'
import { appError } from '@/lib/errorCodes'
import { describeCount } from '@/lib/format'
import type { CoreDeps } from '@/stores/coreDeps'
import { createServerBackoff } from '@/stores/servers/serverBackoff'

import type { Deliver } from './delivery'
import { idleEntries, type OutboxEntries } from './outboxStore'

/** Tries the waiting links whenever their server may be within reach. Returns a function that tries them now. */
export function startOutboxRetries(
  deps: CoreDeps,
  outbox: OutboxEntries,
  deliver: Deliver,
): (serverId: string) => Promise<void> {
  const { services, lifecycle, toasts, servers, connections } = deps
  const retriedServerIds = new Set<string>()
  const queueFor = memoize((_serverId: string) => pLimit(1))

  // Those of a deleted server stay too, until the user removes them or sends them elsewhere.
  const openEntries = () =>
    idleEntries(outbox.store.getState()).filter(
      ({ state, serverId }) => state !== 'failed' && servers.find(serverId),
    )

  function flush(serverId: string): Promise<void> {
    return queueFor(serverId)(async () => {
      if (lifecycle.signal.aborted) return
      const entries = openEntries().filter((entry) => entry.serverId === serverId)
      const { results } = await deliver(serverId, entries, mayWait)
      const serverName = servers.find(serverId)?.name ?? 'the server'
      const { failed, added } = countBy(results, ({ outcome }) => outcome)
      if (added) toasts.show(`Added ${describeCount(added, 'queued link')} to ${serverName}`)
      if (failed) {
        toasts.showFailure(
          `${serverName} refused ${describeCount(failed, 'queued link')}. See Downloads.`,
        )
      }
    })
  }

  function flushSoon(serverId: string): void {
    if (queueFor(serverId).pendingCount === 0) flush(serverId).catch(toasts.showError)
  }

  const flushAll = () => uniq(openEntries().map(({ serverId }) => serverId)).forEach(flushSoon)
  const waitingEntries = () => openEntries().filter(({ state }) => state !== 'unknown')

  async function retryUntilSent(serverId: string): Promise<void> {
    const backoff = createServerBackoff(deps, serverId)
    const nextEntry = () => waitingEntries().find((entry) => entry.serverId === serverId)
    retriedServerIds.add(serverId)
    for (let entry = nextEntry(); entry && !lifecycle.signal.aborted; entry = nextEntry()) {
      await backoff.wait(appError(entry.error ?? 'unreachable'))
      // Retry and a return to the app end the wait, and have already started a flush of their own.
      if (queueFor(serverId).activeCount === 0) flushSoon(serverId)
      await queueFor(serverId)(noop)
    }
    retriedServerIds.delete(serverId)
  }

  function startRetries(): void {
    for (const { serverId } of waitingEntries()) {
      if (!retriedServerIds.has(serverId)) retryUntilSent(serverId).catch(toasts.showError)
    }
  }

  function reportLinksOfDeleted(deletedId: string): void {
    const { length } = outbox.store
      .getState()
      .entries.filter(({ serverId }) => serverId === deletedId)
    if (length > 0)
      toasts.show(`Downloads still holds ${describeCount(length, 'link')} for the deleted server.`)
  }

  lifecycle.whenReady(() => {
    servers.onRemoved(reportLinksOfDeleted)
    outbox.store.subscribe(startRetries)
    connections.onRetry(flushSoon)

    lifecycle.whenStopped(services.foreground.onChange((isActive) => isActive && flushAll()))
    flushAll()
  })

  return flush
}

/** A NAS that is starting up answers before its Download Station does. */
function mayWait(error: unknown): boolean {
  return isTransient(error) || hasKind(error, 'unavailable')
}
