import { hasKind } from '@/lib/api/nasError'
import { appError } from '@/lib/errorCodes'
import type { ArchivePasswords } from '@/lib/files/jobs/archivePasswords'
import {
  isBatch,
  isIndependent,
  type ItemOutcome,
  outcomeFromError,
  resultFor,
} from '@/lib/files/jobs/batches'
import { isEmptyFolder } from '@/lib/files/jobs/folderSteps'
import { isCleanup } from '@/lib/files/jobs/steps'
import { type FinalStatus, verifyBatch } from '@/lib/files/jobs/verifyBatch'
import { contentVersionOf } from '@/lib/files/versions'
import { JOB_POLL_MS } from '@/lib/waiting'
import type { CoreDeps } from '@/stores/coreDeps'
import { readWithRetry } from '@/stores/servers/serverBackoff'
import type { Batch, ItemsResult, ItemStatus, Step } from '@/types/jobs'
import type { NasClient } from '@/types/nasClient'

import type { Jobs } from './jobsStore'

/** One job, while this launch works on it. */
export interface JobRun {
  deps: CoreDeps
  jobs: Jobs
  id: string
  serverId: string
  /** Missing after a restart, when there is nobody to ask. */
  passwords?: ArchivePasswords
}

const UNKNOWN_POLLS_TO_GIVE_UP = 3

/** Cancel stops every step but the cleanups and the renames that finish a move. */
export function isCalledOff({ jobs, id }: JobRun, step: Step): boolean {
  const ignoresCancel = isCleanup(step) || (step.kind === 'rename' && step.ignoresCancel)
  return jobs.get(id).isCancelled && !ignoresCancel
}

/** An outcome holds only a code, so an unexpected error is also kept in the diagnostics. */
export function recordError({ deps }: JobRun, error: unknown, status?: ItemStatus): ItemOutcome {
  deps.diagnostics.recordUnexpected(error)
  return outcomeFromError(error, status)
}

/**
 * Starts all the batches that wait for no other step before any is polled, so that the NAS carries
 * on without the phone. It gives up when the NAS stops answering. What is left is never sent later,
 * when the checks that it passed would be stale.
 */
export async function sendIndependentBatches(run: JobRun): Promise<void> {
  const { deps, jobs, id, serverId } = run
  for (const step of jobs.get(id).steps) {
    if (!isBatch(step) || !isIndependent(step) || jobs.get(id).isCancelled) return
    const index = jobs.get(id).steps.indexOf(step)
    try {
      const client = deps.connections.clientFor(serverId)
      await prepareBatch(client, step)
      if (!(await sendBatch(run, client, step, index))) return
    } catch (error) {
      await jobs.endStep(id, index, { results: [resultFor(step, recordError(run, error))] })
      if (!hasKind(error, 'refused', 'noPermission', 'notFound', 'alreadyExists')) return
    }
  }
}

/** Makes what the batch needs, and throws if a condition no longer holds. It is safe to repeat. */
export async function prepareBatch(client: NasClient, batch: Batch): Promise<void> {
  const { paths, targets, destination, makesDestination, replacedVersions, onlyIfEmpty } = batch
  if (makesDestination && destination) await client.ensureFolder(destination)
  if (onlyIfEmpty && !(await isEmptyFolder(client, paths[0]))) throw appError('arrivedMeanwhile')
  if (replacedVersions) {
    const found = await client.lookUp(targets)
    const hasChanged = found.some(
      (entry, at) => entry && contentVersionOf(entry) !== replacedVersions[at],
    )
    if (hasChanged) throw appError('arrivedMeanwhile')
  }
}

/** Resolves to whether the NAS answered. It rejects only if the NAS did not take the batch. */
export async function sendBatch(
  { jobs, id, passwords }: JobRun,
  client: NasClient,
  { kind, paths, destination, overwrite }: Batch,
  index: number,
): Promise<boolean> {
  // Stored first, so that after a crash the app knows that the NAS may have this batch.
  await jobs.markSent(id, index)
  try {
    const password = passwords?.of(paths[0])
    const nasJobId = await client.startJob(kind, paths, { destination, overwrite, password })
    await jobs.markAnswered(id, index, nasJobId)
    return true
  } catch (error) {
    if (hasKind(error, 'answerLost')) return false
    throw error
  }
}

/** Polls a batch that was sent until it ends, and resolves to what became of its paths. */
export async function followBatch(run: JobRun, batch: Batch): Promise<ItemsResult[]> {
  const { deps, jobs, id, serverId } = run
  const { kind } = batch
  let nasJobId = batch.nasJobId ?? undefined

  async function poll(client: NasClient): Promise<FinalStatus> {
    // A start whose answer was lost is looked for. Sending it again could do it twice.
    nasJobId ??= (await client.findJobs(kind, batch.paths, batch)).at(-1)
    if (!nasJobId) return { kind, state: 'unknown', failures: [], skippedSome: false }

    const status = await client.jobStatus(nasJobId)
    if (status.state !== 'running') return status
    jobs.setProgress(id, status.progress)
    if (isCalledOff(run, batch)) await client.stopJob(nasJobId)
    return status
  }

  async function waitForEnd(): Promise<FinalStatus> {
    let unknownPolls = 0
    while (true) {
      const status = await readWithRetry(deps, serverId, poll)
      if (status.state === 'done' || status.state === 'failed') return status
      unknownPolls = status.state === 'unknown' ? unknownPolls + 1 : 0
      const wasStopped = unknownPolls > 0 && !!nasJobId && isCalledOff(run, batch)
      if (wasStopped || unknownPolls === UNKNOWN_POLLS_TO_GIVE_UP) return status
      await deps.services.clock.wait(JOB_POLL_MS, deps.lifecycle.signal)
    }
  }

  try {
    const finalStatus = await waitForEnd()
    return await readWithRetry(deps, serverId, (client) =>
      verifyBatch(client, batch, finalStatus, { isCancelled: isCalledOff(run, batch) }),
    )
  } catch (error) {
    return [resultFor(batch, recordError(run, error, 'unknown'))]
  }
}
