import * as v from 'valibot'

import type { RouteMemory } from '@/types/route'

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
