import * as v from 'valibot'

import { accessKey } from '@/lib/servers/serverRecord'
import type { Candidate, RouteMemory, RouterOptions } from '@/types/route'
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

export const routeMemorySchema: v.GenericSchema<RouteMemory> = v.object({
  accessKey: v.string(),
  endpoint: v.nullable(v.object({ ...candidateSchema.entries, resolvedAt: v.number() })),
  isSettled: v.boolean(),
  listing: v.nullable(v.object({ host: v.string(), service: v.string() })),
  home: v.nullable(candidateSchema),
})

export interface OpenMemory {
  read: () => RouteMemory
  update: (change: Partial<RouteMemory>) => void
  cached: () => Candidate | null
  cache: (candidate: Candidate) => void
  dropCached: () => void
}

export function openMemory({ access, memory, now }: RouterOptions): OpenMemory {
  const stored = memory.read()
  const blank = {
    accessKey: accessKey(access),
    endpoint: null,
    isSettled: false,
    listing: null,
    home: null,
  }
  let known: RouteMemory = stored?.accessKey === blank.accessKey ? stored : blank

  function update(change: Partial<RouteMemory>): void {
    known = { ...known, ...change }
    memory.write(known)
  }

  return {
    read: () => known,
    update,
    cached: () => cachedCandidate(access, known, now()),
    cache(candidate) {
      const home = candidate.tier === 'lan' ? candidate : known.home
      update({ endpoint: { ...candidate, resolvedAt: now() }, isSettled: false, home })
    },
    dropCached() {
      if (known.endpoint) update({ endpoint: null })
    },
  }
}

/** The address that the last search chose, for ten minutes. */
export function cachedCandidate(
  access: ServerAccess,
  memory: RouteMemory | undefined,
  now: number,
): Candidate | null {
  if (!memory?.endpoint || memory.accessKey !== accessKey(access)) return null
  const { resolvedAt, ...candidate } = memory.endpoint
  return now >= resolvedAt && now < resolvedAt + ENDPOINT_LIFETIME_MS ? candidate : null
}
