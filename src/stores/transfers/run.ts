import { cancelledError } from '@/lib/api/nasError'
import { waitForNextPoll } from '@/lib/waiting'
import type { Base } from '@/stores/createBase'
import type { BackgroundJob } from '@/types/jobs'
import type { NasClient } from '@/types/nasClient'
import type { Transfer, TransferOptions } from '@/types/transfers'

/** One try at a transfer. It can be cut short anywhere, so the next one looks at what is done. */
export interface Run extends Required<TransferOptions> {
  base: Base
  /** The row as it was before this try. */
  transfer: Transfer
  nas: () => NasClient
  /** Resolves once the change is stored. */
  amend: (changes: Partial<Transfer>) => Promise<void>
}

/** Asked for before each request, so that none follows once the app has stopped. */
export function clientOf({ launch, connections }: Base, serverId: string): NasClient {
  if (launch.signal.aborted) throw cancelledError()
  return connections.clientFor(serverId)
}

export async function awaitJob(base: Base, serverId: string, id: string): Promise<BackgroundJob> {
  let job = await clientOf(base, serverId).jobStatus(id)
  while (job.state === 'running') {
    await waitForNextPoll(base.services, base.launch.signal)
    job = await clientOf(base, serverId).jobStatus(id)
  }
  return job
}
