import { delay } from 'es-toolkit'

import { withDeadline } from '@/lib/waiting'
import type { Candidate, Tier } from '@/types/router'

import { planRelaySearch } from './quickConnect/planRelaySearch'
import { answerMsFor, canWaitOnTimers, type RouteContext } from './routeContext'
import type { Attempt, OpenRelay, SearchPlan, SearchReport } from './searchReport'
import { hostAndPort } from './serverOrigin'
import { typedCandidates } from './typedCandidates'
import { cancelledError, hasKind } from '../nasError'

interface Search<Found> {
  /** Rejects if the address does not work. */
  check: (candidate: Candidate, signal: AbortSignal) => Promise<Found>
  onFound: (found: Found) => void
  signal: AbortSignal
}

const TIERS: Tier[] = ['lan', 'wan', 'relay']
/** Ends the pings to a new tunnel where no timer can. */
const MAX_TUNNEL_PINGS = 50

interface Race<Found> {
  /** Rejects when no address of that tier works. */
  searchTier: (tier: Tier, signal: AbortSignal) => Promise<Found>
  /** Called for the first tier that works, and again for each better one that follows. */
  onFound: (found: Found) => void
  signal: AbortSignal
}

/** Tries every address of a server, whether the user typed it or the directory gave it. */
export async function searchServer<Found>(
  context: RouteContext,
  search: Search<Found>,
): Promise<SearchReport> {
  const { access, timings } = context
  const plan: SearchPlan =
    access.connType === 'relay'
      ? await planRelaySearch(context, search.signal)
      : { candidates: typedCandidates(access) }
  const attempts = new Map<string, Attempt>()
  let wasRelayRefused = false

  async function attempt(candidate: Candidate, signal: AbortSignal): Promise<Found> {
    const address = hostAndPort(candidate)
    if (!attempts.has(address)) attempts.set(address, { candidate, error: null })
    try {
      return await search.check(candidate, signal)
    } catch (error) {
      if (!hasKind(error, 'cancelled')) attempts.set(address, { candidate, error })
      throw error
    }
  }

  /** A new tunnel takes a while to answer. The address's deadline ends the repeats. */
  function keepTrying(candidate: Candidate, signal: AbortSignal, pings = 1): Promise<Found> {
    return attempt(candidate, signal).catch(async (error: unknown) => {
      if (signal.aborted || pings === MAX_TUNNEL_PINGS) throw error
      await pause(context, timings.relayWaitMs, signal)
      return keepTrying(candidate, signal, pings + 1)
    })
  }

  /** Each address's time starts when it is first tried. */
  function firstToAnswer(
    candidates: Candidate[],
    tryAddress: Search<Found>['check'],
    signal: AbortSignal,
  ): Promise<Found> {
    return Promise.any(
      candidates.map((candidate) =>
        withDeadline(answerMsFor(context, candidate), signal, (deadline) =>
          tryAddress(candidate, deadline),
        ),
      ),
    )
  }

  async function throughNewRelay(openRelay: OpenRelay, signal: AbortSignal): Promise<Found> {
    await pause(context, timings.relayWaitMs, signal)
    const candidates = await openRelay(signal)
    wasRelayRefused = candidates.length === 0
    return firstToAnswer(candidates, keepTrying, signal)
  }

  function searchTier(tier: Tier, signal: AbortSignal): Promise<Found> {
    const listed = plan.candidates.filter((candidate) => candidate.tier === tier)
    const ways = [firstToAnswer(listed, attempt, signal)]
    if (tier === 'relay' && plan.openRelay) ways.push(throughNewRelay(plan.openRelay, signal))
    return Promise.any(ways)
  }

  const { onFound, signal } = search
  await raceTiers(context, { searchTier, onFound, signal })
  if (signal.aborted) throw cancelledError()
  return { attempts: [...attempts.values()], wasRelayRefused, lookupError: plan.lookupError }
}

/**
 * Starts the tiers in order without waiting for one to time out, and ends on the tier that trying
 * them one by one would pick.
 */
async function raceTiers<Found>(context: RouteContext, race: Race<Found>): Promise<void> {
  const { searchTier, onFound, signal } = race
  const controllers = TIERS.map(() => new AbortController())
  const stopFrom = (rank: number) => controllers.slice(rank).forEach((each) => each.abort())
  signal.addEventListener('abort', () => stopFrom(0))
  if (signal.aborted) return

  async function run(tier: Tier, rank: number): Promise<void> {
    const stopped = controllers[rank].signal
    if (rank > 0) await pause(context, rank * context.timings.staggerMs, stopped)
    const found = await searchTier(tier, stopped)
    if (stopped.aborted) return
    stopFrom(rank)
    onFound(found)
  }

  await Promise.allSettled(TIERS.map(run))
}

/** The pauses only save requests, so they are left out where they might never end. */
async function pause(
  context: RouteContext,
  durationMs: number,
  signal: AbortSignal,
): Promise<void> {
  if (canWaitOnTimers(context)) await delay(durationMs, { signal })
}
