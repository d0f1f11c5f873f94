import { difference } from 'es-toolkit'
import pLimit from 'p-limit'
import * as v from 'valibot'
import { createStore, type StoreApi } from 'zustand/vanilla'

import { cancelledError } from '@/lib/api/nasError'
import { toStoredEntry } from '@/lib/downloads/outboxRules'
import type { Base } from '@/stores/createBase'
import type { OutboxEntry } from '@/types/shares'

export interface OutboxState {
  entries: OutboxEntry[]
  /** Entries that a sheet is sending at this moment. It reports on them itself. */
  attendedIds: string[]
}

interface Difference {
  added: OutboxEntry[]
  removed: OutboxEntry[]
}

/** A change shows only once it is stored, and rejects if it could not be. */
export interface OutboxEntries {
  store: StoreApi<OutboxState>
  find: (id: string) => OutboxEntry | undefined
  update: (change: (entries: OutboxEntry[]) => OutboxEntry[]) => Promise<Difference>
  amend: (id: string, changes: Partial<OutboxEntry>) => Promise<Difference>
  drop: (id: string) => Promise<Difference>
}

const entrySchema = v.object({
  id: v.string(),
  serverId: v.string(),
  folder: v.string(),
  link: v.string(),
  state: v.picklist(['queued', 'sent', 'unknown', 'failed']),
  reason: v.nullable(v.string()),
  attempt: v.nullable(v.object({ destination: v.string(), olderTaskIds: v.array(v.string()) })),
})

export function unattendedEntries({ entries, attendedIds }: OutboxState): OutboxEntry[] {
  return entries.filter(({ id }) => !attendedIds.includes(id))
}

export function createOutboxEntries({ shelf, launch }: Base): OutboxEntries {
  const store = createStore<OutboxState>()(() => ({ entries: [], attendedIds: [] }))
  const oneAtATime = pLimit(1)
  const stored = shelf.add({
    key: 'outbox',
    label: 'outbox',
    version: 1,
    schema: v.array(entrySchema),
    onLoad: (entries) => store.setState({ entries }),
  })

  const update: OutboxEntries['update'] = (change) =>
    oneAtATime(async () => {
      if (launch.signal.aborted) throw cancelledError()
      const before = store.getState().entries
      const entries = change(before)
      await stored.save(entries.map(toStoredEntry))
      store.setState({ entries })
      return { added: difference(entries, before), removed: difference(before, entries) }
    })

  return {
    store,
    update,
    find: (id) => store.getState().entries.find((entry) => entry.id === id),
    amend: (id, changes) =>
      update((entries) =>
        entries.map((entry) => (entry.id === id ? { ...entry, ...changes } : entry)),
      ),
    drop: (id) => update((entries) => entries.filter((entry) => entry.id !== id)),
  }
}
