import * as v from 'valibot'
import { createStore, type StoreApi } from 'zustand/vanilla'

import type { Shelf } from '@/lib/storage/shelf'
import type { Clock } from '@/types/device'

interface LaunchState {
  phase: 'loading' | 'unreadable' | 'ready'
  /** What could not be read, in the user's words. */
  unreadable: string[]
}

/** Holds back every screen and all background work until stored data has been read. */
export interface Launch {
  store: StoreApi<LaunchState>
  start: () => Promise<void>
  /** Goes on without what could not be read. Its text is kept. */
  continueWithout: () => Promise<void>
  whenReady: (begin: () => void) => void
  /** Ends all background work for good. */
  stop: () => void
  whenStopped: (end: () => void) => void
  /** Aborts on `stop`. */
  signal: AbortSignal
}

interface Options {
  shelf: Shelf
  clock: Clock
  /** Runs on the first launch after an install. */
  onFreshInstall: () => Promise<void>
  onError: (error: unknown) => void
}

export function createLaunch({ shelf, clock, onFreshInstall, onError }: Options): Launch {
  const store = createStore<LaunchState>()(() => ({ phase: 'loading', unreadable: [] }))
  const lifetime = new AbortController()
  const beginnings: (() => void)[] = []
  const endings: (() => void)[] = []
  const installMarker = shelf.add({
    key: 'installedAt',
    label: 'install date',
    version: 1,
    schema: v.number(),
    onLoad: () => undefined,
  })

  async function noteFreshInstall(): Promise<void> {
    await installMarker.save(clock.now())
    await onFreshInstall()
  }

  function becomeReady(): void {
    if (lifetime.signal.aborted) return
    store.setState({ phase: 'ready', unreadable: [] })
    beginnings.splice(0).forEach((begin) => begin())
  }

  return {
    store,
    signal: lifetime.signal,

    async start() {
      const unreadable = await shelf.load()
      if (unreadable.length > 0) {
        store.setState({ phase: 'unreadable', unreadable })
        return
      }
      if (installMarker.condition() === 'missing') await noteFreshInstall().catch(onError)
      becomeReady()
    },

    async continueWithout() {
      await shelf.setAsideUnreadable(clock.now())
      // Otherwise the next launch could take a marker that was set aside for a fresh install.
      await installMarker.save(clock.now()).catch(onError)
      becomeReady()
    },

    whenReady: (begin) => void beginnings.push(begin),
    whenStopped: (end) => void endings.push(end),

    stop() {
      lifetime.abort()
      endings.splice(0).forEach((end) => end())
    },
  }
}
