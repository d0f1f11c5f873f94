import type { Ending } from '@/lib/files/jobs/evidence'
import { judgeBatch } from '@/lib/files/jobs/judgeBatch'
import { findingFrom, jobKindFor, resultFor } from '@/lib/files/jobs/work'
import { JOB_POLL_MS } from '@/lib/waiting'
import type { Base } from '@/stores/createBase'
import type { NasClient } from '@/types/nasClient'
import type { Batch, Result } from '@/types/operations'

import type { Jobs } from './jobsStore'
import { createPatientReader } from './patientReader'
import { findingForUnsent } from './sendBatches'

const MISSES_TO_GIVE_UP = 3

/** Polls one batch until it ends, and resolves to what became of its items. */
export async function followBatch(
  base: Base,
  jobs: Jobs,
  id: string,
  batch: Batch,
): Promise<Result[]> {
  const { serverId, action } = jobs.get(id)
  const kind = jobKindFor(action)
  const read = createPatientReader(base, serverId, () => jobs.get(id))
  let nasJobId = batch.nasJobId ?? undefined

  async function poll(client: NasClient): Promise<Ending> {
    // A start whose answer was lost is looked for. Sending it again could do it twice.
    nasJobId ??= (await client.findJobs(kind, batch.paths, batch)).at(-1)
    if (!nasJobId) return { kind, state: 'unknown', failures: [], skippedSome: false }

    const status = await client.jobStatus(nasJobId)
    if (status.state !== 'running') return status
    jobs.setProgress(id, status.progress)
    if (jobs.get(id).isCancelled) await client.stopJob(nasJobId)
    return status
  }

  async function waitForEnd(): Promise<Ending> {
    let misses = 0
    while (true) {
      const ending = await read(poll)
      if (ending.state === 'done' || ending.state === 'failed') return ending
      misses = ending.state === 'unknown' ? misses + 1 : 0
      const wasStopped = misses > 0 && !!nasJobId && jobs.get(id).isCancelled
      if (wasStopped || misses === MISSES_TO_GIVE_UP) return ending
      await base.services.clock.wait(JOB_POLL_MS, base.launch.signal)
    }
  }

  if (batch.stage === 'unsent') return [resultFor(batch, findingForUnsent(jobs.get(id)))]
  try {
    const ending = await waitForEnd()
    return await read((client) => judgeBatch(client, batch, ending, jobs.get(id)))
  } catch (error) {
    return [resultFor(batch, findingFrom(error, 'unknown'))]
  }
}
