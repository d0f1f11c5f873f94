import { useQuery, type UseQueryResult } from '@tanstack/react-query'
import { useEffect } from 'react'

import { useCore } from '@/context/useCore'
import { isWithin } from '@/lib/files/paths'
import { waitForNextPoll } from '@/lib/waiting'
import type { ServerPath } from '@/types/files'
import type { FolderSize } from '@/types/nasJobs'

/** Counts at once, and again when the app changes what the bin holds. */
export function useRecycleBinSize({ serverId, path }: ServerPath): UseQueryResult<FolderSize> {
  const { connections, services, folderChanges } = useCore()
  const size = useQuery({
    queryKey: [serverId, 'recycleBinSize', path],
    queryFn: ({ signal }) =>
      connections.clientFor(serverId).measureFolder(path, () => waitForNextPoll(services, signal)),
    gcTime: 0,
  })

  const { refetch } = size
  useEffect(
    () =>
      folderChanges.subscribe((changed) => {
        if (changed.serverId === serverId && isWithin(changed.path, path)) void refetch()
      }),
    [folderChanges, serverId, path, refetch],
  )

  return size
}
