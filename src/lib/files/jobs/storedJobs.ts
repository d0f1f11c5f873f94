import { sumBy } from 'es-toolkit'
import * as v from 'valibot'

import type { Job } from '@/types/operations'

// Android cannot read back a stored value over 2 MB, and a character takes up to three bytes.
const MAX_STORED_PATH_CHARACTERS = 400_000

const items = { paths: v.array(v.string()), count: v.number() }

const batchSchema = v.object({
  ...items,
  targets: v.array(v.string()),
  destination: v.optional(v.string()),
  overwrite: v.boolean(),
  stage: v.picklist(['unsent', 'sent', 'answered']),
  nasJobId: v.nullable(v.string()),
})

const resultSchema = v.object({
  ...items,
  verdict: v.picklist(['done', 'skipped', 'failed', 'cancelled', 'unknown']),
  reason: v.optional(v.string()),
  code: v.optional(v.number()),
})

export const storedJobsSchema = v.array(
  v.object({
    id: v.string(),
    serverId: v.string(),
    action: v.picklist(['copy', 'move', 'delete', 'compress', 'extract', 'restore']),
    destination: v.nullable(v.string()),
    note: v.optional(v.string()),
    batches: v.array(batchSchema),
    results: v.array(resultSchema),
    batchProgress: v.number(),
    isCancelled: v.boolean(),
  }),
)

/** A job whose paths do not fit is stored without them. It can still be followed by its ids. */
export function toStoredJobs(jobs: Job[]): Job[] {
  let room = MAX_STORED_PATH_CHARACTERS
  return jobs.map((job) => {
    const size = countPathCharacters(job)
    if (size > room) return withoutPaths(job)
    room -= size
    return job
  })
}

function countPathCharacters({ batches, results }: Job): number {
  const lists = [
    ...batches.flatMap(({ paths, targets }) => [paths, targets]),
    ...results.map(({ paths }) => paths),
  ]
  return sumBy(lists, (paths) => paths.join('').length)
}

function withoutPaths(job: Job): Job {
  return {
    ...job,
    batches: job.batches.map((batch) => ({ ...batch, paths: [], targets: [] })),
    results: job.results.map((result) => ({ ...result, paths: [] })),
  }
}
