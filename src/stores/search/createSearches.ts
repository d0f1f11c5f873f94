import { without } from 'es-toolkit'
import * as v from 'valibot'

import { hasKind } from '@/lib/api/nasError'
import type { CoreDeps } from '@/stores/coreDeps'
import { createServerCache } from '@/stores/servers/serverCacheStore'
import type { ServerPath } from '@/types/files'
import type { SearchRequest } from '@/types/search'

import { createSearcher, type Searcher } from './createSearcher'

export interface Searches {
  within: (folder: ServerPath) => Searcher
}

/** Starts a search, passes its id to `follow`, and cleans it on the NAS however that ends. */
export type RunSearch = (
  request: SearchRequest,
  follow: (id: string) => Promise<void>,
) => Promise<void>

export function createSearches(deps: CoreDeps): Searches {
  const runSearch = createSearchRunner(deps)
  return { within: (folder) => createSearcher(deps, runSearch, folder) }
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

  return async ({ folder: { serverId, path }, text, criteria }, follow) => {
    const id = await connections.clientFor(serverId).startSearch(path, text, criteria)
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
