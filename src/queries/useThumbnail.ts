import { useQuery, useQueryClient } from '@tanstack/react-query'

import { useCore } from '@/context/useCore'
import type { FileEntry } from '@/types/files'

interface Thumbnail {
  /** A local file, or null while there is none. */
  uri: string | null
  /** Call it when the file does not decode. */
  discard: () => void
}

/** A row that scrolls away before its turn asks the NAS for nothing. */
export function useThumbnail(serverId: string, entry: FileEntry): Thumbnail {
  const { thumbnails } = useCore()
  const queryClient = useQueryClient()
  const queryKey = [serverId, 'thumbnail', entry.path, entry.mtime]
  const { data } = useQuery({
    queryKey,
    queryFn: ({ signal }) => thumbnails.load(serverId, entry, signal),
    initialData: () => thumbnails.find(serverId, entry),
    // The folder on disk is the cache. A URI kept here would be dead once that folder is cleared.
    gcTime: 0,
  })

  function discard(): void {
    thumbnails.discard(serverId, entry)
    queryClient.setQueryData(queryKey, null)
  }

  return { uri: data, discard }
}
