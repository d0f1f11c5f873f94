import { memoize, range } from 'es-toolkit'
import * as v from 'valibot'

import type { StorageRegistry } from '@/lib/storage/storageRegistry'
import type { StoredDocument } from '@/lib/storage/storedDocument'
import {
  LIST_LABEL,
  type StoredTransfer,
  storedTransferSchema,
} from '@/lib/transfers/storedTransfer'

const MAX_ROWS = 100

export type RowsDocument = StoredDocument<StoredTransfer[]>

/** The rows that have changed since their pages were written. Each entry has a key of its own. */
export interface ChangeLog {
  /** Resolves to the rows, oldest change first. */
  load: (read: (document: RowsDocument) => Promise<void>) => Promise<StoredTransfer[]>
  hasRoomFor: (rows: StoredTransfer[]) => boolean
  append: (rows: StoredTransfer[]) => Promise<void>
  clear: () => Promise<void>
}

export function createChangeLog(storageRegistry: StorageRegistry): ChangeLog {
  const loaded = new Map<number, StoredTransfer[]>()
  let entryCount = 0
  let rowCount = 0
  const storedEntryCount = storageRegistry.register({
    key: 'transfers.changes',
    label: LIST_LABEL,
    version: 1,
    schema: v.number(),
    onLoad: (count) => (entryCount = count),
  })
  const entryAt = memoize((index: number) =>
    storageRegistry.register({
      key: `transfers.changes.${index}`,
      label: LIST_LABEL,
      version: 1,
      schema: v.array(storedTransferSchema),
      onLoad: (rows) => loaded.set(index, rows),
    }),
  )

  return {
    async load(read) {
      await Promise.all(range(entryCount).map((index) => read(entryAt(index))))
      const rows = range(entryCount).flatMap((index) => loaded.get(index) ?? [])
      rowCount = rows.length
      return rows
    },

    hasRoomFor: (rows) => rowCount + rows.length <= MAX_ROWS,

    async append(rows) {
      const entry = entryAt(entryCount)
      if (entry.condition() === 'notLoaded') await entry.load()
      // An entry past the count is no part of the log, so nothing is lost with it.
      if (entry.condition() === 'unreadable') await entry.remove()
      await entry.save(rows)
      await storedEntryCount.save(entryCount + 1)
      entryCount += 1
      rowCount += rows.length
    },

    async clear() {
      if (entryCount === 0) return
      const entries = range(entryCount).map(entryAt)
      await storedEntryCount.save(0)
      entryCount = 0
      rowCount = 0
      // The log is empty from here on, whether or not its entries can be removed.
      await Promise.allSettled(entries.map((entry) => entry.remove()))
    },
  }
}
