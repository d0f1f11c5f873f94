import { compact, range, uniqBy } from 'es-toolkit'
import pLimit from 'p-limit'
import * as v from 'valibot'
import { createStore, type StoreApi } from 'zustand/vanilla'

import type { StorageRegistry } from '@/lib/storage/storageRegistry'
import type { Lifecycle } from '@/stores/lifecycle'
import type { Identities } from '@/stores/servers/identitiesStore'
import type { Servers } from '@/stores/servers/serversStore'
import type { Toasts } from '@/stores/toastStore'
import type { HistoryEntry, Operation, UndoRecord } from '@/types/history'
import type { Services } from '@/types/services'

import { createHistoryStorage, MAX_ENTRIES } from './historyStorage'

const MAX_MOVES_KEPT = 50_000

interface HistoryState {
  /** Newest first. Until the history is loaded, these are only the entries of this launch. */
  entries: HistoryEntry[]
  isLoaded: boolean
}

/** The last operations. A write that fails is shown, and never fails the operation itself. */
export interface History {
  store: StoreApi<HistoryState>
  /** A launch reads none of the entries, so whatever shows them calls this. */
  load: () => Promise<void>
  add: (operation: Operation, undo?: UndoRecord | null) => Promise<void>
  clear: () => Promise<void>
  /** Null if the operation cannot be undone, or has been. */
  readUndo: (id: string) => Promise<{ entry: HistoryEntry; record: UndoRecord } | null>
  /** `rest` is what could not be put back, and can be tried again. */
  markUndone: (id: string, rest: UndoRecord | null) => Promise<void>
}

interface Parts {
  services: Services
  storageRegistry: StorageRegistry
  lifecycle: Lifecycle
  toasts: Toasts
  servers: Servers
  identities: Identities
}

export function createHistory(parts: Parts): History {
  const { services, storageRegistry, lifecycle, toasts, servers, identities } = parts
  const store = createStore<HistoryState>()(() => ({ entries: [], isLoaded: false }))
  const storage = createHistoryStorage(services.storage)
  const oneAtATime = pLimit(1)
  let totals = { entries: 0, moves: 0, firstWithUndo: 0 }
  const storedTotals = storageRegistry.register({
    key: 'history',
    label: 'history',
    version: 1,
    schema: v.object({ entries: v.number(), moves: v.number(), firstWithUndo: v.number() }),
    onLoad: (loaded) => (totals = loaded),
  })

  const entries = () => store.getState().entries
  const firstNumber = () => Math.max(0, totals.entries - MAX_ENTRIES)

  /** A job that ended just before a crash is added again at the next launch. */
  function show(newestFirst: HistoryEntry[]): void {
    store.setState({
      entries: uniqBy(newestFirst, ({ id }) => id).filter(({ number }) => number >= firstNumber()),
    })
  }

  function change(write: () => Promise<void>): Promise<void> {
    return oneAtATime(async () => {
      if (!lifecycle.signal.aborted) await write()
    }).catch(() =>
      toasts.showFailure("The history could not be saved. Check this device's free space."),
    )
  }

  async function load(): Promise<void> {
    if (store.getState().isLoaded) return
    const stored = await Promise.all(range(firstNumber(), totals.entries).map(storage.read))
    show(compact(stored).reverse())
    store.setState({ isLoaded: true })
  }

  async function find(id: string): Promise<HistoryEntry | undefined> {
    if (!entries().some((entry) => entry.id === id)) await load()
    return entries().find((entry) => entry.id === id)
  }

  async function endUndo(entry: HistoryEntry, undo: 'none' | 'done'): Promise<void> {
    show(entries().map((old) => (old.id === entry.id ? { ...old, undo } : old)))
    await storage.write({ ...entry, undo })
    await storage.writeUndo(entry, null)
  }

  async function dropOldestUndos(): Promise<void> {
    if (totals.moves <= MAX_MOVES_KEPT) return
    let number = Math.max(totals.firstWithUndo, firstNumber())
    for (; number < totals.entries - 1; number += 1) {
      const entry = await storage.read(number)
      if (entry && totals.moves - entry.movesBefore <= MAX_MOVES_KEPT) break
      if (entry?.undo === 'possible') await endUndo(entry, 'none')
    }
    totals = { ...totals, firstWithUndo: number }
  }

  async function add(operation: Operation, record: UndoRecord | null): Promise<void> {
    if (!serverIdsOf(operation).every(servers.find)) return
    const entry: HistoryEntry = {
      ...operation,
      number: totals.entries,
      time: services.clock.now(),
      undo: record ? 'possible' : 'none',
      movesBefore: totals.moves,
    }
    await storage.writeUndo(entry, record)
    await storage.write(entry)
    totals = {
      ...totals,
      entries: entry.number + 1,
      moves: totals.moves + (record?.moves.length ?? 0),
    }
    show([entry, ...entries()])
    await storedTotals.save(totals)
    await dropOldestUndos()
  }

  async function removeWhere(isUnwanted: (entry: HistoryEntry) => boolean): Promise<void> {
    await load()
    const gone = entries().filter(isUnwanted)
    show(entries().filter((entry) => !gone.includes(entry)))
    await Promise.all(gone.map(storage.remove))
  }

  const forget = (serverId: string) =>
    change(() => removeWhere((entry) => serverIdsOf(entry).includes(serverId)))
  servers.onDiscardWork(forget)
  identities.onAccepted(forget)

  return {
    store,
    load: () => oneAtATime(load),
    clear: () => change(() => removeWhere(() => true)),
    add: (operation, undo = null) => change(() => add(operation, undo)),

    readUndo: (id) =>
      oneAtATime(async () => {
        const entry = await find(id)
        const record = entry?.undo === 'possible' && (await storage.readUndo(entry))
        return entry && record ? { entry, record } : null
      }),

    markUndone: (id, rest) =>
      change(async () => {
        const entry = await find(id)
        if (entry) await (rest ? storage.writeUndo(entry, rest) : endUndo(entry, 'done'))
      }),
  }
}

function serverIdsOf({ from, to }: Operation): string[] {
  return compact([from?.serverId, to?.serverId])
}
