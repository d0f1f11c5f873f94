import { cancelledError } from '@/lib/api/nasError'
import { waitForNextPoll } from '@/lib/waiting'
import type { CoreDeps } from '@/stores/coreDeps'
import type { NasClient } from '@/types/nasClient'
import type { BackgroundJob } from '@/types/nasJobs'
import type { Transfer, TransferOptions } from '@/types/transfers'

export type SlotWork = (releaseSlot: () => void) => Promise<unknown>

/** One try at a transfer. It can be cut short anywhere, so the next one looks at what is done. */
export interface TransferAttempt extends Required<TransferOptions> {
  deps: CoreDeps
  /** The row as it was before this try. */
  transfer: Transfer
  nas: () => NasClient
  /** Resolves once the change is stored. */
  patch: (changes: Partial<Transfer>) => Promise<void>
  /** Lets the next transfer start, when this one has no more bytes to move. */
  releaseSlot: () => void
  /** Runs the work for one file of a tree, once the queue has a slot for that file. */
  inSlot: (file: Transfer, work: SlotWork) => Promise<void>
}

/** Call it before each request. It throws once the app has stopped, so that nothing more is sent. */
export function clientUnlessStopped(
  { lifecycle, connections }: CoreDeps,
  serverId: string,
): NasClient {
  if (lifecycle.signal.aborted) throw cancelledError()
  return connections.clientFor(serverId)
}

export async function awaitJob(
  deps: CoreDeps,
  serverId: string,
  id: string,
  signal: AbortSignal = deps.lifecycle.signal,
): Promise<BackgroundJob> {
  let job = await clientUnlessStopped(deps, serverId).jobStatus(id)
  while (job.state === 'running') {
    await waitForNextPoll(deps.services, signal)
    job = await clientUnlessStopped(deps, serverId).jobStatus(id)
  }
  return job
}
