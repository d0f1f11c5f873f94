import { noop, omit } from 'es-toolkit'
import { createStore, type StoreApi } from 'zustand/vanilla'

import { createEmitter, type Emitter } from '@/lib/emitter'
import { appError } from '@/lib/errorCodes'
import { assertFitsInStorage } from '@/lib/transfers/limits'
import { serverIdsOf } from '@/lib/transfers/trees/tree'
import type { CoreDeps } from '@/stores/coreDeps'
import type { Transfer, TransferState } from '@/types/transfers'

import { createStoredTransfers, type StoredTransfers } from './storedTransfers'

type Progress = Pick<Transfer, 'bytesDone' | 'bytesTotal' | 'bytesPerSecond'>

interface TransferListState {
  /** A new object after every change to the rows. */
  counts: Record<TransferState, number>
  /** By id, how far each running transfer has come. */
  progress: Record<string, Progress | undefined>
}

/** The rows are kept in a Map beside the store, since copying 10,000 for each change is slow. */
export interface TransferList extends Pick<StoredTransfers, 'hasUnreadRows' | 'flush'> {
  store: StoreApi<TransferListState>
  find: (id: string) => Transfer | undefined
  /** Leaves out the rows that have been removed. */
  findAll: (ids: string[]) => Transfer[]
  /** Some row is queued or running. */
  hasPending: () => boolean
  /** Oldest first. */
  all: () => Transfer[]
  /** Resolves once the app is ready, by when the stored rows are in the list. */
  restored: Promise<void>
  /** The rows join the list only once they are stored. */
  add: (transfers: Transfer[]) => Promise<void>
  /** Shows at once, and resolves when it is stored. */
  update: (transfers: Transfer[]) => Promise<void>
  /** As `update`, for one row. Does nothing if the row has been removed. */
  patch: (id: string, changes: Partial<Transfer>) => Promise<void>
  /** Progress is shown and never stored. */
  showProgress: (id: string, progress: Progress) => void
  remove: (transfers: Transfer[]) => Promise<void>
  /** Tells of each change but progress, with the rows that were added or updated. */
  onChange: Emitter<Transfer[]>['subscribe']
  /** Tells of the rows that have left the list. */
  onRemove: Emitter<Transfer[]>['subscribe']
}

export function createTransferList(deps: CoreDeps): TransferList {
  const rows = new Map<string, Transfer>()
  const storage = createStoredTransfers(deps)
  const changes = createEmitter<Transfer[]>()
  const removals = createEmitter<Transfer[]>()
  const counts = { queued: 0, running: 0, done: 0, failed: 0, cancelled: 0 }
  const store = createStore<TransferListState>()(() => ({ counts: { ...counts }, progress: {} }))

  function find(id: string): Transfer | undefined {
    const transfer = rows.get(id)
    return transfer && withProgress(transfer)
  }

  function withProgress(transfer: Transfer): Transfer {
    const progress = store.getState().progress[transfer.id]
    return progress ? { ...transfer, ...progress } : transfer
  }

  /** A row that has changed carries its own figures, so its entry in `progress` is dropped. */
  function publish(changed: Transfer[]): void {
    const ids = changed.map(({ id }) => id)
    store.setState(({ progress }) => ({ counts: { ...counts }, progress: omit(progress, ids) }))
  }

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
    publish(transfers)
  }

  function update(transfers: Transfer[]): Promise<void> {
    const stored = storage.update(transfers)
    show(transfers)
    changes.emit(transfers)
    return stored
  }

  deps.lifecycle.alsoLoad(async () => show(await storage.load()))
  const restored = new Promise<void>((resolve) => deps.lifecycle.whenReady(resolve))

  return {
    store,
    update,
    find,
    findAll: (ids) => ids.flatMap((id) => find(id) ?? []),
    hasPending: () => counts.queued + counts.running > 0,
    restored,
    all: () => [...rows.values()].map(withProgress),
    hasUnreadRows: storage.hasUnreadRows,
    flush: storage.flush,
    onChange: changes.subscribe,
    onRemove: removals.subscribe,

    async add(transfers) {
      if (transfers.flatMap(serverIdsOf).some((serverId) => !deps.servers.find(serverId))) {
        throw appError('serverDeleted')
      }
      assertFitsInStorage([...rows.values(), ...transfers])
      try {
        await storage.add(transfers)
      } catch (error) {
        // Undoes a partial save. If that fails too, the first error is the one to report.
        await storage.remove(transfers).catch(noop)
        throw error
      }
      show(transfers)
      changes.emit(transfers)
    },

    async patch(id, changes) {
      const transfer = find(id)
      if (transfer) await update([{ ...transfer, ...changes }])
    },

    showProgress(id, progress) {
      if (rows.get(id)?.state !== 'running') return
      store.setState((state) => ({ progress: { ...state.progress, [id]: progress } }))
    },

    remove(transfers) {
      for (const { id } of transfers) {
        uncount(id)
        rows.delete(id)
      }
      publish(transfers)
      changes.emit([])
      return storage.remove(transfers).finally(() => removals.emit(transfers))
    },
  }
}
