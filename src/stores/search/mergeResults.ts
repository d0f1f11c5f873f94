import { sumBy, zip } from 'es-toolkit'

import { orderOf } from '@/lib/search/searchFilters'
import { sortHits } from '@/lib/search/sortHits'
import type { FileEntry } from '@/types/files'
import type { SearchFilters } from '@/types/search'

import { hitsOfKind, type Search, type SearchState } from './openSearch'

/** An entry, and the search that found it, which knows its server. */
export interface Hit {
  entry: FileEntry
  search: Search
}

export interface SearchProgress extends Pick<
  SearchState,
  'phase' | 'hasUnread' | 'unreadableCount'
> {
  /** Something was found, even if not of the chosen kind. */
  hasAnyKind: boolean
  isLoadingMore: boolean
  failures: { serverId: string; error: unknown }[]
}

// The results have the first of these phases that any server's search is in.
const UNFINISHED_PHASES = ['searching', 'stopped', 'failed'] as const

/** The hits of the chosen kind, in the chosen order. There is one list for each search. */
export function mergeHits(searches: Search[], lists: FileEntry[][], filters: SearchFilters): Hit[] {
  const all = zip(searches, lists).flatMap(([search, hits]) =>
    hitsOfKind({ hits, kind: filters.kind }).map((entry) => ({ entry, search })),
  )
  return sortHits(all, orderOf(filters))
}

/** There is one state for each search. */
export function mergeProgress(searches: Search[], states: SearchState[]): SearchProgress {
  const phases = states.map(({ phase }) => phase)
  return {
    phase: UNFINISHED_PHASES.find((phase) => phases.includes(phase)) ?? 'finished',
    hasAnyKind: states.some((state) => state.hits.length > 0),
    hasUnread: states.some(({ hasUnread }) => hasUnread),
    isLoadingMore: states.some(({ hasUnread, phase }) => hasUnread && phase !== 'failed'),
    unreadableCount: sumBy(states, ({ unreadableCount }) => unreadableCount),
    failures: zip(searches, states)
      .filter(([, { phase }]) => phase === 'failed')
      .map(([{ folder }, { error }]) => ({ serverId: folder.serverId, error })),
  }
}
