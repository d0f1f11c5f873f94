import { useQueries, type UseQueryResult } from '@tanstack/react-query'

import { useCore } from '@/context/useCore'
import { useServers } from '@/context/useServers'
import { judgeFailure, judgeGlance, type Verdict, worstFirst } from '@/lib/status/verdict'
import type { Server } from '@/types/server'
import type { Glance } from '@/types/status'

// Hopping between tabs does not ask every server again.
const FRESH_FOR_MS = 30_000

export interface ServerLine extends Verdict {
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
  const glances = useQueries({
    queries: others.map(({ id }) => ({
      queryKey: [id, 'glance'],
      queryFn: () => connections.clientFor(id).glance(),
      staleTime: FRESH_FOR_MS,
      enabled: isVisible,
    })),
  })

  return {
    lines: worstFirst(others.map((server, index) => ({ server, ...judge(glances[index]) }))),
    refresh: () => glances.forEach((glance) => void glance.refetch({ cancelRefetch: false })),
  }
}

function judge({ data, error }: UseQueryResult<Glance>): Verdict {
  if (error) return judgeFailure(error)
  return data ? judgeGlance(data) : { severity: 'unknown', text: 'Checking…' }
}
