import { without } from 'es-toolkit'
import * as v from 'valibot'

import { hasKind } from '@/lib/api/nasError'
import type { Base } from '@/stores/createBase'
import { createServerCache } from '@/stores/serverCacheStore'
import type { Place } from '@/types/files'

/** Starts a search, lends its id to `follow`, and cleans it on the NAS however that ends. */
export type RunTask = (
  folder: Place,
  text: string,
  follow: (id: string) => Promise<void>,
) => Promise<void>

/** The NAS keeps a search until it is cleaned, so each id is stored until that has worked. */
export function createTaskRunner(base: Base): RunTask {
  const { launch, servers, connections } = base
  const uncleaned = createServerCache(base, 'uncleanedSearches', v.array(v.string()))
  const idsInUse = new Set<string>()

  const idsOf = (serverId: string) => uncleaned.memoryOf(serverId).read() ?? []
  const isLive = (serverId: string) => !launch.signal.aborted && !!servers.find(serverId)

  function storeIds(serverId: string, ids: string[]): void {
    if (isLive(serverId)) uncleaned.memoryOf(serverId).write(ids)
  }

  async function clean(serverId: string, id: string): Promise<void> {
    const forget = () => storeIds(serverId, without(idsOf(serverId), id))
    idsInUse.add(id)
    try {
      await connections.clientFor(serverId).cleanSearch(id)
      forget()
    } catch (error) {
      // DSM's own no is final. After any other failure the id stays for the next sweep.
      if (hasKind(error, 'refused', 'notFound', 'noPermission', 'unavailable')) forget()
    }
    idsInUse.delete(id)
  }

  function sweep(serverId: string): void {
    if (!isLive(serverId)) return
    const abandoned = idsOf(serverId).filter((id) => !idsInUse.has(id))
    abandoned.forEach((id) => void clean(serverId, id))
  }

  launch.whenReady(() => Object.keys(uncleaned.store.getState()).forEach(sweep))
  connections.onRetry(sweep)

  return async ({ serverId, path }, text, follow) => {
    const id = await connections.clientFor(serverId).startSearch(path, text)
    idsInUse.add(id)
    storeIds(serverId, [...idsOf(serverId), id])
    try {
      await follow(id)
    } finally {
      idsInUse.delete(id)
      sweep(serverId)
    }
  }
}
