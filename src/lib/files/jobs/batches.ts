import { chunk, groupBy, sumBy } from 'es-toolkit'

import { PATHS_PER_REQUEST } from '@/lib/api/dsm/fileStation/lookUp'
import { errorCodeOf } from '@/lib/errorCodes'
import { parentOf } from '@/lib/files/paths'
import type {
  Batch,
  FinishedJob,
  ItemsResult,
  ItemStatus,
  Job,
  JobAction,
  Plan,
  JobItems,
} from '@/types/jobs'
import type { NasClient } from '@/types/nasClient'
import type { JobKind } from '@/types/nasJobs'

export type ItemOutcome = Pick<ItemsResult, 'status' | 'error'>

export interface Placement {
  source: string
  target: string
}

/** What an operation of several jobs needs, bound to one server. */
export interface JobContext {
  client: NasClient
  run: (plan: Omit<Plan, 'serverId'>, password?: string) => Promise<FinishedJob>
  dismiss: (jobId: string) => void
}

type Results = Pick<JobItems, 'results'>

export function jobKindFor(action: JobAction): JobKind {
  return action === 'restore' ? 'move' : action
}

export function batchOf(
  paths: string[],
  options: Partial<Pick<Batch, 'targets' | 'destination' | 'overwrite'>> = {},
): Batch {
  const { targets = [], destination, overwrite = false } = options
  const count = paths.length
  return { paths, count, targets, destination, overwrite, stage: 'unsent', nasJobId: null }
}

/** One request takes one destination and a limited number of paths. */
export function placementBatches(
  placements: Placement[],
  { overwrite }: { overwrite: boolean },
): Batch[] {
  const byFolder = groupBy(placements, ({ target }) => parentOf(target))
  return Object.entries(byFolder).flatMap(([destination, arrivals]) =>
    chunk(arrivals, PATHS_PER_REQUEST).map((part) => {
      const sources = part.map(({ source }) => source)
      return batchOf(sources, { targets: part.map(({ target }) => target), destination, overwrite })
    }),
  )
}

export function outcomeFromError(error: unknown, status: ItemStatus = 'failed'): ItemOutcome {
  return { status, error: errorCodeOf(error) }
}

export function resultFor({ paths, count }: Batch, outcome: ItemOutcome): ItemsResult {
  return { ...outcome, paths, count }
}

/** Puts the items that share an outcome into one result. */
export function toResults(outcomes: [path: string, outcome: ItemOutcome][]): ItemsResult[] {
  const groups = groupBy(outcomes, ([, { status, error }]) => `${status} ${error}`)
  return Object.values(groups).map((group) => {
    const [[, outcome]] = group
    return { ...outcome, paths: group.map(([path]) => path), count: group.length }
  })
}

export function resultsWith({ results }: Results, ...statuses: ItemStatus[]): ItemsResult[] {
  return results.filter(({ status }) => statuses.includes(status))
}

export function countItems(groups: (Batch | ItemsResult)[]): number {
  return sumBy(groups, ({ count }) => count)
}

export function isAllDone({ results }: Results): boolean {
  return results.every(({ status }) => status === 'done')
}

/**
 * The results that need the user's attention. Skipped and cancelled items were the user's own
 * choice.
 */
export function problemsOf(work: Results): ItemsResult[] {
  return resultsWith(work, 'failed', 'unknown')
}

export function isRunning({ batches }: Job): boolean {
  return batches.length > 0
}

/** The progress of a running job, from 0 to 1. */
export function progressOf({ batches, results, batchProgress }: Job): number {
  const ended = countItems(results)
  return (ended + batches[0].count * batchProgress) / (ended + countItems(batches))
}
