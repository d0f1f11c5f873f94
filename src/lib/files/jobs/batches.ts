import { chunk, groupBy, sumBy } from 'es-toolkit'

import { PATHS_PER_REQUEST } from '@/lib/api/dsm/fileStation/lookUp'
import { errorCodeOf } from '@/lib/errorCodes'
import { parentOf } from '@/lib/files/paths'
import type {
  Batch,
  Items,
  ItemsResult,
  ItemStatus,
  Job,
  JobItems,
  Placement,
  Step,
} from '@/types/jobs'
import type { JobKind } from '@/types/nasJobs'

export type ItemOutcome = Pick<ItemsResult, 'status' | 'error'>

type Results = Pick<JobItems, 'results'>

export const DONE: ItemOutcome = { status: 'done' }
export const NAME_TAKEN: ItemOutcome = { status: 'skipped', error: 'nameInUse' }
export const UNCONFIRMED: ItemOutcome = { status: 'unknown', error: 'notReported' }

/** What every kind of step begins with. */
export function stepOn(paths: string[], targets: string[] = []): Omit<Step, 'kind'> {
  return { paths, count: paths.length, targets, stage: 'unsent', nasJobId: null }
}

export function batchOf(kind: JobKind, paths: string[], options: Partial<Batch> = {}): Batch {
  return { kind, ...stepOn(paths), overwrite: false, ...options }
}

export function isBatch(step: Step): step is Batch {
  return 'overwrite' in step
}

/** It waits for no other step, and none waits for it. */
export function isIndependent({ purpose, items }: Step): boolean {
  return !purpose && !items
}

/** One request takes one destination and a limited number of paths. */
export function placementBatches(
  kind: 'copy' | 'move',
  placements: (Placement & { version?: string })[],
  { overwrite }: { overwrite: boolean },
): Batch[] {
  const byFolder = groupBy(placements, ({ target }) => parentOf(target))
  return Object.entries(byFolder).flatMap(([destination, arrivals]) =>
    chunk(arrivals, PATHS_PER_REQUEST).map((part) => {
      const sources = part.map(({ source }) => source)
      const targets = part.map(({ target }) => target)
      // What has replaced another item, or was merged into it, cannot be taken back.
      const versions =
        kind === 'move' && !overwrite ? part.map(({ version }) => version ?? null) : undefined
      return batchOf(kind, sources, { targets, destination, overwrite, versions })
    }),
  )
}

export function outcomeFromError(error: unknown, status: ItemStatus = 'failed'): ItemOutcome {
  return { status, error: errorCodeOf(error) }
}

export function resultFor({ paths, count }: Items, outcome: ItemOutcome): ItemsResult {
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

export function countItems(groups: Items[]): number {
  return sumBy(groups, ({ count }) => count)
}

/**
 * The results that need the user's attention. Skipped and cancelled items were the user's own
 * choice.
 */
export function problemsOf(work: Results): ItemsResult[] {
  return resultsWith(work, 'partial', 'failed', 'unknown')
}

export function isRunning({ steps }: Job): boolean {
  return steps.length > 0
}
