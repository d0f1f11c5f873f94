import { uniq } from 'es-toolkit'

import { hasKind } from '@/lib/api/nasError'
import {
  type AffectedPaths,
  affectedPathsOf,
  assertNotBusy,
  assertNotInTransfer,
} from '@/lib/files/jobs/assertNotBusy'
import {
  isRunning,
  type ItemOutcome,
  jobKindFor,
  outcomeFromError,
  problemsOf,
  resultFor,
} from '@/lib/files/jobs/batches'
import { type FinalStatus, verifyBatch } from '@/lib/files/jobs/verifyBatch'
import { parentOf, ROOT } from '@/lib/files/paths'
import { JOB_POLL_MS } from '@/lib/waiting'
import type { CoreDeps } from '@/stores/coreDeps'
import type { Connections } from '@/stores/servers/connectionsStore'
import { readWithRetry } from '@/stores/servers/serverBackoff'
import type { Transfers } from '@/stores/transfers/createTransfers'
import type { Batch, FinishedJob, ItemsResult, Job, Plan } from '@/types/jobs'
import type { NasClient } from '@/types/nasClient'

import type { Jobs } from './jobsStore'

export interface JobRunner {
  /** The password goes into the request and is kept nowhere. */
  run: (plan: Plan, password?: string) => Promise<FinishedJob>
  /** Takes up a job that was sent before the app last closed. */
  follow: (job: Job) => Promise<FinishedJob>
  cancel: (id: string) => Promise<void>
  assertFree: (serverId: string, affected: AffectedPaths) => void
}

const UNKNOWN_POLLS_TO_GIVE_UP = 3

export function createJobRunner(deps: CoreDeps, jobs: Jobs, transfers: Transfers): JobRunner {
  const { services, connections, folderChanges } = deps

  function assertFree(serverId: string, affected: AffectedPaths): void {
    const running = jobs.store.getState().jobs.filter(isRunning)
    assertNotBusy(
      affected,
      running.filter((job) => job.serverId === serverId),
    )
    assertNotInTransfer(affected, transfers.pendingPathsOn(serverId))
  }

  async function run(plan: Plan, password?: string): Promise<FinishedJob> {
    assertFree(plan.serverId, affectedPathsOf(plan))
    const job = { ...plan, id: services.createId(), batchProgress: 0, isCancelled: false }
    jobs.add(job)
    await sendBatches(connections, jobs, job.id, password)
    return follow(job)
  }

  async function follow(job: Job): Promise<FinishedJob> {
    const { id, serverId } = job
    // DSM keeps a final status until it is read, so the batches can be asked about in turn.
    for (const batch of jobs.get(id).batches) {
      await jobs.endBatch(id, batch, await followBatch(deps, jobs, id, batch))
    }
    const finishedJob = jobs.get(id)
    if (problemsOf(finishedJob).length === 0) void jobs.remove(id)
    foldersTouchedBy(job).forEach((path) => folderChanges.emit({ serverId, path }))
    return finishedJob
  }

  async function cancel(id: string): Promise<void> {
    const { serverId, batches } = jobs.get(id)
    const client = connections.clientFor(serverId)
    const nasJobIds = batches.flatMap(({ nasJobId }) => nasJobId ?? [])
    await jobs.markCancelled(id)
    // Where a stop does not get through, the next poll finds the job running and stops it.
    await Promise.allSettled(nasJobIds.map(client.stopJob))
  }

  return { run, follow, cancel, assertFree }
}

/** A job that was stored without its paths may have changed any folder, so it gives the root. */
function foldersTouchedBy({ batches, results, destination }: Job): string[] {
  const paths = [...batches, ...results].flatMap((items) => items.paths)
  if (paths.length === 0) return [ROOT]
  const targets = batches.flatMap((batch) => batch.targets)
  const parents = [...paths, ...targets].map(parentOf)
  return uniq(destination ? [...parents, destination] : parents)
}

/**
 * Starts all of a job's batches before any is polled, so that the NAS carries on without the phone.
 * It gives up when the NAS stops answering. What is left is never sent later, when the checks that
 * it passed would be stale.
 */
async function sendBatches(
  connections: Connections,
  jobs: Jobs,
  id: string,
  password?: string,
): Promise<void> {
  /** Resolves to whether the next batch is worth sending. */
  async function send(unsent: Batch): Promise<boolean> {
    // Stored first, so that after a crash the app knows that the NAS may have this batch.
    const batch = await jobs.changeBatch(id, unsent, { stage: 'sent' })
    const { serverId, action } = jobs.get(id)
    const { paths, destination, overwrite } = batch
    try {
      const nasJobId = await connections
        .clientFor(serverId)
        .startJob(jobKindFor(action), paths, { destination, overwrite, password })
      await jobs.changeBatch(id, batch, { stage: 'answered', nasJobId })
      return true
    } catch (error) {
      if (hasKind(error, 'answerLost')) return false
      await jobs.endBatch(id, batch, [resultFor(batch, outcomeFromError(error))])
      return hasKind(error, 'refused', 'noPermission', 'notFound')
    }
  }

  for (const batch of jobs.get(id).batches) {
    const mayGoOn = !jobs.get(id).isCancelled && (await send(batch))
    if (!mayGoOn) return
  }
}

function outcomeOfUnsent({ isCancelled }: { isCancelled: boolean }): ItemOutcome {
  if (isCancelled) return { status: 'cancelled', error: 'notStarted' }
  return { status: 'failed', error: 'interrupted' }
}

/** Polls one batch until it ends, and resolves to what became of its items. */
async function followBatch(
  deps: CoreDeps,
  jobs: Jobs,
  id: string,
  batch: Batch,
): Promise<ItemsResult[]> {
  const { serverId, action } = jobs.get(id)
  const kind = jobKindFor(action)

  let nasJobId = batch.nasJobId ?? undefined

  async function poll(client: NasClient): Promise<FinalStatus> {
    // A start whose answer was lost is looked for. Sending it again could do it twice.
    nasJobId ??= (await client.findJobs(kind, batch.paths, batch)).at(-1)
    if (!nasJobId) return { kind, state: 'unknown', failures: [], skippedSome: false }

    const status = await client.jobStatus(nasJobId)
    if (status.state !== 'running') return status
    jobs.setProgress(id, status.progress)
    if (jobs.get(id).isCancelled) await client.stopJob(nasJobId)
    return status
  }

  async function waitForEnd(): Promise<FinalStatus> {
    let unknownPolls = 0
    while (true) {
      const status = await readWithRetry(deps, serverId, poll)
      if (status.state === 'done' || status.state === 'failed') return status
      unknownPolls = status.state === 'unknown' ? unknownPolls + 1 : 0
      const wasStopped = unknownPolls > 0 && !!nasJobId && jobs.get(id).isCancelled
      if (wasStopped || unknownPolls === UNKNOWN_POLLS_TO_GIVE_UP) return status
      await deps.services.clock.wait(JOB_POLL_MS, deps.lifecycle.signal)
    }
  }

  if (batch.stage === 'unsent') return [resultFor(batch, outcomeOfUnsent(jobs.get(id)))]
  try {
    const finalStatus = await waitForEnd()
    return await readWithRetry(deps, serverId, (client) =>
      verifyBatch(client, batch, finalStatus, jobs.get(id)),
    )
  } catch (error) {
    return [resultFor(batch, outcomeFromError(error, 'unknown'))]
  }
}
