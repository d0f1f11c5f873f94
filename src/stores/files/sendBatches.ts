import { hasKind } from '@/lib/api/nasError'
import { type Finding, findingFrom, jobKindFor, resultFor } from '@/lib/files/jobs/work'
import type { Connections } from '@/stores/connectionsStore'
import type { Batch } from '@/types/operations'

import type { Jobs } from './jobsStore'

/**
 * Starts all of a job's batches before any is polled, so that the NAS carries on without the phone.
 * It gives up when the NAS stops answering. What is left is never sent later, when the checks that
 * it passed would be stale.
 */
export async function sendBatches(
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
      await jobs.endBatch(id, batch, [resultFor(batch, findingFrom(error))])
      return hasKind(error, 'refused', 'noPermission', 'notFound')
    }
  }

  for (const batch of jobs.get(id).batches) {
    const mayGoOn = !jobs.get(id).isCancelled && (await send(batch))
    if (!mayGoOn) return
  }
}

export function findingForUnsent({ isCancelled }: { isCancelled: boolean }): Finding {
  if (isCancelled) return { verdict: 'cancelled', reason: 'It was not started.' }
  const reason = 'It was not started, because the connection was lost or the app was closed.'
  return { verdict: 'failed', reason }
}
