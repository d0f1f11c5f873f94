import { noop } from 'es-toolkit'
import { createStore, type StoreApi } from 'zustand/vanilla'

import { createEmitter, type Emitter } from '@/lib/emitter'
import { WordedError } from '@/lib/errors'
import { assertFitsInStorage } from '@/lib/transfers/limits'
import type { Base } from '@/stores/createBase'
import type { Transfer, TransferState } from '@/types/transfers'

import { createStoredPages } from './storedPages'

type Progress = Pick<Transfer, 'bytesDone' | 'bytesTotal' | 'bytesPerSecond'>

/**
 * The rows are kept beside the store, since copying 10,000 of them for each change would be slow.
 * The store tells of every change all the same, so a selector may call `find`.
 */
export interface TransferList {
  /** `counts` is a new object after any change but progress. */
  store: StoreApi<{ counts: Record<TransferState, number> }>
  find: (id: string) => Transfer | undefined
  /** Oldest first. */
  all: () => Transfer[]
  /** Resolves when the stored rows are back, a moment after the launch. */
  restored: Promise<void>
  /** The rows join the list only once they are stored. */
  add: (transfers: Transfer[]) => Promise<void>
  /** Shows at once, and resolves when it is stored. */
  update: (transfers: Transfer[]) => Promise<void>
  /** The same for one row, if it is still there. */
  amend: (id: string, changes: Partial<Transfer>) => Promise<void>
  /** Stores nothing. */
  showProgress: (id: string, progress: Progress) => void
  remove: (transfers: Transfer[]) => Promise<void>
  /** Tells of each change but progress, with the rows that were added or updated. */
  onChange: Emitter<Transfer[]>['subscribe']
}

export function createTransferList(base: Base): TransferList {
  const rows = new Map<string, Transfer>()
  const pages = createStoredPages(base)
  const changes = createEmitter<Transfer[]>()
  const counts = { queued: 0, running: 0, done: 0, failed: 0, cancelled: 0 }
  const store = createStore(() => ({ counts: { ...counts } }))
  const publish = () => store.setState({ counts: { ...counts } })

  function uncount(id: string): void {
    const before = rows.get(id)
    if (before) counts[before.state] -= 1
  }

  function show(transfers: Transfer[]): void {
    for (const transfer of transfers) {
      uncount(transfer.id)
      counts[transfer.state] += 1
      rows.set(transfer.id, transfer)
    }
    publish()
  }

  function update(transfers: Transfer[]): Promise<void> {
    const stored = pages.save(transfers)
    show(transfers)
    changes.emit(transfers)
    return stored
  }

  return {
    store,
    update,
    find: (id) => rows.get(id),
    all: () => [...rows.values()],
    restored: new Promise<void>((resolve) => base.launch.whenReady(resolve))
      .then(pages.load)
      .then(show),
    onChange: changes.subscribe,

    async add(transfers) {
      if (transfers.some(({ serverId }) => !base.servers.find(serverId))) {
        throw new WordedError('That server has been deleted.')
      }
      assertFitsInStorage([...rows.values(), ...transfers])
      try {
        await pages.save(transfers)
      } catch (error) {
        // Taking them out again is likely to fail for the same reason, which is thrown below.
        await pages.remove(transfers).catch(noop)
        throw error
      }
      show(transfers)
      changes.emit(transfers)
    },

    async amend(id, amendments) {
      const transfer = rows.get(id)
      if (transfer) await update([{ ...transfer, ...amendments }])
    },

    showProgress(id, progress) {
      const transfer = rows.get(id)
      if (transfer?.state !== 'running') return
      rows.set(id, { ...transfer, ...progress })
      store.setState({})
    },

    remove(transfers) {
      for (const { id } of transfers) {
        uncount(id)
        rows.delete(id)
      }
      publish()
      changes.emit([])
      return pages.remove(transfers)
    },
  }
}
