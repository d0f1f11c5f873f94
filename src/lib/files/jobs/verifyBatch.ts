import { WRONG_ARCHIVE_PASSWORD } from '@/lib/files/fileErrors'
import { pathWithAncestors } from '@/lib/files/paths'
import type { FileEntry } from '@/types/files'
import type { Batch, ItemsResult } from '@/types/jobs'
import type { NasClient } from '@/types/nasClient'
import type { BackgroundJob, JobFailure } from '@/types/nasJobs'

import { DONE, type ItemOutcome, NAME_TAKEN, resultFor, toResults, UNCONFIRMED } from './batches'
import { isEmptyFolder } from './folderSteps'

const CANCELLED: ItemOutcome = { status: 'cancelled', error: 'mayBePartlyDone' }
const UNFINISHED: ItemOutcome = { status: 'failed', error: 'notFinished' }
const MOVED_IN_PART: ItemOutcome = { status: 'partial', error: 'cancelledHalfWay' }

/** The last that the NAS said of a job. */
export type FinalStatus = Omit<BackgroundJob, 'id' | 'progress'>

/**
 * What the files show of one item. 'nameTaken' is not done, with something else in its place.
 * 'inBothPlaces' is a folder that has content at its destination, and is at its source too.
 */
type ObservedState = 'done' | 'notDone' | 'nameTaken' | 'inBothPlaces' | 'unclear'

type Found = FileEntry | null

/** Tells what became of each item. Anything but a clean report is checked against the files. */
export async function verifyBatch(
  client: NasClient,
  batch: Batch,
  finalStatus: FinalStatus,
  { isCancelled }: { isCancelled: boolean },
): Promise<ItemsResult[]> {
  // After a lost answer the job was found in DSM's list, and could be an older one just like it.
  const isTrusted =
    batch.stage === 'answered' && finalStatus.state === 'done' && !finalStatus.skippedSome
  if (isTrusted) return [resultFor(batch, DONE)]
  if (batch.paths.length === 0) return [resultFor(batch, UNCONFIRMED)]

  const observed = await observeItems(client, batch, finalStatus)
  const hidesSkip = finalStatus.skippedSome && observed.every((state) => state === 'done')
  if (hidesSkip) return [resultFor(batch, UNCONFIRMED)]

  const failures = failuresByItem(batch, finalStatus)
  const wasStopped = isCancelled && finalStatus.state === 'unknown'

  // The cleanup after a step takes away what that step had begun.
  const cancelled: ItemOutcome = batch.purpose ? { status: 'cancelled' } : CANCELLED

  function outcomeOfItem(state: ObservedState, failure: JobFailure | undefined): ItemOutcome {
    if (failure) {
      // A folder that was to be replaced had content before, which shows nothing.
      const wasRefusedWhole = batch.overwrite && batch.paths.includes(failure.path)
      const isPartial = state === 'inBothPlaces' && !wasRefusedWhole
      return isPartial ? { ...failedWith(failure), status: 'partial' } : failedWith(failure)
    }
    if (state === 'done') return DONE
    if (wasStopped)
      return state === 'inBothPlaces' && batch.kind === 'move' ? MOVED_IN_PART : cancelled
    const isInTheWay = state === 'nameTaken' || (state === 'inBothPlaces' && batch.kind === 'move')
    if (isInTheWay && finalStatus.skippedSome) return NAME_TAKEN
    if (state === 'unclear' || state === 'inBothPlaces') return UNCONFIRMED
    const isUnexplained = finalStatus.failures.length > 0 && !failures.some(Boolean)
    return isUnexplained ? failedWith(finalStatus.failures[0]) : UNFINISHED
  }

  return toResults(
    batch.paths.map((path, index) => [path, outcomeOfItem(observed[index], failures[index])]),
  )
}

/** DSM names the file that failed, which can lie deep inside an item or inside its copy. */
function failuresByItem(
  { paths, targets }: Batch,
  { kind, failures }: Pick<BackgroundJob, 'kind' | 'failures'>,
): (JobFailure | undefined)[] {
  const failsAsOne = kind === 'compress' || kind === 'extract'
  if (failsAsOne) return paths.map(() => failures.find(isWrongPassword) ?? failures[0])

  const named = failures.filter(({ path }) => path.startsWith('/'))
  const within = new Map(
    named.flatMap((failure) => pathWithAncestors(failure.path).map((step) => [step, failure])),
  )
  return paths.map((path, index) => within.get(path) ?? within.get(targets[index]))
}

function failedWith(failure: JobFailure): ItemOutcome {
  return {
    status: 'failed',
    error: isWrongPassword(failure) ? 'archiveLocked' : `file:${failure.code}`,
  }
}

function isWrongPassword({ code }: JobFailure): boolean {
  return code === WRONG_ARCHIVE_PASSWORD
}

/** Resolves to one state for each of the batch's paths. */
async function observeItems(
  client: NasClient,
  batch: Batch,
  finalStatus: FinalStatus,
): Promise<ObservedState[]> {
  const [sources, targets] = await Promise.all([
    client.lookUp(batch.paths),
    client.lookUp(batch.targets),
  ])
  const endedCleanly = finalStatus.state === 'done' && !finalStatus.skippedSome

  switch (finalStatus.kind) {
    case 'delete':
      return sources.map((source) => (source ? 'notDone' : 'done'))
    case 'move':
    case 'copy': {
      const states: ObservedState[] = []
      for (const [index, source] of sources.entries()) {
        const target = targets[index]
        const isInDoubt = !endedCleanly && source?.isDir && target?.isDir
        if (isInDoubt && !(await isEmptyFolder(client, target.path))) states.push('inBothPlaces')
        else if (batch.kind === 'move') states.push(stateAfterMove(source, target))
        else states.push(stateAfterCopy(source, target, batch, endedCleanly))
      }
      return states
    }
    case 'compress': {
      const state = await stateAfterCompress(client, targets[0])
      return sources.map(() => state)
    }
    case 'extract':
      return [stateAfterExtract(targets, endedCleanly)]
  }
}

function stateAfterMove(source: Found, target: Found): ObservedState {
  if (!target) return 'notDone'
  return source ? 'nameTaken' : 'done'
}

function stateAfterCopy(
  source: Found,
  target: Found,
  batch: Batch,
  endedCleanly: boolean,
): ObservedState {
  if (!target) return 'notDone'
  if (!source) return 'unclear'
  if (source.isDir !== target.isDir || source.size !== target.size) return 'nameTaken'
  if (endedCleanly) return 'done'
  // A folder can be half there, and a file that was to be replaced was there anyway.
  const isProof = !source.isDir && !batch.overwrite && source.mtime === target.mtime
  return isProof ? 'done' : 'unclear'
}

/** A zip's table of contents is written last, so only a whole one can be listed. */
async function stateAfterCompress(client: NasClient, zip: Found): Promise<ObservedState> {
  if (!zip) return 'notDone'
  return (await client.listArchive(zip.path)) ? 'done' : 'unclear'
}

/** That the files are there proves nothing: a wrong password leaves them all, empty. */
function stateAfterExtract(targets: Found[], endedCleanly: boolean): ObservedState {
  if (targets.includes(null)) return 'notDone'
  return endedCleanly ? 'done' : 'unclear'
}
