import { isEqual } from 'es-toolkit'
import pLimit from 'p-limit'
import * as v from 'valibot'

import { followPath, type PathChange } from '@/lib/files/pathChanges'
import { nameOf } from '@/lib/files/paths'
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
  const { lifecycle, toasts, servers, connections, pathChanges } = deps
  const { store, valueFor } = createServerCache(deps, 'favourites', storedSchema)
  const knownOn = (serverId: string) => valueFor(serverId).read() ?? []
  const allBut = (folder: ServerPath) =>
    knownOn(folder.serverId).filter(({ path }) => path !== folder.path)

  function remember(serverId: string, favourites: Favourite[]): void {
    if (lifecycle.signal.aborted || !servers.find(serverId)) return
    if (!isEqual(favourites, knownOn(serverId))) valueFor(serverId).write(favourites)
  }

  async function add(folder: ServerPath, name?: string): Promise<Favourite> {
    const favourite = await connections.clientFor(folder.serverId).addFavourite(folder.path, name)
    remember(folder.serverId, [...allBut(folder), favourite])
    return favourite
  }

  async function remove(folder: ServerPath): Promise<void> {
    await connections.clientFor(folder.serverId).removeFavourite(folder.path)
    remember(folder.serverId, allBut(folder))
  }

  /** DSM leaves a favourite at its old path, and only marks it as broken. */
  async function follow(change: PathChange): Promise<void> {
    const { serverId } = change
    for (const { path, name } of knownOn(serverId)) {
      const newPath = followPath(change, path)
      if (newPath === path) continue
      // The old one goes first, so that its name is free for the new one.
      await remove({ serverId, path })
      if (newPath) await add({ serverId, path: newPath }, name === nameOf(path) ? undefined : name)
    }
  }

  // A job may move a folder twice, and the second change needs the result of the first.
  const oneAtATime = pLimit(1)
  pathChanges.subscribe((change) => void oneAtATime(follow, change).catch(toasts.showError))

  return {
    store,
    add,
    remove,
    async refresh(serverId) {
      const list = await connections.clientFor(serverId).listFavourites()
      remember(serverId, list.favourites)
      return list
    },
  }
}
