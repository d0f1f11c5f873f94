import { partition, takeWhile, uniq, zip } from 'es-toolkit'

import { isTemporaryName } from '@/lib/files/names'
import { nameOf, parentOf, pathWithAncestors, ROOT } from '@/lib/files/paths'
import { recycleBinsFor } from '@/lib/files/recycleBin'
import type {
  Items,
  ItemsResult,
  Job,
  JobAction,
  JobChange,
  JobItems,
  Step,
  StepEnd,
} from '@/types/jobs'
import type { PathUse } from '@/types/pathGuard'

import { countItems, isIndependent, type ItemOutcome, toResults } from './batches'
import { donePathsOf, movesOf } from './moves'

export function applyChange(job: Job, change: JobChange): Job {
  const steps = [...job.steps]
  switch (change.kind) {
    case 'cancelled':
      return { ...job, isCancelled: true }
    case 'planned':
      steps[change.index] = change.step
      return { ...job, steps }
    case 'sent': {
      const { index, nasJobId } = change
      steps[index] = { ...steps[index], stage: nasJobId ? 'answered' : 'sent', nasJobId }
      return { ...job, steps }
    }
    case 'ended': {
      const { index, count, next = [], results, note, moves = [], failedItems = [] } = change
      steps.splice(index, count, ...next)
      const notes = note ? [...(job.notes ?? []), note] : job.notes
      return {
        ...job,
        steps: failedItems.length > 0 ? withoutItems(steps, new Set(failedItems)) : steps,
        notes,
        results: [...job.results, ...results],
        moves: [...(job.moves ?? []), ...moves],
        stepProgress: 0,
      }
    }
  }
}

function withoutItems(steps: Step[], leftOut: Set<string>): Step[] {
  return steps.flatMap((step) => {
    const { items, paths, targets, versions = [] } = step
    if (!items) return step
    const kept = <Value>(list: Value[]) => list.filter((_, index) => !leftOut.has(items[index]))
    const count = kept(items).length
    if (count === 0) return []
    return {
      ...step,
      count,
      items: kept(items),
      paths: kept(paths),
      targets: kept(targets),
      versions: kept(versions),
    }
  })
}

/** Decides what the end of a step means for its item, and for that item's other steps. */
export function changeAtEnd({ steps }: Job, index: number, end: StepEnd): JobChange {
  const step = steps[index]
  const ended = {
    ...end,
    kind: 'ended' as const,
    index,
    count: 1,
    moves: movesOf(step, end.results),
  }
  if (step.items) return { ...ended, ...endOfItems(step, steps.slice(index + 1), end.results) }
  if (!step.purpose) return ended

  const { item, role } = step.purpose
  const problem = end.results.find(({ status }) => status !== 'done')
  if (role === 'cleanup') return { ...ended, results: [], note: noteOnCleanup(step, problem) }

  const stepsLeft = takeWhile(steps.slice(index), (other) => itemOf(other) === item).length
  const goesOn = !problem && (stepsLeft > 1 || !!end.next?.length)
  if (goesOn) return { ...ended, results: [] }
  const outcome = problem && role === 'later' ? partlyDone(problem) : problem
  const result: ItemsResult = { status: 'done', ...outcome, paths: [item], count: 1 }
  return { ...ended, count: stepsLeft, results: [result] }
}

/** An item has its result once it fails in a step, or is done in its last one. */
function endOfItems(
  step: Step,
  laterSteps: Step[],
  pathResults: ItemsResult[],
): { results: ItemsResult[]; failedItems: string[] } {
  const itemAt = new Map(zip(step.paths, step.items ?? []))
  const goingOn = new Set(laterSteps.flatMap(({ items = [] }) => items))
  const outcomes = pathResults.flatMap(({ paths, status, error }) =>
    paths.map((path): [string, ItemOutcome] => [itemAt.get(path) ?? path, { status, error }]),
  )
  const [done, failed] = partition(outcomes, ([, { status }]) => status === 'done')
  const arrived = done.filter(([item]) => !goingOn.has(item))
  return {
    results: isCleanup(step) ? [] : toResults([...arrived, ...failed]),
    failedItems: failed.map(([item]) => item),
  }
}

