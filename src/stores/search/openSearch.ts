import { compact, uniqBy } from 'es-toolkit'
import { createStore, type StoreApi } from 'zustand/vanilla'

import { appError } from '@/lib/errorCodes'
import { fileKindOf } from '@/lib/files/fileKinds'
import { followEntry } from '@/lib/files/pathChanges'
import { isWithin } from '@/lib/files/paths'
import { createHitReader, type HitReader } from '@/lib/search/hitReader'
import { orderOf } from '@/lib/search/searchFilters'
import { matcherFor } from '@/lib/search/searchText'
import { afterDelay, waitForAny } from '@/lib/waiting'
import type { CoreDeps } from '@/stores/coreDeps'
import { createSelection, type Selection } from '@/stores/files/selectionStore'
import type { FileEntry, ServerPath } from '@/types/files'
import type { KindFilter, SearchFilters, SearchRequest } from '@/types/search'
import type { Services } from '@/types/services'

import type { RunSearch } from './createSearches'

/** A search on one server. */
export interface Search {
  folder: ServerPath
  store: StoreApi<SearchState>
  selection: Selection
  /** Reads the hits that the kind and the order call for. */
  show: (filters: SearchFilters) => void
  setVisible: (isVisible: boolean) => void
  loadMore: () => void
  /** Every hit of the chosen kind that the NAS has found so far. */
  loadAll: () => Promise<FileEntry[]>
  /** Keeps what has been found. */
  stop: () => void
  close: () => void
}

export interface SearchState {
  phase: 'searching' | 'stopped' | 'finished' | 'failed'
  error: unknown
  /** What has been read so far, of every kind. */
  hits: FileEntry[]
  /** The NAS holds hits that have not been read. */
  hasUnread: boolean
  unreadableCount: number
  kind: KindFilter
  /** Hits are read until this many of the chosen kind are here. */
  wantedCount: number
  isVisible: boolean
}

const FIRST_PAGE_SIZE = 100
const PAGE_SIZE = 500
const READ_ALL_PAGE_SIZE = 5000
const POLL_INTERVAL_MS = 500

export function openSearch(deps: CoreDeps, runSearch: RunSearch, request: SearchRequest): Search {
  const { services, lifecycle, toasts, connections, identities, folderChanges, pathChanges } = deps
  const { folder, text } = request
  const store = createResultsStore()
  const selection = createSelection()
  const closing = new AbortController()
  const signal = AbortSignal.any([lifecycle.signal, closing.signal])
  const isMatch = matcherFor(text)
  const changedFolders = new Set<string>()
  const removedPaths = new Set<string>()
  const client = () => connections.clientFor(folder.serverId)

  async function findGone(hits: FileEntry[], folders: string[]): Promise<Set<string>> {
    const isInChangedFolder = (path: string) => folders.some((changed) => isWithin(path, changed))
    const paths = hits.map(({ path }) => path).filter(isInChangedFolder)
    const found = await client().lookUp(paths)
    return new Set(paths.filter((_, index) => !found[index]))
  }

  /** The NAS goes on listing a hit that was deleted or moved after it was found. */
  async function filterHits(found: FileEntry[]): Promise<FileEntry[]> {
    const matches = deps.hiddenFolders.leaveOut(found).filter(({ name }) => isMatch(name))
    const gone = await findGone(matches, [...changedFolders])
    return matches.filter(({ path }) => !gone.has(path))
  }

  async function dropGoneFrom(changed: string): Promise<void> {
    changedFolders.add(changed)
    const gone = await findGone(store.getState().hits, [changed])
    store.setState(({ hits }) => ({ hits: hits.filter(({ path }) => !gone.has(path)) }))
  }

  /** Undo can bring back a hit that was deleted, or moved out of the searched folder. */
  async function addReturnedTo(changed: string): Promise<void> {
    const paths = [...removedPaths].filter((path) => isWithin(path, changed))
    const returned = compact(await client().lookUp(paths))
    if (returned.length === 0) return
    store.setState(({ hits }) => ({ hits: uniqBy([...hits, ...returned], ({ path }) => path) }))
  }

  const stopWatching = folderChanges.subscribe(({ serverId, path }) => {
    if (serverId !== folder.serverId) return
    Promise.all([dropGoneFrom(path), addReturnedTo(path)]).catch(toasts.showError)
  })

  const stopFollowing = pathChanges.subscribe((change) => {
    if (change.serverId !== folder.serverId) return
    const inFolder: FileEntry[] = []
    for (const hit of store.getState().hits) {
      const followed = followEntry(change, hit)
      if (followed && isWithin(followed.path, folder.path)) inFolder.push(followed)
      else removedPaths.add(hit.path)
    }
    store.setState({ hits: uniqBy(inFolder, ({ path }) => path) })
    selection.follow(change)
  })

  const stopChecking = identities.onChanged((serverId) => {
    if (serverId !== folder.serverId) return
    closing.abort()
    selection.clear()
    store.setState({ phase: 'failed', error: appError('serverChanged'), hits: [] })
  })

  function show(filters: SearchFilters): void {
    // No action may apply to rows that are now hidden.
    selection.clear()
    // Any hit that is still unread might sort first.
    const wantedCount = orderOf(filters) ? Infinity : FIRST_PAGE_SIZE
    store.setState({ kind: filters.kind, wantedCount })
  }

  runSearch(request, (id) => {
    const reader = createHitReader(client(), id, signal)
    return followSearch({ services, store, reader, filterHits, signal })
  }).catch((error: unknown) => {
    if (!signal.aborted) store.setState({ phase: 'failed', error })
  })

  return {
    folder,
    store,
    selection,
    show,
    setVisible: (isVisible) => store.setState({ isVisible }),
    loadMore: () => store.setState(withNextPageWanted),
    loadAll: () => loadAll(store),
    stop() {
      if (store.getState().phase === 'searching') store.setState({ phase: 'stopped' })
    },
    close() {
      stopWatching()
      stopFollowing()
      stopChecking()
      selection.clear()
      closing.abort()
    },
  }
}

