import pLimit from 'p-limit'
import * as v from 'valibot'

import { cancelledError } from '@/lib/api/nasError'
import { createStoredLog } from '@/lib/storage/storedLog'
import {
  fromStored,
  type StoredTransfer,
  storedTransferSchema,
  toStored,
} from '@/lib/transfers/storedTransfer'
import type { CoreDeps } from '@/stores/coreDeps'
import type { Transfer } from '@/types/transfers'

import { createStoredPages, type RowsDocument } from './storedPages'

const REREAD_DELAY_MS = 1000
const MAX_LOGGED_ROWS = 100

/**
 * The list in storage. A change to a row goes into a short log, so it costs the same however many
 * rows there are. The pages are written when that log is full, and when rows are added or removed.
 */
export interface StoredTransfers {
  load: () => Promise<Transfer[]>
  /** Some rows could not be read at this launch, and are still in storage for the next. */
  hasUnreadRows: () => boolean
  add: (transfers: Transfer[]) => Promise<void>
  update: (transfers: Transfer[]) => Promise<void>
  remove: (transfers: Transfer[]) => Promise<void>
}

export function createStoredTransfers(deps: CoreDeps): StoredTransfers {
  const { services, storageRegistry, lifecycle, toasts } = deps
  const pages = createStoredPages(storageRegistry)
  const log = createStoredLog(services.storage, 'transfers.changes', {
    version: 1,
    schema: v.array(storedTransferSchema),
  })
  const oneAtATime = pLimit(1)
  const unlogged: StoredTransfer[] = []
  let loggedCount = 0
  let arePagesDue = false

  async function read(document: RowsDocument): Promise<void> {
    await document.load()
    if (document.condition() !== 'unreadable') return
    await services.clock.wait(REREAD_DELAY_MS, lifecycle.signal)
    try {
      await document.setAside(services.clock.now())
      if (document.condition() === 'loaded') return
      toasts.showFailure('Some saved transfers could not be read, and have left the list.')
    } catch {
      toasts.showFailure('Some saved transfers could not be read. Restart Farbay to try again.')
    }
  }

  async function readChanges(): Promise<StoredTransfer[]> {
    try {
      return (await log.read()).flat()
    } catch {
      // Nothing may be added to a log that was not read, so the next write starts a new one.
      arePagesDue = true
      toasts.showFailure('The progress of some transfers could not be read, so they may run again.')
      return []
    }
  }

  async function write(): Promise<void> {
    if (lifecycle.signal.aborted) throw cancelledError()
    const rows = unlogged.splice(0)
    const needsPages = arePagesDue || loggedCount + rows.length > MAX_LOGGED_ROWS
    loggedCount = needsPages ? 0 : loggedCount + rows.length
    arePagesDue = false
    try {
      if (needsPages) await pages.write().then(log.clear)
      else if (rows.length > 0) await log.add(rows)
    } catch (error) {
      // The pages hold every change, so writing them next time makes up for this failure.
      arePagesDue = true
      throw error
    }
  }

  function writePages(): Promise<void> {
    arePagesDue = true
    return oneAtATime(write)
  }

  return {
    async load() {
      const [changes] = await Promise.all([readChanges(), pages.load(read)])
      changes.forEach(pages.update)
      loggedCount = changes.length
      return pages.rows().map(fromStored)
    },

    hasUnreadRows: pages.hasUnread,

    add(transfers) {
      transfers.map(toStored).forEach(pages.add)
      return writePages()
    },

    update(transfers) {
      for (const row of transfers.map(toStored)) {
        if (pages.update(row)) unlogged.push(row)
      }
      return oneAtATime(write)
    },

    remove(transfers) {
      transfers.forEach(({ id }) => pages.remove(id))
      return writePages()
    },
  }
}
