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
  /** Without a name, it takes that of its folder. */
  addFavourite: (path: string, name?: string) => Promise<Favourite>
  removeFavourite: (path: string) => Promise<void>
}
