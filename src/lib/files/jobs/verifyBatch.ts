import { WRONG_ARCHIVE_PASSWORD } from '@/lib/files/fileErrors'
import { pathWithAncestors } from '@/lib/files/paths'
import type { FileEntry } from '@/types/files'
import type { Batch, ItemsResult } from '@/types/jobs'
import type { NasClient } from '@/types/nasClient'
import type { BackgroundJob, JobFailure } from '@/types/nasJobs'

import { type ItemOutcome, resultFor, toResults } from './batches'
import { NAME_TAKEN } from './planPlacements'

const DONE: ItemOutcome = { status: 'done' }
const CANCELLED: ItemOutcome = { status: 'cancelled', error: 'mayBePartlyDone' }
const UNFINISHED: ItemOutcome = { status: 'failed', error: 'notFinished' }
const UNCONFIRMED: ItemOutcome = {
  status: 'unknown',
  error: 'notReported',
}

/** The last that the NAS said of a job. */
export type FinalStatus = Omit<BackgroundJob, 'id' | 'progress'>

/** What the files show of one item. 'nameTaken' is not done, with something else in its place. */
export type ObservedState = 'done' | 'notDone' | 'nameTaken' | 'unclear'

type Found = FileEntry | null

/** Tells what became of each item. Anything but a clean report is checked against the files. */
export async function verifyBatch(
  client: NasClient,
  batch: Batch,
  finalStatus: FinalStatus,
  { isCancelled }: { isCancelled: boolean },
): Promise<ItemsResult[]> {
  // A job that was found in DSM's list, for want of an answer, could be an older one just like it.
  const isTrusted =
    batch.stage === 'answered' && finalStatus.state === 'done' && !finalStatus.skippedSome
  if (isTrusted) return [resultFor(batch, DONE)]
  if (batch.paths.length === 0) return [resultFor(batch, UNCONFIRMED)]

  const observed = await observeItems(client, batch, finalStatus)
  const hidesSkip = finalStatus.skippedSome && observed.every((state) => state === 'done')
  if (hidesSkip) return [resultFor(batch, UNCONFIRMED)]

  const failures = failuresByItem(batch, finalStatus)
  const wasStopped = isCancelled && finalStatus.state === 'unknown'

  function outcomeOfItem(state: ObservedState, failure: JobFailure | undefined): ItemOutcome {
    if (failure) return failedWith(failure)
    if (state === 'done') return DONE
    if (state === 'unclear') return UNCONFIRMED
    if (wasStopped) return CANCELLED
    if (state === 'nameTaken' && finalStatus.skippedSome) return NAME_TAKEN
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
  if (failsAsOne) return paths.map(() => failures.find(isLocked) ?? failures[0])

  const named = failures.filter(({ path }) => path.startsWith('/'))
  const within = new Map(
    named.flatMap((failure) => pathWithAncestors(failure.path).map((step) => [step, failure])),
  )
  return paths.map((path, index) => within.get(path) ?? within.get(targets[index]))
}

function failedWith(failure: JobFailure): ItemOutcome {
  return {
    status: 'failed',
    error: isLocked(failure) ? 'archiveLocked' : `file:${failure.code}`,
  }
}

function isLocked({ code }: JobFailure): boolean {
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
      return sources.map((source, index) => stateAfterMove(source, targets[index]))
    case 'copy':
      return sources.map((source, index) =>
        stateAfterCopy(source, targets[index], batch, endedCleanly),
      )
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
