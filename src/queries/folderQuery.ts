import {
  type InfiniteData,
  type QueryKey,
  replaceEqualDeep,
  type UseInfiniteQueryOptions,
} from '@tanstack/react-query'

import type { CoreDeps } from '@/stores/coreDeps'
import type { FolderPage, PageCursor, PageOptions, ServerPath } from '@/types/files'

type FolderQuery = UseInfiniteQueryOptions<
  FolderPage,
  Error,
  InfiniteData<FolderPage>,
  QueryKey,
  PageCursor | null
>

// Stepping into a folder and straight back out does not read every loaded page again.
const FRESH_FOR_MS = 15_000
// Finding the unchanged rows of a longer listing takes more time than drawing the list again.
const MAX_COMPARED_PAGES = 10

export function folderQuery(
  { connections, hiddenFolders }: CoreDeps,
  folder: ServerPath,
  { order, foldersOnly }: Pick<PageOptions, 'order' | 'foldersOnly'>,
): FolderQuery {
  return {
    queryKey: [folder.serverId, 'folder', folder.path, { order, foldersOnly }],
    async queryFn({ pageParam: cursor, signal }) {
      const client = connections.clientFor(folder.serverId)
      const page = await client.listPage(folder.path, { order, foldersOnly, cursor, signal })
      return { ...page, entries: hiddenFolders.leaveOut(page.entries) }
    },
    initialPageParam: null,
    getNextPageParam: (page) => page.next,
    staleTime: FRESH_FOR_MS,
    structuralSharing(known, fresh) {
      const { pages } = fresh as InfiniteData<FolderPage>
      return pages.length > MAX_COMPARED_PAGES ? fresh : replaceEqualDeep(known, fresh)
    },
  }
}
