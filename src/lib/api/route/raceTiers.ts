import { delay } from 'es-toolkit'

import type { RouteTimings, Tier } from '@/types/route'

import { withDeadline } from './withDeadline'

const TIERS: Tier[] = ['lan', 'wan', 'relay']

interface Race<Found> {
  /** Rejects when no address of that tier works. */
  searchTier: (tier: Tier, signal: AbortSignal) => Promise<Found>
  /** Called for the first tier that works, and again for each better one that follows. */
  onFound: (found: Found) => void
  timings: RouteTimings
  signal: AbortSignal
}

/**
 * Starts the tiers in order without waiting for one to time out, and ends on the tier that trying
 * them one by one would pick.
 */
export async function raceTiers<Found>(race: Race<Found>): Promise<void> {
  const { searchTier, onFound, timings, signal } = race
  const controllers = TIERS.map(() => new AbortController())
  const stopFrom = (rank: number) => controllers.slice(rank).forEach((each) => each.abort())
  signal.addEventListener('abort', () => stopFrom(0))
  if (signal.aborted) return

  async function run(tier: Tier, rank: number): Promise<void> {
    const stopped = controllers[rank].signal
    if (rank > 0) await delay(rank * timings.staggerMs, { signal: stopped })
    const found = await withDeadline(timings.answerMs, stopped, (open) => searchTier(tier, open))
    if (stopped.aborted) return
    stopFrom(rank)
    onFound(found)
  }

  await Promise.allSettled(TIERS.map(run))
}
