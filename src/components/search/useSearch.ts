import { useIsFocused } from '@react-navigation/native'
import { useEffect, useState } from 'react'
import { useStore } from 'zustand'

import { useCore } from '@/context/useCore'
import type { Search } from '@/stores/search/openSearch'
import type { ServerPath } from '@/types/files'

interface LatestSearch {
  /** Null until the first one starts. */
  search: Search | null
  start: (text: string) => void
}

/** A screen's search, which pauses while the screen is covered and ends when it is left. */
export function useSearch(folder: ServerPath): LatestSearch {
  const { searches, connections } = useCore()
  const [searcher] = useState(() => searches.within(folder))
  const search = useStore(searcher.store, (state) => state.search)
  const isFocused = useIsFocused()

  useEffect(() => searcher.close, [searcher])
  useEffect(() => connections.onRetry(searcher.retryOn), [connections, searcher])
  useEffect(() => search?.setVisible(isFocused), [search, isFocused])

  return { search, start: searcher.start }
}
