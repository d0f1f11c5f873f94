import { isEqual } from 'es-toolkit'
import * as v from 'valibot'

import type { Place } from '@/types/files'
import type { Favourite } from '@/types/finding'

import type { Base } from './createBase'
import { createServerCache, type ServerCache } from './serverCacheStore'

/** DSM's favourites as last read. Kept on the phone, so that they do not push the first rows down. */
export interface Favourites {
  store: ServerCache<Favourite[]>['store']
  refresh: (serverId: string) => Promise<Favourite[]>
  add: (folder: Place) => Promise<Favourite>
  remove: (folder: Place) => Promise<void>
}

const storedSchema = v.array(
  v.object({ path: v.string(), name: v.string(), isBroken: v.boolean() }),
)

export function createFavourites(base: Base): Favourites {
  const { launch, servers, connections } = base
  const { store, memoryOf } = createServerCache(base, 'favourites', storedSchema)
  const knownOn = (serverId: string) => memoryOf(serverId).read() ?? []
  const allBut = (folder: Place) =>
    knownOn(folder.serverId).filter(({ path }) => path !== folder.path)

  function remember(serverId: string, favourites: Favourite[]): void {
    if (launch.signal.aborted || !servers.find(serverId)) return
    if (!isEqual(favourites, knownOn(serverId))) memoryOf(serverId).write(favourites)
  }

  return {
    store,
    async refresh(serverId) {
      const favourites = await connections.clientFor(serverId).listFavourites()
      remember(serverId, favourites)
      return favourites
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
