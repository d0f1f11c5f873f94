import type { FileEntry, FileKind } from './files'

export type KindFilter = FileKind | 'all'

export interface SearchPage {
  entries: FileEntry[]
  unreadableCount: number
  /** How many hits the NAS has so far. */
  total: number
  isFinished: boolean
}

export interface SearchRange {
  offset: number
  limit: number
  signal?: AbortSignal
}

export interface SearchCalls {
  /** Resolves to an id, which must reach `cleanSearch`. The hits can include near misses. */
  startSearch: (folder: string, text: string) => Promise<string>
  readSearch: (id: string, range: SearchRange) => Promise<SearchPage>
  /** The hits so far stay readable. */
  stopSearch: (id: string) => Promise<void>
  /** Stops the search and has the NAS drop its hits. */
  cleanSearch: (id: string) => Promise<void>
}
