import pLimit from 'p-limit'

import { cancelledError } from '@/lib/api/nasError'
import { fromStored, type StoredTransfer, toStored } from '@/lib/transfers/storedTransfer'
import type { CoreDeps } from '@/stores/coreDeps'
import type { Transfer } from '@/types/transfers'

import { createChangeLog, type RowsDocument } from './changeLog'
import { createStoredPages } from './storedPages'

const REREAD_DELAY_MS = 1000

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
  const log = createChangeLog(storageRegistry)
  const oneAtATime = pLimit(1)
  const unlogged: StoredTransfer[] = []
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

  async function write(): Promise<void> {
    if (lifecycle.signal.aborted) throw cancelledError()
    const rows = unlogged.splice(0)
    const needsPages = arePagesDue || !log.hasRoomFor(rows)
    arePagesDue = false
    try {
      if (needsPages) await pages.write().then(log.clear)
      else if (rows.length > 0) await log.append(rows)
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
      const [changes] = await Promise.all([log.load(read), pages.load(read)])
      changes.forEach(pages.update)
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
