import { once } from 'es-toolkit'
import * as v from 'valibot'
import { createStore, type StoreApi } from 'zustand/vanilla'

import type { StorageRegistry } from '@/lib/storage/storageRegistry'
import type { Clock } from '@/types/device'

interface LifecycleState {
  phase: 'loading' | 'unreadable' | 'ready'
  /** What could not be read, in the user's words. */
  unreadable: string[]
}

/** Holds back every screen and all background work until stored data has been read. */
export interface Lifecycle {
  store: StoreApi<LifecycleState>
  start: () => Promise<void>
  /** Goes on without what could not be read. Its text is kept. */
  continueWithout: () => Promise<void>
  /** For stored data that is found only through a registered document, and so is read after them. */
  alsoLoad: (load: () => Promise<void>) => void
  /** Calls back once stored data has been read, or at once if it already has been. */
  whenReady: (callback: () => void) => void
  /** Ends all background work for good. */
  stop: () => void
  whenStopped: (callback: () => void) => void
  /** Aborts on `stop`. */
  signal: AbortSignal
}

interface Options {
  storageRegistry: StorageRegistry
  clock: Clock
  /** Runs on the first launch after an install. */
  onFreshInstall: () => Promise<void>
  onError: (error: unknown) => void
}

export function createLifecycle({
  storageRegistry,
  clock,
  onFreshInstall,
  onError,
}: Options): Lifecycle {
  const store = createStore<LifecycleState>()(() => ({ phase: 'loading', unreadable: [] }))
  const lifetime = new AbortController()
  const laterLoads: (() => Promise<void>)[] = []
  const loadTheRest = once(() => Promise.all(laterLoads.map((load) => load().catch(onError))))
  const readyCallbacks: (() => void)[] = []
  const stopCallbacks: (() => void)[] = []
  const installMarker = storageRegistry.register({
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

  async function becomeReady(): Promise<void> {
    await loadTheRest()
    if (lifetime.signal.aborted) return
    store.setState({ phase: 'ready', unreadable: [] })
    readyCallbacks.splice(0).forEach((callback) => callback())
  }

  return {
    store,
    signal: lifetime.signal,

    async start() {
      const unreadable = await storageRegistry.load()
      if (unreadable.length > 0) {
        store.setState({ phase: 'unreadable', unreadable })
        return
      }
      if (installMarker.condition() === 'missing') await noteFreshInstall().catch(onError)
      await becomeReady()
    },

    async continueWithout() {
      await storageRegistry.setAsideUnreadable(clock.now())
      // The marker may have been set aside. Without one, the next start would count as a fresh
      // install.
      await installMarker.save(clock.now()).catch(onError)
      await becomeReady()
    },

    alsoLoad: (load) => void laterLoads.push(load),
    whenReady(callback) {
      if (lifetime.signal.aborted) return
      if (store.getState().phase === 'ready') callback()
      else readyCallbacks.push(callback)
    },
    whenStopped(callback) {
      if (lifetime.signal.aborted) callback()
      else stopCallbacks.push(callback)
    },

    stop() {
      lifetime.abort()
      stopCallbacks.splice(0).forEach((callback) => callback())
    },
  }
}
