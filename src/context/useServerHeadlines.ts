import { useStore } from 'zustand'

import { joinDetails } from '@/lib/format'
import { headlineOf, judgeFailure } from '@/lib/status/judgeServer'
import { isTrouble, worstFirst } from '@/lib/status/severity'
import type { Server } from '@/types/server'
import type { Finding, LastKnownStatus } from '@/types/status'

import { useCore } from './useCore'
import { useLocale } from './useLocale'
import { useServers } from './useServers'

/** How a server is doing, in one line. */
export interface ServerHeadline extends Finding {
  server: Server
  lastKnown: LastKnownStatus | undefined
  /** The last try to reach or check it failed. */
  hasFailed: boolean
}

/** What is known of every server. It asks none of them. */
export function useServerHeadlines(): ServerHeadline[] {
  const { services, connections, statuses } = useCore()
  const locale = useLocale()
  const known = useStore(statuses.lastKnown)
  const openChecks = useStore(statuses.openChecks)
  const problems = useStore(connections.problems)

  return useServers().map((server) => {
    const lastKnown = known[server.id]
    const check = openChecks[server.id]
    const error = problems[server.id] ?? check?.error
    const headline = lastKnown
      ? headlineOf(lastKnown, services.clock.now(), locale)
      : ({ severity: 'unknown', text: check ? 'Checking…' : 'Not checked yet' } as const)
    const line = error ? afterFailure(headline, judgeFailure(error)) : headline
    return { ...line, server, lastKnown, hasFailed: !!error }
  })
}

/** After a failed check, earlier trouble is still shown. An earlier all-clear is not. */
function afterFailure(headline: Finding, failure: Finding): Finding {
  if (!isTrouble(headline)) return failure
  const [{ severity }] = worstFirst([failure, headline])
  return { severity, text: joinDetails(failure.text, headline.text) }
}
