import { difference, partition, uniq } from 'es-toolkit'
import type { StoreApi } from 'zustand/vanilla'

import { hasKind, isConnectionError } from '@/lib/api/nasError'
import { WordedError } from '@/lib/errors'
import type { Base } from '@/stores/createBase'
import type { Place } from '@/types/files'
import type { OutboxEntry, SendOutcome } from '@/types/shares'

import { createDelivery } from './delivery'
import { startOutboxRetries } from './outboxRetries'
import { createOutboxEntries, type OutboxState } from './outboxStore'
import type { TaskLists } from './taskLists'

// At 8 KiB a link, this stays well within the 2 MB that Android can read back.
const MAX_ENTRIES = 100

/** Every link passes through here, so that none is lost and none becomes two tasks. */
export interface Outbox {
  store: StoreApi<OutboxState>
  /** Rejects only if nothing was sent or kept. Links that fail are the caller's to show. */
  send: (place: Place, links: string[]) => Promise<SendOutcome>
  /** Sends an entry again, to the same place or another. It stays in the outbox if that fails. */
  resend: (id: string, place: Place) => Promise<SendOutcome>
  remove: (id: string) => Promise<'withdrawn' | 'mayHaveArrived'>
  /** Tries a server's waiting links now, rather than at the next occasion. */
  flush: (serverId: string) => Promise<void>
}

export function createOutbox(base: Base, lists: TaskLists): Outbox {
  const outbox = createOutboxEntries(base)
  const { store } = outbox
  const deliver = createDelivery(base, outbox, lists)
  const underWay = new Map<string, Promise<SendOutcome>>()

  /** A second tap waits for the first. */
  function once(request: unknown[], work: () => Promise<SendOutcome>): Promise<SendOutcome> {
    const key = JSON.stringify(request)
    const outcome = underWay.get(key) ?? work().finally(() => underWay.delete(key))
    underWay.set(key, outcome)
    return outcome
  }

  async function attending(ids: string[], work: () => Promise<SendOutcome>): Promise<SendOutcome> {
    store.setState(({ attendedIds }) => ({ attendedIds: [...attendedIds, ...ids] }))
    try {
      return await work()
    } finally {
      store.setState(({ attendedIds }) => ({ attendedIds: difference(attendedIds, ids) }))
    }
  }

  function post(
    { serverId, path }: Place,
    links: string[],
    replacedId?: string,
  ): Promise<SendOutcome> {
    const fresh = links.map((link) => ({
      id: base.services.createId(),
      serverId,
      folder: path,
      link,
    }))
    const ids = fresh.map(({ id }) => id)

    return attending(ids, async () => {
      await outbox.update((entries) => withQueued(entries, fresh, replacedId))
      const stored = store.getState().entries.filter(({ id }) => ids.includes(id))
      const outcome = await deliver(serverId, stored, mayWait)

      const failed = stored.filter((_, index) => outcome.results[index].outcome === 'failed')
      if (!replacedId)
        await Promise.all(failed.map(({ id }) => outbox.drop(id))).catch(base.toasts.showError)
      return outcome
    })
  }

  return {
    store,
    flush: startOutboxRetries(base, outbox, deliver),
    send: (place, links) => once([place, links], () => post(place, uniq(links))),

    resend: (id, place) =>
      once([id], async () => {
        const entry = outbox.find(id)
        if (!entry) throw new WordedError('That link has left the outbox in the meantime.')
        return post(place, [entry.link], id)
      }),

    async remove(id) {
      let hadNeverLeft = false
      await outbox.update((entries) => {
        const [[removed], others] = partition(entries, (entry) => entry.id === id)
        hadNeverLeft = removed?.attempt === null
        return others
      })
      return hadNeverLeft ? 'withdrawn' : 'mayHaveArrived'
    },
  }
}

type Request = Pick<OutboxEntry, 'id' | 'serverId' | 'folder' | 'link'>

/** A link that is already waiting for the same place is taken over, with what is known of it. */
function withQueued(
  entries: OutboxEntry[],
  requests: Request[],
  replacedId?: string,
): OutboxEntry[] {
  const queued = requests.map((request): OutboxEntry => {
    const earlier = entries.find((entry) => isSameRequest(entry, request))
    return { ...request, state: 'queued', reason: null, attempt: earlier?.attempt ?? null }
  })
  const others = entries.filter(
    (entry) =>
      entry.id !== replacedId && !requests.some((request) => isSameRequest(entry, request)),
  )
  if (others.length + queued.length > MAX_ENTRIES) {
    throw new WordedError(`The outbox holds up to ${MAX_ENTRIES} links. Remove some in Downloads.`)
  }
  return [...others, ...queued]
}

function isSameRequest(one: Request, other: Request): boolean {
  return one.serverId === other.serverId && one.folder === other.folder && one.link === other.link
}

function mayWait(error: unknown): boolean {
  const lacksSession = hasKind(
    error,
    'passwordNeeded',
    'loginRefused',
    'codeNeeded',
    'signInFailed',
  )
  return lacksSession || isConnectionError(error)
}
