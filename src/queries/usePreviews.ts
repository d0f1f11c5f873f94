import { type QueryState, useQuery, type UseQueryResult } from '@tanstack/react-query'

import { useCore } from '@/context/useCore'
import { splitIntoBlocks } from '@/lib/preview/textBlocks'
import type { FileEntry } from '@/types/files'

// A preview is fetched again only if it failed, and leaves the cache when its view closes.
const ONCE_WHILE_SHOWN = {
  staleTime: ({ state }: { state: QueryState }) => (state.data === undefined ? 0 : 'static'),
  gcTime: 0,
}

export function useTextBlocks(serverId: string, entry: FileEntry): UseQueryResult<string[]> {
  const { previews } = useCore()
  return useQuery({
    ...ONCE_WHILE_SHOWN,
    queryKey: [serverId, 'text', entry.path],
    queryFn: async ({ signal }) =>
      splitIntoBlocks(await previews.readText(serverId, entry, signal)),
  })
}

/** Its data is a local URI. A photo that is swiped out of reach stops loading. */
export function usePhoto(
  serverId: string,
  entry: FileEntry,
  isWanted = true,
): UseQueryResult<string> {
  const { previews } = useCore()
  return useQuery({
    ...ONCE_WHILE_SHOWN,
    queryKey: [serverId, 'photo', entry.path, entry.mtime],
    queryFn: ({ signal }) => previews.loadPhoto(serverId, entry, signal),
    enabled: isWanted,
  })
}
