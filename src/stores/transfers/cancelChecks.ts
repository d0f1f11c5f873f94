import { isCancelUnconfirmed } from '@/lib/transfers/transfer'
import type { CoreDeps } from '@/stores/coreDeps'
import { readWithRetry } from '@/stores/servers/serverBackoff'
import type { NasClient } from '@/types/nasClient'
import type { Transfer } from '@/types/transfers'

import type { Queue } from './queue'
import { stopSwap } from './runReplacement'
import { isSameFile } from './runUpload'
import type { TransferCleanup } from './transferCleanup'
import type { TransferList } from './transferList'

interface Parts extends TransferCleanup {
  list: TransferList
  queue: Queue
}

/** A cancel can come too late, so the NAS is asked what became of each upload that had started. */
export function startCancelChecks(deps: CoreDeps, { list, queue, cleanUpAfter }: Parts): void {
  const { lifecycle, toasts } = deps

  async function findOutcome(nas: NasClient, upload: Transfer): Promise<Partial<Transfer>> {
    if (upload.replacement) return stopSwap(deps, upload, upload.replacement)
    const [entry] = await nas.lookUp([upload.remotePath])
    return isSameFile(entry, upload) ? { state: 'done' } : { wasStarted: false }
  }

  async function check(upload: Transfer): Promise<void> {
    // While its request is open the file may yet arrive. The end of that try brings another check.
    const isRequestOpen = queue.isRunning(upload.id)
    if (isRequestOpen && upload.replacement) return

    const outcome = await readWithRetry(deps, upload.serverId, (nas) =>
      findOutcome(nas, upload),
    ).catch((): Partial<Transfer> => ({ state: 'failed', error: 'notReported' }))
    const row = list.find(upload.id)
    if (lifecycle.signal.aborted || !row || !isCancelUnconfirmed(row)) return
    if (isRequestOpen && outcome.state !== 'done') return
    await list.patch(upload.id, outcome)
    cleanUpAfter([upload])
  }

  list.onChange((transfers) => {
    for (const upload of transfers.filter(isCancelUnconfirmed))
      check(upload).catch(toasts.showError)
  })
}
