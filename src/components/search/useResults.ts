import { useCallback, useMemo, useSyncExternalStore } from 'react'
import { useShallow } from 'zustand/react/shallow'

import {
  type Hit,
  mergeHits,
  mergeProgress,
  type SearchProgress,
} from '@/stores/search/mergeResults'
import type { Search, SearchState } from '@/stores/search/openSearch'
import type { SearchFilters } from '@/types/search'

interface Results extends SearchProgress {
  hits: Hit[]
  /** The search whose hits are being selected. A selection never spans servers. */
  selecting: Search | undefined
}

export function useResults(searches: Search[], filters: SearchFilters): Results {
  const subscribe = useCallback(
    (onChange: () => void) => {
      const subscriptions = searches.flatMap(({ store, selection }) => [
        store.subscribe(onChange),
        selection.store.subscribe(onChange),
      ])
      return () => subscriptions.forEach((unsubscribe) => unsubscribe())
    },
    [searches],
  )
  const statesOf = useShallow((all: Search[]) => all.map(({ store }) => store.getState()))
  const states = useSyncExternalStore(subscribe, () => statesOf(searches))
  const selecting = useSyncExternalStore(subscribe, () =>
    searches.find(({ selection }) => selection.isActive()),
  )

  // The hits stay the same array until one is added or changed, or the list would keep asking for more.
  const listsOf = useShallow((all: SearchState[]) => all.map(({ hits }) => hits))
  const lists = listsOf(states)
  const hits = useMemo(() => mergeHits(searches, lists, filters), [searches, lists, filters])

  return { ...mergeProgress(searches, states), hits, selecting }
}
