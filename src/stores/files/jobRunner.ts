import { uniq } from 'es-toolkit'

import {
  assertNotBusy,
  assertNotInTransfer,
  type Reach,
  reachOf,
} from '@/lib/files/jobs/assertNotBusy'
import { isRunning, problemsOf } from '@/lib/files/jobs/work'
import { parentOf, ROOT } from '@/lib/files/paths'
import type { Base } from '@/stores/createBase'
import type { Transfers } from '@/stores/transfers/createTransfers'
import type { Job, Outcome, Plan } from '@/types/operations'

import { followBatch } from './followBatch'
import type { Jobs } from './jobsStore'
import { sendBatches } from './sendBatches'

export interface JobRunner {
  /** The password goes into the request and is kept nowhere. */
  run: (plan: Plan, password?: string) => Promise<Outcome>
  /** Takes up a job that was sent before the app last closed. */
  follow: (job: Job) => Promise<Outcome>
  cancel: (id: string) => Promise<void>
  assertFree: (serverId: string, reach: Reach) => void
}

export function createJobRunner(base: Base, jobs: Jobs, transfers: Transfers): JobRunner {
  const { services, connections, folderChanges } = base

  function assertFree(serverId: string, reach: Reach): void {
    const running = jobs.store.getState().jobs.filter(isRunning)
    assertNotBusy(
      reach,
      running.filter((job) => job.serverId === serverId),
    )
    assertNotInTransfer(reach, transfers.pendingPathsOn(serverId))
  }

  async function run(plan: Plan, password?: string): Promise<Outcome> {
    assertFree(plan.serverId, reachOf(plan))
    const job = { ...plan, id: services.createId(), batchProgress: 0, isCancelled: false }
    jobs.add(job)
    await sendBatches(connections, jobs, job.id, password)
    return follow(job)
  }

  async function follow(job: Job): Promise<Outcome> {
    const { id, serverId } = job
    // DSM keeps a final status until it is read, so the batches can be asked about in turn.
    for (const batch of jobs.get(id).batches) {
      await jobs.endBatch(id, batch, await followBatch(base, jobs, id, batch))
    }
    const outcome = jobs.get(id)
    if (problemsOf(outcome).length === 0) void jobs.remove(id)
    foldersTouchedBy(job).forEach((path) => folderChanges.emit({ serverId, path }))
    return outcome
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

/** For a job that was stored without its paths, that is every folder. */
function foldersTouchedBy({ batches, results, destination }: Job): string[] {
  const paths = [...batches, ...results].flatMap((items) => items.paths)
  if (paths.length === 0) return [ROOT]
  const targets = batches.flatMap((batch) => batch.targets)
  const parents = [...paths, ...targets].map(parentOf)
  return uniq(destination ? [...parents, destination] : parents)
}
