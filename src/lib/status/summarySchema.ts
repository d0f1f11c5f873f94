import * as v from 'valibot'

import type { LastKnownStatus } from '@/types/status'

export const EVERY_SERVICE = ['drive', 'cloudStation', 'cloudSync', 'hyperBackup'] as const

const backupSchema = v.object({
  name: v.string(),
  state: v.string(),
  result: v.string(),
  lastRunAt: v.nullable(v.number()),
  nextRunAt: v.nullable(v.number()),
})

const serviceSchema = v.object({
  service: v.picklist(EVERY_SERVICE),
  state: v.picklist(['notInstalled', 'stopped', 'starting', 'running', 'unknown']),
  needsAttention: v.boolean(),
  isIncomplete: v.boolean(),
  backups: v.array(backupSchema),
})

const partSchema = v.object({ name: v.string(), status: v.nullable(v.string()) })

const storageSchema = v.object({
  volumes: v.array(
    v.object({ ...partSchema.entries, usedBytes: v.number(), totalBytes: v.number() }),
  ),
  disks: v.nullable(v.array(partSchema)),
  poolsAndCaches: v.array(partSchema),
  unreadableCount: v.number(),
})

/** What is stored: facts, which are judged and worded when they are shown. */
export const lastKnownSchema: v.GenericSchema<unknown, LastKnownStatus> = v.object({
  checkedAt: v.number(),
  services: v.array(serviceSchema),
  storage: v.nullable(storageSchema),
  isTooHot: v.nullable(v.boolean()),
  downloadingCount: v.nullable(v.number()),
})
