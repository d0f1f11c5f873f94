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
  /** There is nothing to await, so that a dead server holds nothing up. */
  refresh: () => void
}

export function useOtherServers(activeId: string, isVisible: boolean): OtherServers {
  const { connections } = useCore()
  const others = useServers().filter(({ id }) => id !== activeId)
  const summaries = useQueries({
    queries: others.map(({ id }) => ({
      queryKey: [id, 'glance'],
      queryFn: () => connections.clientFor(id).statusSummary(),
      staleTime: FRESH_FOR_MS,
      enabled: isVisible,
    })),
  })

  return {
    lines: worstFirst(others.map((server, index) => ({ server, ...judge(summaries[index]) }))),
    refresh: () =>
      summaries.forEach((statusSummary) => void statusSummary.refetch({ cancelRefetch: false })),
  }
}

function judge({ data, error }: UseQueryResult<StatusSummary>): ServerHealth {
  if (error) return healthAfterError(error)
  return data ? healthOfSummary(data) : { severity: 'unknown', text: 'Checking…' }
}
