import { sumBy, zip } from 'es-toolkit'

import { sortHits } from '@/lib/search/sortHits'
import type { FileEntry, SortOrder } from '@/types/files'

import { hitsOfKind, type Search, type SearchState } from './openSearch'

/** An entry, and the search that found it, which knows its server. */
export interface Hit {
  entry: FileEntry
  search: Search
}

export interface Results extends Pick<SearchState, 'phase' | 'hasUnread' | 'unreadableCount'> {
  /** Of the chosen kind. */
  hits: Hit[]
  hasAnyKind: boolean
  isLoadingMore: boolean
  failures: { serverId: string; error: unknown }[]
}

// The results have the first of these phases that any server's search is in.
const UNFINISHED_PHASES = ['searching', 'stopped', 'failed'] as const

/** Each search comes with its state, in the same place of the other list. */
export function mergeResults(
  searches: Search[],
  states: SearchState[],
  order: SortOrder | null,
): Results {
  const pairs = zip(searches, states)
  const hits = pairs.flatMap(([search, state]) =>
    hitsOfKind(state).map((entry) => ({ entry, search })),
  )
  const phases = states.map(({ phase }) => phase)
  return {
    hits: sortHits(hits, order),
    phase: UNFINISHED_PHASES.find((phase) => phases.includes(phase)) ?? 'finished',
    hasAnyKind: states.some((state) => state.hits.length > 0),
    hasUnread: states.some(({ hasUnread }) => hasUnread),
    isLoadingMore: states.some(({ hasUnread, phase }) => hasUnread && phase !== 'failed'),
    unreadableCount: sumBy(states, ({ unreadableCount }) => unreadableCount),
    failures: pairs
      .filter(([, { phase }]) => phase === 'failed')
      .map(([{ folder }, { error }]) => ({ serverId: folder.serverId, error })),
  }
}