function createResultsStore(): StoreApi<SearchState> {
  return createStore<SearchState>()(() => ({
    phase: 'searching',
    error: null,
    hits: [],
    hasUnread: false,
    unreadableCount: 0,
    kind: 'all',
    wantedCount: FIRST_PAGE_SIZE,
    isVisible: true,
  }))
}

function withNextPageWanted(results: SearchState): Partial<SearchState> {
  return { wantedCount: Math.max(results.wantedCount, hitsOfKind(results).length + PAGE_SIZE) }
}

function loadAll(store: StoreApi<SearchState>): Promise<FileEntry[]> {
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

export function hitsOfKind({ hits, kind }: Pick<SearchState, 'hits' | 'kind'>): FileEntry[] {
  return kind === 'all' ? hits : hits.filter((hit) => fileKindOf(hit) === kind)
}

interface FollowOptions {
  services: Pick<Services, 'clock' | 'foreground'>
  store: StoreApi<SearchState>
  reader: HitReader
  /** Picks the hits to keep from those that the NAS gave. */
  filterHits: (found: FileEntry[]) => Promise<FileEntry[]>
  signal: AbortSignal
}

/** Reads hits into the store as they are found and wanted, until none is left or the signal aborts. */
async function followSearch({
  services,
  store,
  reader,
  filterHits,
  signal,
}: FollowOptions): Promise<void> {
  const isWatched = () => store.getState().isVisible && services.foreground.isActive()
  const wantsHits = () => hitsOfKind(store.getState()).length < store.getState().wantedCount
  const isPageDue = () => isWatched() && reader.hasUnread() && wantsHits()
  const isStopDue = () => reader.isRunning() && store.getState().phase === 'stopped'

  function nextLimit(): number {
    // Only the search's state is needed, but DSM can read a limit of 0 as no limit.
    if (!wantsHits()) return 1
    const { hits, wantedCount } = store.getState()
    if (hits.length === 0 && !reader.hasUnread()) return FIRST_PAGE_SIZE
    return wantedCount === Infinity ? READ_ALL_PAGE_SIZE : PAGE_SIZE
  }

  async function poll(): Promise<void> {
    const fresh = await filterHits(await reader.read(nextLimit()))
    store.setState(({ hits, phase }) => ({
      hits: fresh.length > 0 ? uniqBy([...hits, ...fresh], ({ path }) => path) : hits,
      hasUnread: reader.hasUnread(),
      unreadableCount: reader.unreadableCount(),
      phase: phase === 'searching' && !reader.isRunning() ? 'finished' : phase,
    }))
  }

  // Whatever the user asks for changes the store, and so ends the pause early.
  const pauseEnds = [afterDelay(services.clock, POLL_INTERVAL_MS), store.subscribe]

  while (!signal.aborted) {
    if (isStopDue()) await reader.stop()
    if (isPageDue() || (isWatched() && reader.isRunning())) await poll()
    if (!reader.isRunning() && !reader.hasUnread()) return
    if (!isPageDue() && !isStopDue()) await waitForAny(pauseEnds, signal)
  }
}
