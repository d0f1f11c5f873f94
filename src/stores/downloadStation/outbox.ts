import { compact, difference, uniq } from 'es-toolkit'
import type { StoreApi } from 'zustand/vanilla'

import { isTransient } from '@/lib/api/nasError'
import { withoutPassword } from '@/lib/downloadStation/links'
import { failedLinks, hasLostPassword, withQueued } from '@/lib/downloadStation/outboxRules'
import { appError } from '@/lib/errorCodes'
import { UserFacingError } from '@/lib/errors'
import type { CoreDeps } from '@/stores/coreDeps'
import type { ServerPath } from '@/types/files'
import type { OutboxEntry, SendOutcome } from '@/types/outbox'

import { createDelivery } from './delivery'
import { createLinksUnderWay } from './linksUnderWay'
import { mayWait, startOutboxRetries } from './outboxRetries'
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
  const underWay = createLinksUnderWay()
  const flush = startOutboxRetries(deps, outbox, underWay, deliver)

  /** A link that is already on its way to that place is not sent again, and shares that result. */
  async function send(
    place: ServerPath,
    links: string[],
    replaced?: OutboxEntry,
  ): Promise<SendOutcome> {
    const requestFor = (link: string) => ({ serverId: place.serverId, folder: place.path, link })
    const newLinks = links.filter((link) => !underWay.find(requestFor(link)))
    const sendings = uniq(compact(links.map((link) => underWay.find(requestFor(link)))))
    if (newLinks.length > 0) {
      const requests = compact([...newLinks.map(requestFor), replaced])
      sendings.push(underWay.during(requests, () => queueAndSend(place, newLinks, replaced?.id)))
    }

    const outcomes = await Promise.all(sendings)
    const asked = links.map(withoutPassword)
    return {
      results: outcomes
        .flatMap(({ results }) => results)
        .filter(({ link }) => asked.includes(withoutPassword(link))),
      lacksDefaultFolder: outcomes.some((outcome) => outcome.lacksDefaultFolder),
    }
  }

  async function resend(id: string, place: ServerPath): Promise<SendOutcome> {
    const entry = outbox.find(id)
    if (!entry) throw new UserFacingError('That link has left the outbox in the meantime.')
    if (hasLostPassword(entry)) throw appError('linkPasswordDropped')

    const goesElsewhere = entry.serverId !== place.serverId || entry.folder !== place.path
    const toOldPlace = goesElsewhere && underWay.find(entry)
    if (!toOldPlace) return send(place, [entry.link], entry)
    await toOldPlace
    return resend(id, place)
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
      // The outbox goes on trying a link that was waiting, so it must not read as failed meanwhile.
      const wasWaiting = removed.some(({ state }) => state === 'queued' || state === 'sent')
      const outcome = await deliver(serverId, added, wasWaiting ? mayWait : isTransient)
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
    send: (place, links) => send(place, uniq(links)),
    resend,

    async remove(id) {
      const { removed } = await outbox.replace(new Map([[id, null]]))
      return removed.at(0)?.attempt === null ? 'withdrawn' : 'mayHaveArrived'
    },
  }
}
