import pLimit from 'p-limit'
import * as v from 'valibot'

import { cancelledError } from '@/lib/api/nasError'
import { createStoredLog } from '@/lib/storage/storedLog'
import {
  fromStored,
  LIST_LABEL,
  type StoredTransfer,
  storedTransferSchema,
  toStored,
} from '@/lib/transfers/storedTransfer'
import type { CoreDeps } from '@/stores/coreDeps'
import type { Transfer } from '@/types/transfers'

import { createStoredPages, type RowsDocument } from './storedPages'

const REREAD_DELAY_MS = 1000
const MAX_LOGGED_ROWS = 100
const FIRST_LOG_KEY = 'transfers.changes'
const LOG_FORMAT = { version: 1, schema: v.array(storedTransferSchema) }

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
  /** Stores the changes that could not be stored when they were made. */
  flush: () => Promise<void>
}

export function createStoredTransfers(deps: CoreDeps): StoredTransfers {
  const { services, storageRegistry, lifecycle, toasts } = deps
  const pages = createStoredPages(storageRegistry)
  const logAt = (key: string) => createStoredLog(services.storage, key, LOG_FORMAT)
  const oneAtATime = pLimit(1)
  const unlogged: StoredTransfer[] = []
  let log = logAt(FIRST_LOG_KEY)
  let isLogDamaged = false
  let loggedCount = 0
  let arePagesDue = false
  const storedLogKey = storageRegistry.register({
    key: 'transfers.logKey',
    label: LIST_LABEL,
    version: 1,
    schema: v.string(),
    keepsCopy: true,
    onLoad: (key) => (log = logAt(key)),
  })

  async function readPage(document: RowsDocument): Promise<void> {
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
      isLogDamaged = true
      toasts.showFailure('The progress of some transfers could not be read, so they may run again.')
      return (await log.readIntact()).flat()
    }
  }

  /** A damaged log is set aside: it stays as it is, and an empty one begins under another key. */
  async function startNewLog(): Promise<void> {
    if (!isLogDamaged) return log.clear()
    const key = `${FIRST_LOG_KEY}-${services.createId()}`
    await storedLogKey.save(key)
    log = logAt(key)
    isLogDamaged = false
  }

  async function write(): Promise<void> {
    if (lifecycle.signal.aborted) throw cancelledError()
    const rows = unlogged.splice(0)
    const needsPages = arePagesDue || isLogDamaged || loggedCount + rows.length > MAX_LOGGED_ROWS
    loggedCount = needsPages ? 0 : loggedCount + rows.length
    arePagesDue = false
    try {
      if (needsPages) await pages.write().then(startNewLog)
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
      const [changes] = await Promise.all([readChanges(), pages.load(readPage)])
      changes.forEach(pages.update)
      loggedCount = changes.length
      return pages.rows().map(fromStored)
    },

    hasUnreadRows: pages.hasUnread,
    flush: () => oneAtATime(write),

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
