import { type Query, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query'

import { useCore } from '@/context/useCore'
import { hasKind, isConnectionError } from '@/lib/api/nasError'
import type { NasClient } from '@/types/nasClient'
import type { StorageHealth, SyncServiceStatus, SystemInfo, SystemLoad } from '@/types/status'

const POLL_MS = 5000

/** Each reading is a separate query, so that one failure does not hide the others. */
export interface StatusReadings {
  drive: UseQueryResult<SyncServiceStatus>
  cloudStation: UseQueryResult<SyncServiceStatus>
  cloudSync: UseQueryResult<SyncServiceStatus>
  info: UseQueryResult<SystemInfo>
  storage: UseQueryResult<StorageHealth>
  load: UseQueryResult<SystemLoad | null>
  refresh: () => Promise<void>
}

export function useStatus(serverId: string, isVisible: boolean): StatusReadings {
  const { connections } = useCore()
  const queryClient = useQueryClient()

  const reading = <Data>(name: string, read: (client: NasClient) => Promise<Data>) => ({
    queryKey: [serverId, 'status', name],
    queryFn: () => read(connections.clientFor(serverId)),
    enabled: isVisible,
    // A card that got no answer fills by itself when the server is back.
    refetchInterval: ({ state }: Query<Data>) => isConnectionError(state.error) && POLL_MS,
  })

  return {
    drive: useQuery(reading('drive', (client) => client.serviceStatus('drive'))),
    cloudStation: useQuery(reading('station', (client) => client.serviceStatus('cloudStation'))),
    cloudSync: useQuery(reading('cloudSync', (client) => client.serviceStatus('cloudSync'))),
    info: useQuery(reading('info', (client) => client.systemInfo())),
    storage: useQuery(reading('storage', (client) => client.storageHealth())),
    load: useQuery({
      ...reading('load', (client) => client.systemLoad()),
      refetchInterval({ state: { data, error } }) {
        const isRefused = data === null || hasKind(error, 'signInFailed', 'unavailable')
        return isRefused ? false : POLL_MS
      },
    }),
    refresh: () => queryClient.invalidateQueries({ queryKey: [serverId, 'status'] }),
  }
}
