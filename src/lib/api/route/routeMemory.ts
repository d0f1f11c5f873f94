import * as v from 'valibot'

import type { Candidate, RouteMemory, RouterOptions } from '@/types/route'

import { hostAndPort } from './serverOrigin'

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
  settingsKey: v.string(),
  endpoint: v.nullable(v.object({ ...candidateSchema.entries, resolvedAt: v.number() })),
  listing: v.nullable(v.object({ host: v.string(), service: v.string() })),
  home: v.nullable(candidateSchema),
})

export interface OpenMemory {
  read: () => RouteMemory
  update: (change: Partial<RouteMemory>) => void
  /** The address that the last search chose, for ten minutes. */
  cached: () => Candidate | null
  cache: (candidate: Candidate) => void
}

export function openMemory({ access, memory, now }: RouterOptions): OpenMemory {
  const { connType, relayId, host, port, https, allowSelfSigned, furtherAddresses } = access
  const further = furtherAddresses.map(hostAndPort)
  const settingsKey = [connType, relayId, host, port, https, allowSelfSigned, ...further].join(' ')

  const stored = memory.read()
  const blank = { settingsKey, endpoint: null, listing: null, home: null }
  let known: RouteMemory = stored?.settingsKey === settingsKey ? stored : blank

  function update(change: Partial<RouteMemory>): void {
    known = { ...known, ...change }
    memory.write(known)
  }

  function cached(): Candidate | null {
    if (!known.endpoint) return null
    const { resolvedAt, ...candidate } = known.endpoint
    const age = now() - resolvedAt
    return age >= 0 && age < ENDPOINT_LIFETIME_MS ? candidate : null
  }

  function cache(candidate: Candidate): void {
    const home = candidate.tier === 'lan' ? candidate : known.home
    update({ endpoint: { ...candidate, resolvedAt: now() }, home })
  }

  return { read: () => known, update, cached, cache }
}
