import { useIsFocused } from '@react-navigation/native'
import { useEffect, useState } from 'react'
import { useStore } from 'zustand'

import { useCore } from '@/context/useCore'
import type { Searcher } from '@/stores/search/createSearcher'
import type { ServerPath } from '@/types/files'

/** A screen's searches, which pause while the screen is covered and end when it is left. */
export function useSearch(folder: ServerPath): Searcher {
  const core = useCore()
  const [searcher] = useState(() => core.searches.within(folder))
  const searches = useStore(searcher.store, (state) => state.searches)
  const isFocused = useIsFocused()

  useEffect(() => searcher.close, [searcher])
  useEffect(() => core.connections.onRetry(searcher.retryOn), [core, searcher])
  useEffect(() => searches.forEach((search) => search.setVisible(isFocused)), [searches, isFocused])

  return searcher
}
