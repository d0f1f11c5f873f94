import { parentOf } from '@/lib/files/paths'
import { describeEndedTransfers } from '@/lib/transfers/describeTransfer'
import { isPending } from '@/lib/transfers/transfer'
import type { CoreDeps } from '@/stores/coreDeps'
import type { ServerPath } from '@/types/files'
import type { Transfer } from '@/types/transfers'

import type { TransferList } from './transferList'

// A folder that receives many files is listed again once in this time, not once for each.
const REFRESH_MS = 1000

/** Refreshes the folders that transfers change, and says how things went when the queue is empty. */
export function startTransferNotices(deps: CoreDeps, list: TransferList): void {
  const { services, lifecycle, toasts, folderChanges } = deps
  const dueForRefresh = new Set<string>()
  const runningIds = new Set<string>()
  const ended = new Map<string, Transfer>()

  async function refreshSoon(serverId: string, changedItem: string): Promise<void> {
    const path = parentOf(changedItem)
    if (dueForRefresh.has(serverId + path)) return
    dueForRefresh.add(serverId + path)
    await services.clock.wait(REFRESH_MS, lifecycle.signal)
    dueForRefresh.delete(serverId + path)
    if (!lifecycle.signal.aborted) folderChanges.emit({ serverId, path })
  }

  function note(transfer: Transfer): void {
    const { id, state } = transfer
    // A row that fails without having run was refused at the tap, and that showed its own error.
    const hasRun = !isPending(transfer) && runningIds.delete(id)
    if (state === 'running') runningIds.add(id)
    if (state === 'done' || (state === 'failed' && hasRun)) ended.set(id, transfer)
    else ended.delete(id)
    if (state !== 'done') return
    for (const { serverId, path } of itemsChangedBy(transfer))
      refreshSoon(serverId, path).catch(toasts.showError)
  }

  list.onChange((transfers) => {
    transfers.forEach(note)
    if (list.hasPending() || ended.size === 0) return
    const rows = [...ended.values()]
    const show = rows.some(({ state }) => state === 'failed') ? toasts.showFailure : toasts.show
    show(describeEndedTransfers(rows))
    ended.clear()
  })
}

function itemsChangedBy({ serverId, remotePath, direction, tree }: Transfer): ServerPath[] {
  const item = { serverId, path: remotePath }
  if (tree?.target) return tree.target.isMove ? [tree.target, item] : [tree.target]
  return direction === 'up' ? [item] : []
}
