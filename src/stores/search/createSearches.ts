import { without } from 'es-toolkit'
import * as v from 'valibot'
import { createStore, type StoreApi } from 'zustand/vanilla'

import { hasKind } from '@/lib/api/nasError'
import type { CoreDeps } from '@/stores/coreDeps'
import { createServerCache } from '@/stores/servers/serverCacheStore'
import type { ServerPath } from '@/types/files'

import { openSearch, type Search } from './openSearch'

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
  within: (folder: ServerPath) => Searcher
}

/** Starts a search, passes its id to `follow`, and cleans it on the NAS however that ends. */
export type RunSearch = (
  folder: ServerPath,
  text: string,
  follow: (id: string) => Promise<void>,
) => Promise<void>

export function createSearches(deps: CoreDeps): Searches {
  const runSearch = createSearchRunner(deps)

  function within(folder: ServerPath): Searcher {
    const store = createStore<{ search: Search | null }>()(() => ({ search: null }))
    const close = () => store.getState().search?.close()

    function start(text: string): Search {
      close()
      const search = openSearch(deps, runSearch, folder, text)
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

/** The NAS keeps a search until it is cleaned, so each id is stored until that has worked. */
function createSearchRunner(deps: CoreDeps): RunSearch {
  const { lifecycle, servers, connections } = deps
  const uncleaned = createServerCache(deps, 'uncleanedSearches', v.array(v.string()))
  const idsInUse = new Set<string>()

  const idsOf = (serverId: string) => uncleaned.valueFor(serverId).read() ?? []
  const isLive = (serverId: string) => !lifecycle.signal.aborted && !!servers.find(serverId)

  function storeIds(serverId: string, ids: string[]): void {
    if (isLive(serverId)) uncleaned.valueFor(serverId).write(ids)
  }

  async function clean(serverId: string, id: string): Promise<void> {
    const forget = () => storeIds(serverId, without(idsOf(serverId), id))
    idsInUse.add(id)
    try {
      await connections.clientFor(serverId).cleanSearch(id)
      forget()
    } catch (error) {
      // A refusal by DSM is final. After any other failure the id is kept, to be cleaned later.
      if (hasKind(error, 'refused', 'notFound', 'noPermission', 'unavailable')) forget()
    }
    idsInUse.delete(id)
  }

  function cleanAbandoned(serverId: string): void {
    if (!isLive(serverId)) return
    const abandoned = idsOf(serverId).filter((id) => !idsInUse.has(id))
    abandoned.forEach((id) => void clean(serverId, id))
  }

  lifecycle.whenReady(() => Object.keys(uncleaned.store.getState()).forEach(cleanAbandoned))
  connections.onRetry(cleanAbandoned)

  return async ({ serverId, path }, text, follow) => {
    const id = await connections.clientFor(serverId).startSearch(path, text)
    idsInUse.add(id)
    storeIds(serverId, [...idsOf(serverId), id])
    try {
      await follow(id)
    } finally {
      idsInUse.delete(id)
      cleanAbandoned(serverId)
    }
  }
}
