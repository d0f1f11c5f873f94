import type { StoreApi } from 'zustand/vanilla'

import { isWithin } from '@/lib/files/paths'
import { createHitReader } from '@/lib/search/hitReader'
import { matcherFor } from '@/lib/search/searchText'
import type { Base } from '@/stores/createBase'
import type { FileEntry, Place } from '@/types/files'
import type { KindFilter } from '@/types/finding'

import { followSearch } from './followSearch'
import {
  createResultsStore,
  FIRST_PAGE_SIZE,
  hitsOfKind,
  PAGE_SIZE,
  type Results,
} from './resultsStore'
import type { RunTask } from './searchTasks'

export interface Search {
  text: string
  store: StoreApi<Results>
  showKind: (kind: KindFilter) => void
  setVisible: (isVisible: boolean) => void
  loadMore: () => void
  /** Every hit of the chosen kind that the NAS has found so far. */
  loadAll: () => Promise<FileEntry[]>
  /** Keeps what has been found. */
  stop: () => void
  close: () => void
}

export function openSearch(base: Base, runTask: RunTask, folder: Place, text: string): Search {
  const { services, launch, toasts, connections, folderChanges } = base
  const store = createResultsStore()
  const closing = new AbortController()
  const signal = AbortSignal.any([launch.signal, closing.signal])
  const isMatch = matcherFor(text)
  const changedFolders = new Set<string>()
  const client = () => connections.clientFor(folder.serverId)

  async function findGone(hits: FileEntry[], folders: string[]): Promise<Set<string>> {
    const isInDoubt = (path: string) => folders.some((changed) => isWithin(path, changed))
    const paths = hits.map(({ path }) => path).filter(isInDoubt)
    const found = await client().lookUp(paths)
    return new Set(paths.filter((_, index) => !found[index]))
  }

  /** The NAS goes on listing a hit that was deleted or moved after it was found. */
  async function sift(found: FileEntry[]): Promise<FileEntry[]> {
    const matches = found.filter(({ name }) => isMatch(name))
    const gone = await findGone(matches, [...changedFolders])
    return matches.filter(({ path }) => !gone.has(path))
  }

  async function dropGoneFrom(changed: string): Promise<void> {
    changedFolders.add(changed)
    const gone = await findGone(store.getState().hits, [changed])
    store.setState(({ hits }) => ({ hits: hits.filter(({ path }) => !gone.has(path)) }))
  }

  const stopWatching = folderChanges.subscribe(({ serverId, path }) => {
    if (serverId === folder.serverId) dropGoneFrom(path).catch(toasts.showError)
  })

  runTask(folder, text, (id) => {
    const reader = createHitReader(client(), id, signal)
    return followSearch({ services, store, reader, sift, signal })
  }).catch((error: unknown) => {
    if (!signal.aborted) store.setState({ phase: 'failed', error })
  })

  return {
    text,
    store,
    showKind: (kind) => store.setState({ kind, wantedCount: FIRST_PAGE_SIZE }),
    setVisible: (isVisible) => store.setState({ isVisible }),
    loadMore: () => store.setState(withNextPageWanted),
    loadAll: () => loadAll(store),
    stop: () => store.setState({ phase: 'stopped' }),
    close() {
      stopWatching()
      closing.abort()
    },
  }
}

function withNextPageWanted(results: Results): Partial<Results> {
  return { wantedCount: Math.max(results.wantedCount, hitsOfKind(results).length + PAGE_SIZE) }
}

function loadAll(store: StoreApi<Results>): Promise<FileEntry[]> {
  return new Promise((resolve, reject) => {
    const unsubscribe = store.subscribe((results) => {
      if (results.hasUnread && results.phase !== 'failed') return
      unsubscribe()
      if (results.hasUnread) reject(results.error)
      else resolve(hitsOfKind(results))
    })
    store.setState({ wantedCount: Infinity })
  })
}
