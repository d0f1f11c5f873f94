import type { FileEntry, FileKind, ServerPath, SortOrder } from './files'

export type KindFilter = FileKind | 'all'

/** What the user has chosen besides a name. */
export interface SearchFilters {
  kind: KindFilter
  size: Pick<SearchCriteria, 'minBytes' | 'maxBytes'>
  age: { minDays?: number; maxDays?: number }
  order: SortOrder | null
  isOnAllServers: boolean
}

/** What the NAS matches besides a name. A hit meets all that are given. */
export interface SearchCriteria {
  kind?: FileKind
  minBytes?: number
  maxBytes?: number
  modifiedFrom?: number
  modifiedBefore?: number
}

export interface SearchRequest {
  folder: ServerPath
  text: string
  criteria: SearchCriteria
}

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
  startSearch: (folder: string, text: string, criteria?: SearchCriteria) => Promise<string>
  readSearch: (id: string, range: SearchRange) => Promise<SearchPage>
  /** The hits so far stay readable. */
  stopSearch: (id: string) => Promise<void>
  /** Stops the search and has the NAS drop its hits. */
  cleanSearch: (id: string) => Promise<void>
}
