import * as v from 'valibot'

import type { Dsm } from '@/lib/api/dsm/core/dsm'
import { rowsOf } from '@/lib/api/dsm/core/rows'
import { freeName } from '@/lib/files/freeName'
import { assertItems } from '@/lib/files/guards'
import { nameOf } from '@/lib/files/paths'
import type { Favourite, FavouriteList } from '@/types/favourites'

const api = 'SYNO.FileStation.Favorite'

const favouriteSchema = v.object({
  path: v.string(),
  name: v.string(),
  status: v.fallback(v.string(), 'valid'),
})

export async function listFavourites(dsm: Dsm): Promise<FavouriteList> {
  const { favorites } = await dsm.read({
    api,
    method: 'list',
    schema: v.object({ favorites: rowsOf(favouriteSchema) }),
  })
  const favourites = favorites.rows.map(({ path, name, status }) => ({
    path,
    name,
    isBroken: status === 'broken',
  }))
  return { favourites, unreadableCount: favorites.unreadableCount }
}

/** DSM refuses both a path and a name that it already lists. */
export async function addFavourite(
  dsm: Dsm,
  path: string,
  wantedName = nameOf(path),
): Promise<Favourite> {
  assertItems([path])
  const { favourites } = await listFavourites(dsm)
  const existing = favourites.find((favourite) => favourite.path === path)
  if (existing) return existing

  const takenNames = new Set(favourites.map(({ name }) => name.toLowerCase()))
  const isTaken = (candidate: string) => takenNames.has(candidate.toLowerCase())
  const name = freeName(wantedName, isTaken, { isDir: true })
  await dsm.write({ api, method: 'add', params: { path, name }, schema: v.unknown() })
  return { path, name, isBroken: false }
}

export async function removeFavourite(dsm: Dsm, path: string): Promise<void> {
  assertItems([path])
  await dsm.write({ api, method: 'delete', params: { path }, schema: v.unknown() })
}
