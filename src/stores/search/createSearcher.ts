import { isEqual, without } from 'es-toolkit'
import { createStore, type StoreApi } from 'zustand/vanilla'

import { ROOT } from '@/lib/files/paths'
import { hasCriterion, NO_FILTERS, toCriteria } from '@/lib/search/searchFilters'
import type { CoreDeps } from '@/stores/coreDeps'
import type { ServerPath } from '@/types/files'
import type { SearchFilters } from '@/types/search'

import type { RunSearch } from './createSearches'
import { openSearch, type Search } from './openSearch'

interface SearcherState {
  text: string
  filters: SearchFilters
  /** One for each server that is covered, and none until there is something to search by. */
  searches: Search[]
}

/** Searches one folder or all servers, for one thing at a time. */
export interface Searcher {
  store: StoreApi<SearcherState>
  /** Ends the searches before it, and keeps the filters. */
  start: (text: string) => Search[]
  /** Starts anew only if the servers have to be asked something else. */
  filter: (change: Partial<SearchFilters>, text: string) => void
  /** Starts that server's search again, if it has failed. */
  retryOn: (serverId: string) => void
  /** Must be called once the results are no longer shown. */
  close: () => void
}

export function createSearcher(deps: CoreDeps, runSearch: RunSearch, folder: ServerPath): Searcher {
  const { services, servers } = deps
  const store = createStore<SearcherState>()(() => ({
    text: '',
    filters: NO_FILTERS,
    searches: [],
  }))
  const close = () => store.getState().searches.forEach((search) => search.close())

  function foldersFor({ isOnAllServers }: SearchFilters): ServerPath[] {
    if (!isOnAllServers) return [folder]
    return servers.store.getState().servers.map(({ id }) => ({ serverId: id, path: ROOT }))
  }

  function open(searched: ServerPath, text: string, filters: SearchFilters): Search {
    const criteria = toCriteria(text, filters, services.clock.now())
    const search = openSearch(deps, runSearch, { folder: searched, text, criteria })
    search.show(filters)
    return search
  }

  function start(text: string, filters = store.getState().filters): Search[] {
    close()
    const folders = hasCriterion(text, filters) ? foldersFor(filters) : []
    const searches = folders.map((searched) => open(searched, text, filters))
    store.setState({ text, filters, searches })
    return searches
  }

  function filter(change: Partial<SearchFilters>, text: string): void {
    const before = store.getState()
    const filters = { ...before.filters, ...change }
    const now = services.clock.now()
    const asksTheSame =
      text === before.text &&
      filters.isOnAllServers === before.filters.isOnAllServers &&
      isEqual(toCriteria(text, filters, now), toCriteria(text, before.filters, now))
    if (asksTheSame) {
      before.searches.forEach((search) => search.show(filters))
      store.setState({ filters })
    } else {
      start(text, filters)
    }
  }

  function retryOn(serverId: string): void {
    const { text, filters, searches } = store.getState()
    const failed = searches.find((search) => search.folder.serverId === serverId)
    if (failed?.store.getState().phase !== 'failed') return
    failed.close()
    store.setState({ searches: [...without(searches, failed), open(failed.folder, text, filters)] })
  }

  return { store, start, filter, retryOn, close }
}
