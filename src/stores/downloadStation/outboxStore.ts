import { difference, isEqual } from 'es-toolkit'
import pLimit from 'p-limit'
import * as v from 'valibot'
import { createStore, type StoreApi } from 'zustand/vanilla'

import { cancelledError } from '@/lib/api/nasError'
import { toStoredEntry } from '@/lib/downloadStation/outboxRules'
import { errorCodeSchema } from '@/lib/errorCodes'
import { outboxFromVersion1 } from '@/lib/storage/migrations'
import type { CoreDeps } from '@/stores/coreDeps'
import type { OutboxEntry } from '@/types/outbox'

export interface OutboxState {
  entries: OutboxEntry[]
  /** Entries that a sheet is sending at this moment. It reports on them itself. */
  sendingIds: string[]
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
  /** Replaces entries by id, in one write. Null drops one, and one that has gone stays gone. */
  replace: (changes: Map<string, OutboxEntry | null>) => Promise<Difference>
}

const entrySchema = v.object({
  id: v.string(),
  serverId: v.string(),
  folder: v.string(),
  link: v.string(),
  state: v.picklist(['queued', 'sent', 'unknown', 'failed']),
  error: v.nullable(errorCodeSchema),
  attempt: v.nullable(
    v.object({
      destination: v.string(),
      olderTaskIds: v.array(v.string()),
      repeats: v.optional(v.number()),
    }),
  ),
})

export function idleEntries({ entries, sendingIds }: OutboxState): OutboxEntry[] {
  return entries.filter(({ id }) => !sendingIds.includes(id))
}

export function createOutboxEntries({ storageRegistry, lifecycle }: CoreDeps): OutboxEntries {
  const store = createStore<OutboxState>()(() => ({ entries: [], sendingIds: [] }))
  const oneAtATime = pLimit(1)
  const stored = storageRegistry.register({
    key: 'outbox',
    label: 'outbox',
    version: 2,
    migrations: { 1: outboxFromVersion1 },
    schema: v.array(entrySchema),
    onLoad: (entries) => store.setState({ entries }),
  })

  const update: OutboxEntries['update'] = (change) =>
    oneAtATime(async () => {
      if (lifecycle.signal.aborted) throw cancelledError()
      const before = store.getState().entries
      const entries = change(before)
      if (isEqual(entries, before)) return { added: [], removed: [] }
      await stored.save(entries.map(toStoredEntry))
      store.setState({ entries })
      return { added: difference(entries, before), removed: difference(before, entries) }
    })

  return {
    store,
    update,
    find: (id) => store.getState().entries.find((entry) => entry.id === id),
    replace: (changes) =>
      update((entries) =>
        entries.flatMap((entry) => (changes.has(entry.id) ? (changes.get(entry.id) ?? []) : entry)),
      ),
  }
}
