import { useQueries } from '@tanstack/react-query'

import { useCore } from '@/context/useCore'
import type { Server } from '@/types/server'

interface Options {
  isVisible: boolean
  maxAgeMs: number
  mayAsk: (server: Server) => boolean
}

// How often the ages are compared. A tick with nothing due sends no request.
const TICK_MS = 15_000

/**
 * Keeps those servers' last known status fresh while a view is in sight. It returns the time of the
 * last tick, so the view renders at each one and a text such as "5 minutes ago" stays true.
 */
export function useStatusChecks(
  servers: Server[],
  { isVisible, maxAgeMs, mayAsk }: Options,
): number {
  const { services, statuses } = useCore()
  return useQueries({
    queries: servers.map((server) => ({
      queryKey: [server.id, 'statusCheck', maxAgeMs],
      queryFn() {
        if (mayAsk(server)) void statuses.check(server.id, maxAgeMs)
        return services.clock.now()
      },
      enabled: isVisible,
      refetchInterval: TICK_MS,
    })),
    combine: (ticks) => Math.max(0, ...ticks.map(({ data }) => data ?? 0)),
  })
}

/** On a strange network, a plain-HTTP server's address may be a stranger's. */
export function isSafeToAskAnywhere({ connType, https }: Server): boolean {
  return connType === 'relay' || https
}
