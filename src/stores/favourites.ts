import { isEqual } from 'es-toolkit'
import * as v from 'valibot'

import type { Favourite, FavouriteList } from '@/types/favourites'
import type { ServerPath } from '@/types/files'

import type { CoreDeps } from './coreDeps'
import { createServerCache, type ServerCache } from './servers/serverCacheStore'

/** DSM's favourites as last read. Kept on the phone, so that they do not push the first rows down. */
export interface Favourites {
  store: ServerCache<Favourite[]>['store']
  refresh: (serverId: string) => Promise<FavouriteList>
  add: (folder: ServerPath) => Promise<Favourite>
  remove: (folder: ServerPath) => Promise<void>
}

const storedSchema = v.array(
  v.object({ path: v.string(), name: v.string(), isBroken: v.boolean() }),
)

export function createFavourites(deps: CoreDeps): Favourites {
  const { lifecycle, servers, connections } = deps
  const { store, valueFor } = createServerCache(deps, 'favourites', storedSchema)
  const knownOn = (serverId: string) => valueFor(serverId).read() ?? []
  const allBut = (folder: ServerPath) =>
    knownOn(folder.serverId).filter(({ path }) => path !== folder.path)

  function remember(serverId: string, favourites: Favourite[]): void {
    if (lifecycle.signal.aborted || !servers.find(serverId)) return
    if (!isEqual(favourites, knownOn(serverId))) valueFor(serverId).write(favourites)
  }

  return {
    store,
    async refresh(serverId) {
      const list = await connections.clientFor(serverId).listFavourites()
      remember(serverId, list.favourites)
      return list
    },
    async add(folder) {
      const favourite = await connections.clientFor(folder.serverId).addFavourite(folder.path)
      remember(folder.serverId, [...allBut(folder), favourite])
      return favourite
    },
    async remove(folder) {
      await connections.clientFor(folder.serverId).removeFavourite(folder.path)
      remember(folder.serverId, allBut(folder))
    },
  }
}
