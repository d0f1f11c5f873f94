import { createStore, type StoreApi } from 'zustand/vanilla'

import { fileKindOf } from '@/lib/files/fileKinds'
import type { FileEntry } from '@/types/files'
import type { KindFilter } from '@/types/finding'

export interface Results {
  phase: 'searching' | 'stopped' | 'finished' | 'failed'
  error: unknown
  /** What has been read so far, of every kind. */
  hits: FileEntry[]
  /** The NAS holds hits that have not been read. */
  hasUnread: boolean
  kind: KindFilter
  /** Hits are read until this many of the chosen kind are here. */
  wantedCount: number
  isVisible: boolean
}

export const FIRST_PAGE_SIZE = 100
export const PAGE_SIZE = 500

export function createResultsStore(): StoreApi<Results> {
  return createStore<Results>()(() => ({
    phase: 'searching',
    error: null,
    hits: [],
    hasUnread: false,
    kind: 'all',
    wantedCount: FIRST_PAGE_SIZE,
    isVisible: true,
  }))
}

export function hitsOfKind({ hits, kind }: Pick<Results, 'hits' | 'kind'>): FileEntry[] {
  return kind === 'all' ? hits : hits.filter((hit) => fileKindOf(hit) === kind)
}
