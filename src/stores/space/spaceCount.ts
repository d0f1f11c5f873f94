import pLimit from 'p-limit'
import { createStore, type StoreApi } from 'zustand/vanilla'

import { isTransient } from '@/lib/api/nasError'
import { isWithin } from '@/lib/files/paths'
import { listChildren } from '@/lib/space/listChildren'
import { waitForAny, waitForNextPoll } from '@/lib/waiting'
import type { CoreDeps } from '@/stores/coreDeps'
import type { Unsubscribe } from '@/types/device'
import type { FileEntry, ServerPath } from '@/types/files'
import type { EntrySize, SpacePlace, SpaceRow } from '@/types/space'

export interface SpaceState {
  phase: 'counting' | 'stopped' | 'finished' | 'failed'
  error: unknown
  /** Null until the place has been listed. */
  rows: SpaceRow[] | null
  unreadableCount: number
  isVisible: boolean
}

/** Learns the size of each child of one place. */
export interface SpaceCount {
  store: StoreApi<SpaceState>
  /** Starts counting. Returns a function that ends it, on the NAS too. */
  open: () => Unsubscribe
  /** Keeps the sizes that are known. */
  stop: () => void
  resume: () => void
  /** Out of sight, running counts go on and no new one starts. */
  setVisible: (isVisible: boolean) => void
}

// One huge folder must not hold up the rest, and each count makes the NAS's disks seek.
const COUNTS_AT_ONCE = 3

export function createSpaceCount(deps: CoreDeps, place: SpacePlace): SpaceCount {
  const { services, lifecycle, connections, identities, folderChanges, hiddenFolders } = deps
  const store = createStore<SpaceState>()(() => ({
    phase: 'counting',
    error: null,
    rows: null,
    unreadableCount: 0,
    isVisible: true,
  }))
  const client = () => connections.clientFor(place.serverId)
  /** The folders that have been counted, by path. */
  const counted = new Map<string, SpaceRow>()
  let running = new AbortController()
  let hasChanged = false

  function toRow(entry: FileEntry): SpaceRow {
    if (!entry.isDir) return { entry, size: { state: 'counted', bytes: entry.size, files: 1 } }
    const known = counted.get(entry.path)
    return known?.entry.mtime === entry.mtime ? known : { entry, size: { state: 'uncounted' } }
  }

  function showSize(entry: FileEntry, size: EntrySize): void {
    if (size.state === 'counted') counted.set(entry.path, { entry, size })
    store.setState(({ rows }) => ({
      rows: rows?.map((row) => (row.entry === entry ? { entry, size } : row)),
    }))
  }

  async function measure(path: string, signal: AbortSignal): Promise<EntrySize> {
    try {
      const size = await client().measureFolder(path, () => waitForNextPoll(services, signal))
      return { state: 'counted', bytes: size.bytes, files: size.files }
    } catch (error) {
      if (isTransient(error)) throw error
      return { state: 'unreadable', error }
    }
  }

  async function countFolder(entry: FileEntry, signal: AbortSignal): Promise<void> {
    while (!store.getState().isVisible && !signal.aborted) {
      await waitForAny([store.subscribe], signal)
    }
    if (signal.aborted) return
    showSize(entry, { state: 'counting' })
    const size = await measure(entry.path, signal)
    if (!signal.aborted) showSize(entry, size)
  }

  async function listAndCount(signal: AbortSignal): Promise<void> {
    const { entries, unreadableCount } = await listChildren(client(), place, signal)
    if (signal.aborted) return
    const rows = hiddenFolders.leaveOut(entries).map(toRow)
    store.setState({ rows, unreadableCount })
    if (store.getState().phase === 'stopped') return

    const uncounted = rows.filter(({ size }) => size.state === 'uncounted')
    await pLimit(COUNTS_AT_ONCE).map(uncounted, ({ entry }) => countFolder(entry, signal))
    if (!signal.aborted) store.setState({ phase: 'finished' })
  }

  function end(phase: 'stopped' | 'failed', error: unknown = null): void {
    running.abort()
    store.setState(({ rows }) => ({
      phase,
      error,
      rows: rows && rows.map((row) => (row.size.state === 'counting' ? toRow(row.entry) : row)),
    }))
  }

  /** Lists the place again. Unless stopped, it then counts what is not known. */
  function refresh(phase: 'counting' | 'stopped'): void {
    running.abort()
    running = new AbortController()
    hasChanged = false
    store.setState({ phase, error: null })
    const signal = AbortSignal.any([lifecycle.signal, running.signal])
    listAndCount(signal).catch((error: unknown) => !signal.aborted && end('failed', error))
  }

  function forgetSizeAround({ serverId, path: changed }: ServerPath): void {
    if (serverId !== place.serverId || !isWithin(changed, place.path)) return
    hasChanged = true
    for (const path of counted.keys()) if (isWithin(changed, path)) counted.delete(path)
  }

  function startOver(serverId: string): void {
    if (serverId !== place.serverId) return
    counted.clear()
    store.setState({ rows: null })
    refresh('counting')
  }

  function retry(serverId: string): void {
    if (serverId === place.serverId && store.getState().phase === 'failed') refresh('counting')
  }

  return {
    store,
    stop: () => end('stopped'),
    resume: () => refresh('counting'),

    open() {
      const subscriptions = [
        folderChanges.subscribe(forgetSizeAround),
        identities.onChanged(startOver),
        connections.onRetry(retry),
      ]
      refresh('counting')
      return () => {
        subscriptions.forEach((unsubscribe) => unsubscribe())
        running.abort()
      }
    },

    setVisible(isVisible) {
      const isStopped = store.getState().phase === 'stopped'
      if (isVisible && hasChanged) refresh(isStopped ? 'stopped' : 'counting')
      store.setState({ isVisible })
    },
  }
}
