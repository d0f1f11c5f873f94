import type { NasState } from '../state'
import type { Feature, NasOptions } from '../types'
import { createFavourites, type FavouriteControls } from './favourites'
import { addSamples } from './samples'
import { createSearch, type SearchControls } from './search'
import { createSharing, type SharingControls } from './sharing'

interface FindingControls {
  search: SearchControls
  favourites: FavouriteControls
  sharing: SharingControls
}

export function createFinding(nas: NasState, options: NasOptions): Feature<FindingControls> {
  const search = createSearch(nas)
  const favourites = createFavourites(nas)
  const sharing = createSharing(nas)
  if (options.samples) addSamples(nas, favourites.controls, sharing.controls)

  return {
    apis: [...search.apis, ...favourites.apis, ...sharing.apis],
    controls: {
      search: search.controls,
      favourites: favourites.controls,
      sharing: sharing.controls,
    },
    checkAtClose: search.checkAtClose,
  }
}
