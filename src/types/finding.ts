import type { FileEntry, FileKind } from './files'

export type KindFilter = FileKind | 'all'

export interface SearchPage {
  entries: FileEntry[]
  /** How many hits the NAS has so far. */
  total: number
  isFinished: boolean
}

export interface SearchRange {
  offset: number
  limit: number
  signal?: AbortSignal
}

export interface Favourite {
  path: string
  name: string
  /** Its folder was moved, renamed or deleted. */
  isBroken: boolean
}

export interface SharedLink {
  id: string
  url: string
  path: string
  isDir: boolean
  hasPassword: boolean
  /** As the NAS stored it, in the NAS's own time zone: '2030-01-31 23:59:59'. */
  expiry: string | null
  status: 'valid' | 'invalid' | 'expired' | 'broken'
}

export interface LinkOptions {
  password?: string
  /** The last day on which the link works, as YYYY-MM-DD. */
  expiresOn?: string
}

export interface FindingCalls {
  /** Resolves to an id, which must reach `cleanSearch`. The hits can include near misses. */
  startSearch: (folder: string, text: string) => Promise<string>
  readSearch: (id: string, range: SearchRange) => Promise<SearchPage>
  /** The hits so far stay readable. */
  stopSearch: (id: string) => Promise<void>
  /** Stops the search and has the NAS drop its hits. */
  cleanSearch: (id: string) => Promise<void>

  listFavourites: () => Promise<Favourite[]>
  /** Named after the folder, with a number if another favourite has that name. */
  addFavourite: (path: string) => Promise<Favourite>
  removeFavourite: (path: string) => Promise<void>

  listSharedLinks: () => Promise<SharedLink[]>
  /** Resolves to the link as the NAS stored it. After `answerLost` a link may exist. */
  createSharedLink: (path: string, options?: LinkOptions) => Promise<SharedLink>
  revokeSharedLink: (id: string) => Promise<void>
}
