import { useEffect, useState } from 'react'

import type { FolderListing } from '@/queries/useFolder'

type MarkState = 'none' | 'looking' | 'found' | 'missing'

/** Loads pages until the marked entry is among them. It looks once, so a later delete loads none. */
export function useMarkedEntry(listing: FolderListing, markedPath: string | undefined): MarkState {
  const { entries, error, hasMore, isFetching, loadMore } = listing
  const [state, setState] = useState<MarkState>(markedPath ? 'looking' : 'none')

  if (state === 'looking' && entries) {
    if (entries.some(({ path }) => path === markedPath)) setState('found')
    else if (!hasMore && !isFetching && !error) setState('missing')
  }

  useEffect(() => {
    if (state === 'looking' && hasMore) loadMore()
  }, [state, hasMore, loadMore])

  return state
}
