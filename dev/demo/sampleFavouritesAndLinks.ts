import { posix } from 'node:path'

import { addDays } from 'date-fns/addDays'
import { format } from 'date-fns/format'
import { partition } from 'es-toolkit'

import type { FavouriteControls } from '../nas/apis/favourites'
import type { SharedLinkControls } from '../nas/apis/sharedLinks'
import type { NasState } from '../nas/state'

/** Two favourites and two links, made from whatever the sample documents hold. */
export function addSampleFavouritesAndLinks(
  { files, clock }: NasState,
  favourites: FavouriteControls,
  sharing: SharedLinkControls,
): void {
  const paths = files.names('/docs').map((name) => `/docs/${name}`)
  const [folders, documents] = partition(paths, (path) => files.isFolder(path))
  const expiresOn = format(addDays(clock.now(), 12), 'yyyy-MM-dd')

  folders.slice(-2).forEach((path) => favourites.namesByPath.set(path, posix.basename(path)))
  folders.slice(-1).forEach((path) => sharing.add({ path, password: 'sample', expiresOn }))
  documents.slice(-1).forEach((path) => sharing.add({ path }))
}
