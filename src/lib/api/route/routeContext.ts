import type { Candidate, RouterOptions, RouteTimings } from '@/types/router'

import { createRouteCache, type RouteCache } from './routeCache'

const DEFAULT_TIMINGS: RouteTimings = {
  staggerMs: 50,
  answerMs: 5_000,
  slowRelayMs: 15_000,
  headStartMs: 1_000,
  relayWaitMs: 300,
  lookupMs: 13_000,
}

export interface RouteContext extends Omit<RouterOptions, 'cache' | 'timings'> {
  cache: RouteCache
  timings: RouteTimings
  /** Set by a search that finds nothing, and cleared by one that finds a direct address. */
  expectsSlowRelay: boolean
}

export function createRouteContext(options: RouterOptions): RouteContext {
  return {
    ...options,
    cache: createRouteCache(options),
    timings: { ...DEFAULT_TIMINGS, ...options.timings },
    expectsSlowRelay: false,
  }
}

export function answerMsFor(
  { timings, expectsSlowRelay }: RouteContext,
  { tier }: Candidate,
): number {
  return tier === 'relay' && expectsSlowRelay ? timings.slowRelayMs : timings.answerMs
}

/** Android stops timers outside the foreground, while a video can go on in picture in picture. */
export function canWaitOnTimers({ foreground }: RouteContext): boolean {
  return foreground?.isActive() ?? true
}
