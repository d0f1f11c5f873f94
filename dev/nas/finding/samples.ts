import { posix } from 'node:path'

import { addDays } from 'date-fns/addDays'
import { format } from 'date-fns/format'
import { partition } from 'es-toolkit'

import type { NasState } from '../state'
import type { FavouriteControls } from './favourites'
import type { SharingControls } from './sharing'

/** Two favourites and two links, made from whatever the sample documents hold. */
export function addSamples(
  { files, clock }: NasState,
  favourites: FavouriteControls,
  sharing: SharingControls,
): void {
  const paths = files.names('/docs').map((name) => `/docs/${name}`)
  const [folders, documents] = partition(paths, (path) => files.isFolder(path))
  const expiresOn = format(addDays(clock.now(), 12), 'yyyy-MM-dd')

  folders.slice(-2).forEach((path) => favourites.namesByPath.set(path, posix.basename(path)))
  folders.slice(-1).forEach((path) => sharing.add({ path, password: 'sample', expiresOn }))
  documents.slice(-1).forEach((path) => sharing.add({ path }))
}
