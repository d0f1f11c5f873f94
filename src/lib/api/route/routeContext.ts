import type { RouterOptions, RouteTimings } from '@/types/router'

import { createRouteCache, type RouteCache } from './routeCache'

/** With these timings, a search that finds nothing ends within 20 seconds. */
const DEFAULT_TIMINGS: RouteTimings = {
  staggerMs: 50,
  answerMs: 5_000,
  headStartMs: 1_000,
  relayWaitMs: 300,
  lookupMs: 13_000,
}

export interface RouteContext extends Omit<RouterOptions, 'cache' | 'timings'> {
  cache: RouteCache
  timings: RouteTimings
}

export function createRouteContext(options: RouterOptions): RouteContext {
  return {
    ...options,
    cache: createRouteCache(options),
    timings: { ...DEFAULT_TIMINGS, ...options.timings },
  }
}
