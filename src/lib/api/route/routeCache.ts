import * as v from 'valibot'

import { accessKey } from '@/lib/servers/serverRecord'
import type { CachedRoute, Candidate, RouterOptions } from '@/types/router'
import type { ServerAccess } from '@/types/server'

const ENDPOINT_LIFETIME_MS = 10 * 60_000

const candidateSchema = v.object({
  host: v.string(),
  port: v.number(),
  https: v.boolean(),
  tier: v.picklist(['lan', 'wan', 'relay']),
  portal: v.boolean(),
  ezid: v.nullable(v.string()),
})

export const cachedRouteSchema: v.GenericSchema<CachedRoute> = v.object({
  accessKey: v.string(),
  endpoint: v.nullable(v.object({ ...candidateSchema.entries, resolvedAt: v.number() })),
  isSettled: v.boolean(),
  listing: v.nullable(v.object({ host: v.string(), service: v.string() })),
  home: v.nullable(candidateSchema),
})

export interface RouteCache {
  read: () => CachedRoute
  update: (change: Partial<CachedRoute>) => void
  endpoint: () => Candidate | null
  setEndpoint: (candidate: Candidate) => void
  clearEndpoint: () => void
}

export function createRouteCache({ access, cache, now }: RouterOptions): RouteCache {
  const stored = cache.read()
  const blank = {
    accessKey: accessKey(access),
    endpoint: null,
    isSettled: false,
    listing: null,
    home: null,
  }
  let known: CachedRoute = stored?.accessKey === blank.accessKey ? stored : blank

  function update(change: Partial<CachedRoute>): void {
    known = { ...known, ...change }
    cache.write(known)
  }

  return {
    read: () => known,
    update,
    endpoint: () => cachedCandidate(access, known, now()),
    setEndpoint(candidate) {
      const home = candidate.tier === 'lan' ? candidate : known.home
      update({ endpoint: { ...candidate, resolvedAt: now() }, isSettled: false, home })
    },
    clearEndpoint() {
      if (known.endpoint) update({ endpoint: null })
    },
  }
}

/** The address that the last search chose, for ten minutes. */
export function cachedCandidate(
  access: ServerAccess,
  cache: CachedRoute | undefined,
  now: number,
): Candidate | null {
  if (!cache?.endpoint || cache.accessKey !== accessKey(access)) return null
  const { resolvedAt, ...candidate } = cache.endpoint
  return now >= resolvedAt && now < resolvedAt + ENDPOINT_LIFETIME_MS ? candidate : null
}
