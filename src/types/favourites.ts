export interface Favourite {
  path: string
  name: string
  /** Its folder was moved, renamed or deleted. */
  isBroken: boolean
}

export interface FavouriteCalls {
  listFavourites: () => Promise<Favourite[]>
  /** Named after the folder, with a number if another favourite has that name. */
  addFavourite: (path: string) => Promise<Favourite>
  removeFavourite: (path: string) => Promise<void>
}
