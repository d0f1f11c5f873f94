export interface Favourite {
  path: string
  name: string
  /** Its folder was moved, renamed or deleted. */
  isBroken: boolean
}

export interface FavouriteList {
  favourites: Favourite[]
  unreadableCount: number
}

export interface FavouriteCalls {
  listFavourites: () => Promise<FavouriteList>
  /** Named after the folder, with a number if another favourite has that name. */
  addFavourite: (path: string) => Promise<Favourite>
  removeFavourite: (path: string) => Promise<void>
}
