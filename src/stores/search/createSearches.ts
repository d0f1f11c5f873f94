import { createStore, type StoreApi } from 'zustand/vanilla'

import type { Base } from '@/stores/createBase'
import type { Place } from '@/types/files'

import { openSearch, type Search } from './openSearch'
import { createTaskRunner } from './searchTasks'

/** Searches one folder, for one text at a time. */
interface Searcher {
  store: StoreApi<{ search: Search | null }>
  /** Ends the search before it, and keeps its kind filter. */
  start: (text: string) => Search
  /** Starts a failed search again, if it is on that server. */
  retryOn: (serverId: string) => void
  /** Must be called once the results are no longer shown. */
  close: () => void
}

export interface Searches {
  within: (folder: Place) => Searcher
}

export function createSearches(base: Base): Searches {
  const runTask = createTaskRunner(base)

  function within(folder: Place): Searcher {
    const store = createStore<{ search: Search | null }>()(() => ({ search: null }))
    const close = () => store.getState().search?.close()

    function start(text: string): Search {
      close()
      const search = openSearch(base, runTask, folder, text)
      search.showKind(store.getState().search?.store.getState().kind ?? 'all')
      store.setState({ search })
      return search
    }

    function retryOn(serverId: string): void {
      const { search } = store.getState()
      const hasFailed = search?.store.getState().phase === 'failed'
      if (hasFailed && serverId === folder.serverId) start(search.text)
    }

    return { store, start, retryOn, close }
  }

  return { within }
}
