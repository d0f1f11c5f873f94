import { difference, uniq } from 'es-toolkit'
import type { StoreApi } from 'zustand/vanilla'

import { isTransient } from '@/lib/api/nasError'
import { failedLinks, withQueued } from '@/lib/downloadStation/outboxRules'
import { UserFacingError } from '@/lib/errors'
import type { CoreDeps } from '@/stores/coreDeps'
import type { ServerPath } from '@/types/files'
import type { OutboxEntry, SendOutcome } from '@/types/outbox'

import { createDelivery } from './delivery'
import { startOutboxRetries } from './outboxRetries'
import { createOutboxEntries, type OutboxState } from './outboxStore'
import type { TaskLists } from './taskLists'

/** Every link passes through here, so that none is lost and none becomes two tasks. */
export interface Outbox {
  store: StoreApi<OutboxState>
  /** A link that fails leaves the outbox as it was, and is the caller's to show. */
  send: (place: ServerPath, links: string[]) => Promise<SendOutcome>
  /** As `send`, for the link of an entry. It can go to another server or folder this time. */
  resend: (id: string, place: ServerPath) => Promise<SendOutcome>
  remove: (id: string) => Promise<'withdrawn' | 'mayHaveArrived'>
  /** Tries a server's waiting links now, rather than at the next occasion. */
  flush: (serverId: string) => Promise<void>
}

export function createOutbox(deps: CoreDeps, lists: TaskLists): Outbox {
  const { services, toasts } = deps
  const outbox = createOutboxEntries(deps)
  const { store } = outbox
  const deliver = createDelivery(deps, outbox, lists)
  const flush = startOutboxRetries(deps, outbox, deliver)
  const underWay = new Map<string, Promise<SendOutcome>>()

  /** An identical request joins the one under way, so that a double tap sends nothing twice. */
  function deduplicate(request: unknown[], work: () => Promise<SendOutcome>): Promise<SendOutcome> {
    const key = JSON.stringify(request)
    const outcome = underWay.get(key) ?? work().finally(() => underWay.delete(key))
    underWay.set(key, outcome)
    return outcome
  }

  async function queueAndSend(
    place: ServerPath,
    links: string[],
    replacedId?: string,
  ): Promise<SendOutcome> {
    const { serverId, path: folder } = place
    const requests = links.map((link) => ({ id: services.createId(), serverId, folder, link }))
    const ids = requests.map(({ id }) => id)

    store.setState(({ sendingIds }) => ({ sendingIds: [...sendingIds, ...ids] }))
    try {
      const { added, removed } = await outbox.update((entries) =>
        withQueued(entries, requests, replacedId),
      )
      const outcome = await deliver(serverId, added, isTransient)
      await undoQueueing(failedLinks(outcome), ids, removed).catch(toasts.showError)
      return outcome
    } finally {
      store.setState(({ sendingIds }) => ({ sendingIds: difference(sendingIds, ids) }))
    }
  }

  /** Drops the new entries for these links, and restores those that they displaced. */
  async function undoQueueing(
    links: string[],
    newIds: string[],
    displaced: OutboxEntry[],
  ): Promise<void> {
    if (links.length === 0) return
    await outbox.update((entries) => [
      ...entries.filter(({ id, link }) => !(newIds.includes(id) && links.includes(link))),
      ...displaced.filter(({ link }) => links.includes(link)),
    ])
  }

  return {
    store,
    flush,
    send: (place, links) => deduplicate([place, links], () => queueAndSend(place, uniq(links))),

    resend: (id, place) =>
      deduplicate([id], async () => {
        const entry = outbox.find(id)
        if (!entry) throw new UserFacingError('That link has left the outbox in the meantime.')
        return queueAndSend(place, [entry.link], id)
      }),

    async remove(id) {
      const { removed } = await outbox.drop(id)
      return removed.at(0)?.attempt === null ? 'withdrawn' : 'mayHaveArrived'
    },
  }
}
