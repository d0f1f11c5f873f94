import { countBy, memoize, noop, uniq } from 'es-toolkit'
import pLimit from 'p-limit'

import { hasKind, isTransient } from '@/lib/api/nasError'
import { hasLostPassword } from '@/lib/downloadStation/outboxRules'
import { appError, errorCodeOf } from '@/lib/errorCodes'
import { describeCount } from '@/lib/format'
import type { CoreDeps } from '@/stores/coreDeps'
import { createServerBackoff } from '@/stores/servers/serverBackoff'
import type { ErrorCode } from '@/types/errors'
import type { OutboxEntry } from '@/types/outbox'

import type { Deliver } from './delivery'
import type { LinksUnderWay } from './linksUnderWay'
import { idleEntries, type OutboxEntries } from './outboxStore'

const DEVICE_ERRORS: ErrorCode[] = ['keychainLocked', 'storageFailed', 'unexpected']

/**
 * Flushes a server's links when the app starts or reopens, on Retry, and then with backoff
 * while one of them waits. Returns the function that flushes them now.
 */
export function startOutboxRetries(
  deps: CoreDeps,
  outbox: OutboxEntries,
  underWay: LinksUnderWay,
  deliver: Deliver,
): (serverId: string) => Promise<void> {
  const { services, lifecycle, toasts, servers, connections } = deps
  const retryingServerIds = new Set<string>()
  const queueFor = memoize((_serverId: string) => pLimit(1))
  const isFlushing = (serverId: string) => queueFor(serverId).activeCount > 0
  const hasQueuedFlush = (serverId: string) => queueFor(serverId).pendingCount > 0
  const waitForFlushes = (serverId: string) => queueFor(serverId)(noop)

  // A deleted server's links are not tried. They stay until the user removes them or sends them
  // elsewhere.
  const openEntries = () =>
    idleEntries(outbox.store.getState()).filter(
      ({ state, serverId }) => state !== 'failed' && servers.find(serverId),
    )

  function flush(serverId: string): Promise<void> {
    return queueFor(serverId)(async () => {
      if (lifecycle.signal.aborted) return
      const entries = openEntries().filter(
        (entry) => entry.serverId === serverId && !underWay.find(entry),
      )
      const { results } = await underWay.during(entries, () => deliver(serverId, entries, mayWait))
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
    if (!hasQueuedFlush(serverId)) flush(serverId).catch(toasts.showError)
  }

  const flushAll = () => uniq(openEntries().map(({ serverId }) => serverId)).forEach(flushSoon)

  // An unknown link has been looked for already, so it is no reason to keep asking the server.
  const waitingEntries = () => openEntries().filter(({ state }) => state !== 'unknown')

  async function retryUntilSent(serverId: string): Promise<void> {
    const backoff = createServerBackoff(deps, serverId)
    const nextEntry = () => waitingEntries().find((entry) => entry.serverId === serverId)
    retryingServerIds.add(serverId)
    for (let entry = nextEntry(); entry && !lifecycle.signal.aborted; entry = nextEntry()) {
      await backoff.wait(appError(entry.error ?? 'unreachable'))
      // Retry and a return to the app end the wait, and have already started a flush of their own.
      if (!isFlushing(serverId)) flushSoon(serverId)
      await waitForFlushes(serverId)
    }
    retryingServerIds.delete(serverId)
  }

  function startRetries(): void {
    for (const { serverId } of waitingEntries()) {
      if (!retryingServerIds.has(serverId)) retryUntilSent(serverId).catch(toasts.showError)
    }
  }

  /** The id can come back, as another NAS or by an import, and must then not be sent these links. */
  async function stopLinksOf(discardedId: string): Promise<void> {
    const links = outbox.store.getState().entries.filter(({ serverId }) => serverId === discardedId)
    if (links.length === 0) return
    await outbox.replace(new Map(links.map((entry) => [entry.id, asStopped(entry)])))
    toasts.show(
      `Downloads still holds ${describeCount(links.length, 'link')} that will not be sent.`,
    )
  }

  lifecycle.whenReady(() => {
    // It takes its turn among the flushes, since one that is under way would queue the links again.
    servers.onDiscardWork((serverId) =>
      queueFor(serverId)(stopLinksOf, serverId).catch(toasts.showError),
    )
    outbox.store.subscribe(startRetries)
    connections.onRetry(flushSoon)

    lifecycle.whenStopped(services.foreground.onChange((isActive) => isActive && flushAll()))
    flushAll()
    startRetries()
  })

  return flush
}

function asStopped(entry: OutboxEntry): OutboxEntry {
  return { ...entry, state: 'failed', error: hasLostPassword(entry) ? entry.error : 'cancelled' }
}

/**
 * A queued link fails only when the NAS refuses it. A NAS that is starting up answers before its
 * Download Station does, and trouble on this device says nothing about the link.
 */
export function mayWait(error: unknown): boolean {
  if (DEVICE_ERRORS.includes(errorCodeOf(error))) return true
  return isTransient(error) || hasKind(error, 'unavailable')
}
