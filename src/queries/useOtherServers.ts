import { useQueries, type UseQueryResult } from '@tanstack/react-query'

import { useCore } from '@/context/useCore'
import { useServers } from '@/context/useServers'
import {
  healthAfterError,
  healthOfSummary,
  type ServerHealth,
  worstFirst,
} from '@/lib/status/serverHealth'
import type { Server } from '@/types/server'
import type { StatusSummary } from '@/types/status'

// Hopping between tabs does not ask every server again.
const FRESH_FOR_MS = 30_000

export interface ServerLine extends ServerHealth {
  server: Server
}

interface OtherServers {
  /** Worst first. */
  lines: ServerLine[]
  /** Returns no promise, so that an unreachable server cannot keep the refresh spinner going. */
  refresh: () => void
}

export function useOtherServers(activeId: string, isVisible: boolean): OtherServers {
  const { connections } = useCore()
  const others = useServers().filter(({ id }) => id !== activeId)
  const summaries = useQueries({
    queries: others.map(({ id }) => ({
      queryKey: [id, 'statusSummary'],
      queryFn: () => connections.clientFor(id).statusSummary(),
      staleTime: FRESH_FOR_MS,
      enabled: isVisible,
    })),
  })

  return {
    lines: worstFirst(others.map((server, index) => ({ server, ...healthOf(summaries[index]) }))),
    refresh: () => summaries.forEach((query) => void query.refetch({ cancelRefetch: false })),
  }
}

function healthOf({ data, error }: UseQueryResult<StatusSummary>): ServerHealth {
  if (error) return healthAfterError(error)
  return data ? healthOfSummary(data) : { severity: 'unknown', text: 'Checking…' }
}