function partlyDone({ status, error }: ItemOutcome): ItemOutcome {
  if (status === 'unknown') return { status, error }
  if (status === 'cancelled') return { status: 'partial', error: 'cancelledHalfWay' }
  return { status: 'partial', error: status === 'skipped' ? 'arrivedMeanwhile' : error }
}

function noteOnCleanup(step: Step, problem: ItemOutcome | undefined): StepEnd['note'] {
  if (step.kind === 'putBack') return undefined
  if (problem) return { kind: 'folderLeft', folder: step.paths[0] }
  return step.kind === 'rename' ? { kind: 'restIsIn', folder: step.targets[0] } : undefined
}

/** The item whose result depends on the step. No result depends on a cleanup. */
function itemOf(step: Step): string | undefined {
  return isCleanup(step) ? undefined : step.purpose?.item
}

export function isCleanup({ purpose }: Step): boolean {
  return purpose?.role === 'cleanup'
}

export function temporaryFolderNamesOf({ steps }: JobItems): string[] {
  const names = steps.filter(isCleanup).flatMap(({ paths }) => paths.map(nameOf))
  return names.filter(isTemporaryName)
}

/** The user's items that have no result yet. */
export function pendingItemsOf({ steps }: JobItems): Items[] {
  const ofSeveralSteps = uniq(
    steps.flatMap((step) => (isCleanup(step) ? [] : (step.items ?? itemOf(step) ?? []))),
  )
  return [
    ...steps.filter(isIndependent),
    ...ofSeveralSteps.map((path) => ({ paths: [path], count: 1 })),
  ]
}

/** The progress of a running job, from 0 to 1. An item's first step takes nearly all of its time. */
export function progressOf(job: Job): number {
  const [{ purpose, count }] = job.steps
  const underWay = { first: count * job.stepProgress, later: 1, cleanup: 0 }
  const ended = countItems(job.results)
  // An item that is in its new folder waits only for its name.
  const inNewFolder = (job.moves ?? []).filter(
    ({ source, target }) => parentOf(source) !== parentOf(target),
  )
  const behind = Math.max(ended, inNewFolder.length) + underWay[purpose?.role ?? 'first']
  return Math.min(1, behind / (ended + countItems(pendingItemsOf(job))))
}

export function onlyReadsItsPaths(kind: Step['kind'] | JobAction): boolean {
  return kind === 'copy' || kind === 'compress' || kind === 'extract'
}

export function pathUseOf(serverId: string, steps: Step[]): PathUse {
  const uses = steps.map((step) => {
    const { paths, targets } = step.folders ?? step
    const item = step.purpose ? [step.purpose.item] : []
    return onlyReadsItsPaths(step.kind)
      ? { reads: paths, changes: targets }
      : { reads: item, changes: [...paths, ...targets] }
  })
  return {
    serverId,
    kind: 'job',
    reads: uses.flatMap(({ reads }) => reads),
    changes: uses.flatMap(({ changes }) => changes),
  }
}

/** The folders whose listings, or those below them, the step may have made stale. */
export function foldersTouchedBy(step: Step): string[] {
  if (step.paths.length < step.count) return [ROOT]
  const parents = uniq([...step.paths, ...step.targets].map(parentOf))
  if (step.kind === 'delete') return [...parents, ...parents.flatMap(recycleBinsFor)]
  // Any folder between the shared folder and the destination may be new.
  const makesFolders = step.kind === 'move' && step.makesDestination
  return makesFolders ? parents.map((parent) => pathWithAncestors(parent)[1]) : parents
}

/** Where each path that the step took away is now. Null stands for deleted. */
export function newPathsAfter(step: Step, results: ItemsResult[]): Map<string, string | null> {
  if (onlyReadsItsPaths(step.kind)) return new Map()
  const done = donePathsOf({ results })
  const pairs = step.paths.map((path, index) => [path, step.targets.at(index) ?? null] as const)
  return new Map(pairs.filter(([path]) => done.has(path)))
}
