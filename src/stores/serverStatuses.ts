import * as v from 'valibot'
import { createStore, type StoreApi } from 'zustand/vanilla'

import { hasKind, isTransient } from '@/lib/api/nasError'
import { lastKnownSchema } from '@/lib/status/summarySchema'
import type { LastKnownStatus, StatusSummary } from '@/types/status'

import type { CoreDeps } from './coreDeps'
import { createServerCache, type ServerCache } from './servers/serverCacheStore'

/** A check that is under way, or has failed. */
interface OpenCheck {
  error?: unknown
}

/** How each server was doing when it was last looked at. */
export interface ServerStatuses {
  lastKnown: ServerCache<LastKnownStatus>['store']
  openChecks: StoreApi<Record<string, OpenCheck | undefined>>
  /** Does nothing if the server was checked or tried within that time. It never rejects or prompts. */
  check: (serverId: string, maxAgeMs?: number) => Promise<void>
  /** Takes what a server's own page has read, so that no other view contradicts it. */
  remember: (serverId: string, summary: StatusSummary) => void
  /** False again after the app was away, since the network may have changed unnoticed. */
  hasAnsweredOnThisNetwork: (serverId: string) => boolean
}

export function createServerStatuses(deps: CoreDeps): ServerStatuses {
  const { services, lifecycle, servers, connections, diagnostics } = deps
  const lastKnown = createServerCache(deps, 'status', lastKnownSchema)
  const openChecks: ServerStatuses['openChecks'] = createStore(() => ({}))
  const triedAt = new Map<string, number>()
  const running = new Set<string>()
  const answered = new Set<string>()

  function remember(serverId: string, summary: StatusSummary): void {
    if (lifecycle.signal.aborted || !servers.find(serverId)) return
    // Parsing drops every field that is not meant to be stored.
    const status = v.parse(lastKnownSchema, { ...summary, checkedAt: services.clock.now() })
    lastKnown.valueFor(serverId).write(status)
    openChecks.setState({ [serverId]: undefined })
  }

  function isDue(serverId: string, maxAgeMs: number): boolean {
    const now = services.clock.now()
    const isRecent = (time = 0) => time <= now && now - time < maxAgeMs
    return (
      !isRecent(lastKnown.valueFor(serverId).read()?.checkedAt) && !isRecent(triedAt.get(serverId))
    )
  }

  async function check(serverId: string, maxAgeMs = 0): Promise<void> {
    if (running.has(serverId) || !isDue(serverId, maxAgeMs)) return
    running.add(serverId)
    triedAt.set(serverId, services.clock.now())
    openChecks.setState((open) => ({ [serverId]: open[serverId] ?? {} }))
    try {
      const read = () => connections.clientFor(serverId).statusSummary()
      remember(serverId, await connections.withoutPrompts(serverId, read))
    } catch (error) {
      diagnostics.recordUnexpected(error)
      openChecks.setState({ [serverId]: hasKind(error, 'cancelled') ? undefined : { error } })
    } finally {
      running.delete(serverId)
    }
  }

  connections.onRetry((serverId) => {
    triedAt.delete(serverId)
    answered.delete(serverId)
  })
  connections.onAnswer((serverId) => {
    answered.add(serverId)
    const isCured = isTransient(openChecks.getState()[serverId]?.error) && !running.has(serverId)
    if (isCured) openChecks.setState({ [serverId]: undefined })
  })
  lifecycle.whenStopped(services.foreground.onChange(() => answered.clear()))

  return {
    lastKnown: lastKnown.store,
    openChecks,
    check,
    remember,
    hasAnsweredOnThisNetwork: (serverId) => answered.has(serverId),
  }
}
