import {
  hashKey,
  type InfiniteData,
  type QueryClient,
  type QueryFilters,
  useInfiniteQuery,
} from '@tanstack/react-query'
import { sumBy } from 'es-toolkit'
import { useEffect, useMemo, useRef, useState } from 'react'

import { useCore } from '@/context/useCore'
import { createPageJoiner } from '@/lib/files/joinPages'
import { isWithin } from '@/lib/files/paths'
import type { FileEntry, FolderPage, ServerPath, SortOrder } from '@/types/files'

import { folderQuery } from './folderQuery'

interface Options {
  order?: SortOrder
  foldersOnly?: boolean
  /** A folder that is out of sight keeps its rows and asks for nothing. */
  isVisible?: boolean
}

export interface FolderListing {
  /** The rows loaded so far. Undefined until the first page has come. */
  entries: FileEntry[] | undefined
  unreadableCount: number
  error: Error | null
  hasMore: boolean
  isFetching: boolean
  loadMore: () => void
  refresh: () => Promise<unknown>
}

// A folder that is being filled changes between any two pages, however often it is read.
const MAX_REREADS = 3

/** A folder's listings and those below it, since a change can move or merge whole subfolders. */
export function listingsWithin({ serverId, path }: ServerPath): QueryFilters {
  return {
    queryKey: [serverId, 'folder'],
    predicate: ({ queryKey: [, , listed] }) => isWithin(String(listed), path),
  }
}

/**
 * A folder opens at its top, so one that is closed keeps only its first page. Otherwise all the
 * pages would be read again, one by one, before a change showed. Returns a function that stops it.
 */
export function trimClosedListings(client: QueryClient): () => void {
  return client.getQueryCache().subscribe(({ type, query }) => {
    const isClosed = type === 'observerRemoved' && query.getObserversCount() === 0
    if (!isClosed || query.queryKey[1] !== 'folder') return
    const data = client.getQueryData<InfiniteData<FolderPage>>(query.queryKey)
    if (!data || data.pages.length === 1) return
    const firstPage = { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) }
    // `updatedAt: 0` marks the page as stale, so that it is read again when the folder opens.
    client.setQueryData(query.queryKey, firstPage, { updatedAt: 0 })
  })
}

export function useFolder(folder: ServerPath, options: Options = {}): FolderListing {
  const { order, foldersOnly, isVisible = true } = options
  const query = folderQuery(useCore(), folder, { order, foldersOnly })
  const { data, error, hasNextPage, isFetching, fetchNextPage, refetch } = useInfiniteQuery({
    ...query,
    enabled: isVisible,
  })

  const [joinPages] = useState(createPageJoiner)
  const entries = useMemo(() => data && joinPages(data.pages), [data, joinPages])

  const rereads = useRef(0)
  useEffect(() => {
    const hasShifted = data?.pages.some((page) => page.shifted)
    rereads.current = hasShifted ? rereads.current + 1 : 0
    if (hasShifted && rereads.current <= MAX_REREADS) void refetch()
  }, [data, refetch])

  // The list reports only once that its end is near, so that is remembered until any refresh is
  // over. It is remembered by query and page count, so that it applies to no other listing.
  const end = hashKey([query.queryKey, data?.pages.length])
  const [reachedEnd, setReachedEnd] = useState<string | null>(null)
  const shouldLoadMore = reachedEnd === end && hasNextPage && !isFetching && !error
  useEffect(() => {
    if (shouldLoadMore) void fetchNextPage({ cancelRefetch: false })
  }, [shouldLoadMore, end, fetchNextPage])

  return {
    entries,
    unreadableCount: sumBy(data?.pages ?? [], (page) => page.unreadableCount),
    error,
    hasMore: hasNextPage,
    isFetching,
    loadMore: () => setReachedEnd(end),
    refresh: refetch,
  }
}
