import { useQuery, type UseQueryResult } from '@tanstack/react-query'

import { useCore } from '@/context/useCore'
import { waitForNextPoll } from '@/lib/waiting'
import type { ServerPath } from '@/types/files'
import type { EntryDetails, FolderSize } from '@/types/nasJobs'

export function useEntryDetails({ serverId, path }: ServerPath): UseQueryResult<EntryDetails> {
  const { connections } = useCore()
  return useQuery({
    queryKey: [serverId, 'details', path],
    queryFn: () => connections.clientFor(serverId).readDetails(path),
    gcTime: 0,
  })
}

/** Counting can keep a NAS busy for minutes, so it starts on `refetch` and ends on unmounting. */
export function useFolderSize({ serverId, path }: ServerPath): UseQueryResult<FolderSize> {
  const { connections, services } = useCore()
  return useQuery({
    queryKey: [serverId, 'folderSize', path],
    queryFn: ({ signal }) =>
      connections.clientFor(serverId).measureFolder(path, () => waitForNextPoll(services, signal)),
    enabled: false,
    gcTime: 0,
  })
}
