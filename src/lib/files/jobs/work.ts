import { chunk, groupBy, sumBy } from 'es-toolkit'

import { PATHS_PER_REQUEST } from '@/lib/api/dsm/fileStation/lookUp'
import { NasError } from '@/lib/api/nasError'
import { describeError } from '@/lib/errors'
import { parentOf } from '@/lib/files/paths'
import type { JobKind } from '@/types/jobs'
import type { NasClient } from '@/types/nasClient'
import type {
  Batch,
  Job,
  JobAction,
  Outcome,
  Plan,
  Result,
  Verdict,
  Work,
} from '@/types/operations'

export type Finding = Pick<Result, 'verdict' | 'reason' | 'code'>

export interface Placement {
  source: string
  target: string
}

/** What an operation of several jobs needs, bound to one server. */
export interface Workplace {
  client: NasClient
  run: (plan: Omit<Plan, 'serverId'>, password?: string) => Promise<Outcome>
  dismiss: (jobId: string) => void
}

type Results = Pick<Work, 'results'>

export function jobKindFor(action: JobAction): JobKind {
  return action === 'restore' ? 'move' : action
}

export function batchOf(
  paths: string[],
  aim: Partial<Pick<Batch, 'targets' | 'destination' | 'overwrite'>> = {},
): Batch {
  const { targets = [], destination, overwrite = false } = aim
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

export function findingFrom(error: unknown, verdict: Verdict = 'failed'): Finding {
  const code = error instanceof NasError ? error.code : undefined
  return { verdict, reason: describeError(error), code }
}

export function resultFor({ paths, count }: Batch, finding: Finding): Result {
  return { ...finding, paths, count }
}

/** Puts the items that share a finding into one result. */
export function toResults(findings: [path: string, finding: Finding][]): Result[] {
  const groups = groupBy(findings, ([, { verdict, reason }]) => `${verdict} ${reason}`)
  return Object.values(groups).map((group) => {
    const [[, finding]] = group
    return { ...finding, paths: group.map(([path]) => path), count: group.length }
  })
}

export function resultsWith({ results }: Results, ...verdicts: Verdict[]): Result[] {
  return results.filter(({ verdict }) => verdicts.includes(verdict))
}

export function countItems(groups: (Batch | Result)[]): number {
  return sumBy(groups, ({ count }) => count)
}

export function isAllDone({ results }: Results): boolean {
  return results.every(({ verdict }) => verdict === 'done')
}

/** What the user neither asked for nor chose. */
export function problemsOf(work: Results): Result[] {
  return resultsWith(work, 'failed', 'unknown')
}

export function isRunning({ batches }: Job): boolean {
  return batches.length > 0
}

/** Of a running job, from 0 to 1. */
export function progressOf({ batches, results, batchProgress }: Job): number {
  const ended = countItems(results)
  return (ended + batches[0].count * batchProgress) / (ended + countItems(batches))
}
