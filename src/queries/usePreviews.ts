import { type QueryState, useQuery, type UseQueryResult } from '@tanstack/react-query'

import { useCore } from '@/context/useCore'
import type { TextFile } from '@/stores/preview/previews'
import type { FileEntry, ServerPath } from '@/types/files'
import type { FileSource, LocalCopy } from '@/types/fileSource'
import type { Draft, TextEncoding } from '@/types/text'

// A file is asked for again only if it failed. Closing its view stops the fetch and forgets the
// result, since the cache on disk may then drop the file.
const ONCE_WHILE_SHOWN = {
  staleTime: ({ state }: { state: QueryState }) => (state.data === undefined ? 0 : 'static'),
  gcTime: 0,
}

export function useTextFile(
  source: FileSource,
  entry: FileEntry,
  encoding: TextEncoding,
): UseQueryResult<TextFile> {
  const { previews } = useCore()
  return useQuery({
    ...ONCE_WHILE_SHOWN,
    queryKey: [source.id, 'text', entry.path, encoding],
    queryFn: ({ signal }) => previews.readText(source, entry, encoding, signal),
  })
}

/** Its data is a local URI. A photo that is swiped out of reach stops loading. */
export function usePhoto(
  source: FileSource,
  entry: FileEntry,
  isWanted = true,
): UseQueryResult<string> {
  const { previews } = useCore()
  return useQuery({
    ...ONCE_WHILE_SHOWN,
    queryKey: [source.id, 'photo', entry.path, entry.mtime],
    queryFn: ({ signal }) => previews.loadPhoto(source, entry, signal),
    enabled: isWanted,
  })
}

export function usePhotoThumbnail(
  source: FileSource,
  entry: FileEntry,
): UseQueryResult<string | null> {
  return useQuery({
    ...ONCE_WHILE_SHOWN,
    queryKey: [source.id, 'photoThumbnail', entry.path, entry.mtime],
    queryFn: ({ signal }) => source.fetchThumbnail(entry, signal),
  })
}

/** The newest version of a file, for the system's viewer or another app. */
export function useLocalCopy(source: FileSource, entry: FileEntry): UseQueryResult<LocalCopy> {
  return useQuery({
    ...ONCE_WHILE_SHOWN,
    queryKey: [source.id, 'localCopy', entry.path],
    queryFn: async ({ signal }) => source.fetch(await source.refresh(entry), signal),
  })
}

export function useStoredDraft(file: ServerPath): UseQueryResult<Draft | null> {
  const { drafts } = useCore()
  return useQuery({
    ...ONCE_WHILE_SHOWN,
    queryKey: [file.serverId, 'draft', file.path],
    queryFn: () => drafts.read(file),
  })
}
