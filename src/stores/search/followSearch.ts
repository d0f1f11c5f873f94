import type { StoreApi } from 'zustand/vanilla'

import type { HitReader } from '@/lib/search/hitReader'
import { waitUnlessWoken } from '@/lib/waiting'
import type { FileEntry } from '@/types/files'
import type { Services } from '@/types/services'

import { FIRST_PAGE_SIZE, hitsOfKind, PAGE_SIZE, type Results } from './resultsStore'

interface Options {
  services: Pick<Services, 'clock' | 'activity'>
  store: StoreApi<Results>
  reader: HitReader
  /** Picks the hits to keep from those that the NAS gave. */
  sift: (found: FileEntry[]) => Promise<FileEntry[]>
  signal: AbortSignal
}

const POLL_INTERVAL_MS = 500

/** Reads hits into the store as they are found and wanted, until none is left or the signal aborts. */
export async function followSearch({
  services,
  store,
  reader,
  sift,
  signal,
}: Options): Promise<void> {
  const isWatched = () => store.getState().isVisible && services.activity.isActive()
  const wantsHits = () => hitsOfKind(store.getState()).length < store.getState().wantedCount
  const isPageDue = () => isWatched() && reader.hasUnread() && wantsHits()
  const isStopDue = () => reader.isRunning() && store.getState().phase === 'stopped'

  function nextLimit(): number {
    // Only the news that the search has ended is wanted, but a limit of 0 can mean all.
    if (!wantsHits()) return 1
    return store.getState().hits.length === 0 && !reader.hasUnread() ? FIRST_PAGE_SIZE : PAGE_SIZE
  }

  async function poll(): Promise<void> {
    const fresh = await sift(await reader.read(nextLimit()))
    store.setState(({ hits, phase }) => ({
      hits: fresh.length > 0 ? [...hits, ...fresh] : hits,
      hasUnread: reader.hasUnread(),
      phase: phase === 'searching' && !reader.isRunning() ? 'finished' : phase,
    }))
  }

  // Whatever the user asks for changes the store, and so ends the rest early.
  const rest = { durationMs: POLL_INTERVAL_MS, signal, wakeOn: store.subscribe }

  while (!signal.aborted) {
    if (isStopDue()) await reader.stop()
    if (isPageDue() || (isWatched() && reader.isRunning())) await poll()
    if (!reader.isRunning() && !reader.hasUnread()) return
    if (!isPageDue() && !isStopDue()) await waitUnlessWoken(services.clock, rest)
  }
}
