import { sumBy } from 'es-toolkit'
import * as v from 'valibot'

import { errorCodeSchema } from '@/lib/errorCodes'
import type { Job } from '@/types/jobs'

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
  status: v.picklist(['done', 'skipped', 'failed', 'cancelled', 'unknown']),
  error: v.optional(errorCodeSchema),
})

const noteSchema = v.variant('kind', [
  v.object({ kind: v.literal('keptExisting') }),
  v.object({ kind: v.picklist(['emptyFilesLeft', 'restIsIn', 'folderLeft']), folder: v.string() }),
  v.object({ kind: v.literal('nothingReplaced'), error: errorCodeSchema }),
])

export const storedJobsSchema = v.array(
  v.object({
    id: v.string(),
    serverId: v.string(),
    action: v.picklist(['copy', 'move', 'delete', 'compress', 'extract', 'restore']),
    destination: v.nullable(v.string()),
    note: v.optional(noteSchema),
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
