import {
  type Query,
  useQueries,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query'
import { useEffect, useEffectEvent } from 'react'

import { useCore } from '@/context/useCore'
import { useConnectionProblem } from '@/context/useServers'
import { hasCode, hasKind, isConnectionError, isTransient } from '@/lib/api/nasError'
import { EVERY_SERVICE } from '@/lib/status/summarySchema'
import type { NasClient } from '@/types/nasClient'
import type {
  ServiceSummary,
  StorageHealth,
  SyncService,
  SyncServiceStatus,
  SystemInfo,
  SystemLoad,
} from '@/types/status'

const POLL_MS = 30_000
const QUICK_POLL_MS = 5000
// DSM now and then fails one load reading with this code, and the next one works.
const READING_MISSED = 1055

/** A failure takes the place of the last answer, which may no longer be true. */
export interface Reading<Data> {
  data: Data | undefined
  error: Error | null
  checkedAt: number
}

interface ServiceReading {
  service: SyncService
  reading: Reading<SyncServiceStatus>
  /** By the last answer, so that a failure does not take its card away. */
  wasInstalled: boolean
}

/** Each reading is a separate query, so that one failure does not hide the others. */
export interface StatusReadings {
  services: ServiceReading[]
  info: Reading<SystemInfo>
  storage: Reading<StorageHealth>
  load: Reading<SystemLoad | null>
  refresh: () => Promise<void>
}

/** Reads a server for its own page, and passes each round on as its last known status. */
export function useStatus(serverId: string, isVisible: boolean): StatusReadings {
  const { connections, statuses } = useCore()
  const queryClient = useQueryClient()
  const problem = useConnectionProblem(serverId)

  const polled = <Data>(name: string, read: (client: NasClient) => Promise<Data>) => ({
    queryKey: [serverId, 'status', name],
    queryFn: () => read(connections.clientFor(serverId)),
    enabled: isVisible,
    // A card that got no answer fills soon after the server is back.
    refetchInterval: ({ state }: Query<Data>) =>
      isConnectionError(state.error) ? QUICK_POLL_MS : POLL_MS,
  })

  const services = useQueries({
    queries: EVERY_SERVICE.map((service) =>
      polled(service, (client) => client.serviceStatus(service)),
    ),
  })
  const info = useQuery(polled('info', (client) => client.systemInfo()))
  const storage = useQuery(polled('storage', (client) => client.storageHealth()))
  const load = useQuery({
    ...polled('load', (client) => client.systemLoad()),
    refetchInterval({ state: { data, error } }) {
      const isRefused = data === null || hasKind(error, 'signInFailed', 'unavailable')
      return isRefused ? false : QUICK_POLL_MS
    },
  })
  const downloads = useQuery(polled('downloads', (client) => client.downloadingCount()))

  const judged = [...services, info, storage]
  const isRoundOver = [...judged, downloads].every(
    (query) => query.isFetchedAfterMount && !query.isFetching,
  )
  const wasAnswered = !judged.some(({ error }) => isTransient(error))
  const roundEndedAt = isRoundOver && wasAnswered && Math.max(...judged.map(checkTimeOf))
  const rememberRound = useEffectEvent(() =>
    statuses.remember(serverId, {
      services: EVERY_SERVICE.map(
        (service, index) => toReading(services[index]).data ?? unread(service),
      ),
      storage: toReading(storage).data ?? null,
      isTooHot: toReading(info).data?.isTooHot ?? null,
      downloadingCount: toReading(downloads).data ?? null,
    }),
  )
  useEffect(() => {
    if (roundEndedAt) rememberRound()
  }, [roundEndedAt])

  return {
    services: EVERY_SERVICE.map((service, index) => ({
      service,
      reading: toReading(services[index], problem),
      wasInstalled: !!services[index].data?.installed,
    })),
    info: toReading(info, problem),
    storage: toReading(storage, problem),
    load: toReading(load, problem),
    refresh: () => queryClient.invalidateQueries({ queryKey: [serverId, 'status'] }),
  }
}

function toReading<Data>(query: UseQueryResult<Data>, problem: Error | null = null): Reading<Data> {
  const error = problem ?? (hasCode(query.error, READING_MISSED) ? null : query.error)
  return { data: error ? undefined : query.data, error, checkedAt: checkTimeOf(query) }
}

function checkTimeOf(query: UseQueryResult): number {
  return Math.max(query.dataUpdatedAt, query.errorUpdatedAt)
}

function unread(service: SyncService): ServiceSummary {
  return { service, state: 'unknown', needsAttention: false, isIncomplete: true, backups: [] }
}
