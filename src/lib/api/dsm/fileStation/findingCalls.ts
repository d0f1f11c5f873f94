import type { Dsm } from '@/lib/api/dsm/core/dsm'
import type { FindingCalls } from '@/types/finding'

import { addFavourite, listFavourites, removeFavourite } from './favourites'
import { cleanSearch, readSearch, startSearch, stopSearch } from './search'
import { createLink, listLinks, revokeLink } from './sharing'

export function findingCalls(dsm: Dsm): FindingCalls {
  return {
    startSearch: (folder, text) => startSearch(dsm, folder, text),
    readSearch: (id, range) => readSearch(dsm, id, range),
    stopSearch: (id) => stopSearch(dsm, id),
    cleanSearch: (id) => cleanSearch(dsm, id),
    listFavourites: () => listFavourites(dsm),
    addFavourite: (path) => addFavourite(dsm, path),
    removeFavourite: (path) => removeFavourite(dsm, path),
    listSharedLinks: () => listLinks(dsm),
    createSharedLink: (path, options) => createLink(dsm, path, options),
    revokeSharedLink: (id) => revokeLink(dsm, id),
  }
}
