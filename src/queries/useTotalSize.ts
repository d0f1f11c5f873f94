import { useQuery } from '@tanstack/react-query'
import { partition, sumBy } from 'es-toolkit'
import pLimit from 'p-limit'

import { useCore } from '@/context/useCore'
import { cancelledError } from '@/lib/api/nasError'
import { createQuickPolls } from '@/lib/waiting'
import type { FileEntry } from '@/types/files'
import type { FolderSizes } from '@/types/trees'

const COUNTS_AT_ONCE = 3

export interface TotalSize {
  /** Null until every folder has been counted. */
  total: { files: number; bytes: number } | null
  folderSizes: FolderSizes
  hasFailed: boolean
}

/** How much these items hold. Counting can keep a NAS busy for minutes, so it ends on unmounting. */
export function useTotalSize(serverId: string, entries: FileEntry[]): TotalSize {
  const { connections, services } = useCore()
  const [folders, files] = partition(entries, ({ isDir }) => isDir)
  const paths = folders.map(({ path }) => path)

  const { data: sizes, isError } = useQuery({
    queryKey: [serverId, 'folderSizes', paths],
    queryFn: ({ signal }) =>
      pLimit(COUNTS_AT_ONCE).map(paths, (path) => {
        if (signal.aborted) throw cancelledError()
        const pause = createQuickPolls(services.clock, signal)
        return connections.clientFor(serverId).measureFolder(path, pause)
      }),
    gcTime: 0,
  })
  if (!sizes) return { total: null, folderSizes: {}, hasFailed: isError }

  return {
    total: {
      files: files.length + sumBy(sizes, (size) => size.files),
      bytes: sumBy(files, ({ size }) => size) + sumBy(sizes, ({ bytes }) => bytes),
    },
    folderSizes: Object.fromEntries(paths.map((path, index) => [path, sizes[index]])),
    hasFailed: false,
  }
}
