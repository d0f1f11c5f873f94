import { useCallback, useMemo, useSyncExternalStore } from 'react'
import { useShallow } from 'zustand/react/shallow'

import { mergeResults, type Results } from '@/stores/search/mergeResults'
import type { Search } from '@/stores/search/openSearch'
import type { SortOrder } from '@/types/files'

interface ShownResults extends Results {
  /** The search whose hits are being selected. A selection never spans servers. */
  selecting: Search | undefined
}

export function useResults(searches: Search[], order: SortOrder | null): ShownResults {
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
  const results = useMemo(() => mergeResults(searches, states, order), [searches, states, order])
  return { ...results, selecting }
}
