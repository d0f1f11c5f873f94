import { useQuery, type UseQueryResult } from '@tanstack/react-query'

import { useCore } from '@/context/useCore'
import { NasError } from '@/lib/api/nasError'
import { POLL_INTERVAL_MS } from '@/stores/files/patientReader'
import type { Place } from '@/types/files'
import type { EntryDetails, FolderSize } from '@/types/jobs'

export function useEntryDetails({ serverId, path }: Place): UseQueryResult<EntryDetails> {
  const { connections } = useCore()
  return useQuery({
    queryKey: [serverId, 'details', path],
    queryFn: () => connections.clientFor(serverId).readDetails(path),
    gcTime: 0,
  })
}

/** Counting can keep a NAS busy for minutes, so it starts on `refetch` and ends on unmounting. */
export function useFolderSize({ serverId, path }: Place): UseQueryResult<FolderSize> {
  const { connections, services } = useCore()

  async function pause(signal: AbortSignal): Promise<void> {
    do {
      await services.clock.wait(POLL_INTERVAL_MS, signal)
      if (signal.aborted) throw new NasError('cancelled', 'Counting was cancelled.')
    } while (!services.activity.isActive())
  }

  return useQuery({
    queryKey: [serverId, 'folderSize', path],
    queryFn: ({ signal }) =>
      connections.clientFor(serverId).measureFolder(path, () => pause(signal)),
    enabled: false,
    gcTime: 0,
  })
}
