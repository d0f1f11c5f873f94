import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query'

import { useCore } from '@/context/useCore'
import { parentOf } from '@/lib/files/paths'
import { loadSubtitles } from '@/lib/player/loadSubtitles'
import type { FileEntry } from '@/types/files'
import type { FileSource } from '@/types/fileSource'
import type { LoadedSubtitles } from '@/types/subtitles'
import type { TextEncoding } from '@/types/text'

const NO_ENTRIES: FileEntry[] = []

/** The files beside a video. Without them it still plays, so a failure gives an empty list. */
export function useNeighbours(source: FileSource, video: FileEntry): FileEntry[] {
  const folder = parentOf(video.path)
  const { data } = useQuery({
    queryKey: [source.id, 'videoNeighbours', folder],
    queryFn: ({ signal }) => source.list(folder, signal),
  })
  return data ?? NO_ENTRIES
}

export function useLoadedSubtitles(
  source: FileSource,
  entry: FileEntry | undefined,
  encoding: TextEncoding,
): UseQueryResult<LoadedSubtitles> {
  const { services } = useCore()
  return useQuery({
    queryKey: [source.id, 'subtitles', entry, encoding],
    queryFn: entry
      ? ({ signal }) => loadSubtitles(services, { source, entry, encoding, signal })
      : skipToken,
    staleTime: Infinity,
    gcTime: 0,
  })
}
