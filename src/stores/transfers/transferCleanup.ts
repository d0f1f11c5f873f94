import { uniq } from 'es-toolkit'
import pLimit from 'p-limit'

import { SCRATCH_FOLDER, WORKING_FOLDERS, workingFolderOf } from '@/lib/transfers/localPaths'
import { downloadedFileOf, isCancelUnconfirmed, isLarge, isPending } from '@/lib/transfers/transfer'
import { serverIdsOf } from '@/lib/transfers/trees/tree'
import type { CoreDeps } from '@/stores/coreDeps'
import type { Transfer } from '@/types/transfers'

import type { Queue } from './queue'
import type { TemporaryFolders } from './temporaryFolders'
import type { TransferList } from './transferList'
import type { WaitingServers } from './waitingServers'

interface Parts {
  list: TransferList
  queue: Queue
  waitingServers: WaitingServers
  temporaryFolders: TemporaryFolders
}

export interface TransferCleanup {
  /** Removes from the phone and the NAS what these transfers no longer need. */
  cleanUpAfter: (transfers: { id: string }[]) => void
}

/**
 * Resumes the stored transfers when the app starts, and deletes the files that transfers no longer
 * need.
 */
export function startTransferCleanup(
  deps: CoreDeps,
  { list, queue, waitingServers, temporaryFolders }: Parts,
): TransferCleanup {
  const { services, lifecycle, toasts, servers, connections } = deps
  const { localFiles } = services
  const idsToClean = new Set<string>()
  const oneAtATime = pLimit(1)

  /** An upload that failed or was cancelled keeps its copy, for Retry. */
  function needsWorkingFolder(id: string): boolean {
    const transfer = list.find(id)
    if (queue.isRunning(id)) return true
    if (!transfer) return false
    return transfer.direction === 'up' ? transfer.state !== 'done' : isPending(transfer)
  }

  /** Deleting blocks JavaScript, so the screens get a turn after each folder. */
  async function removeWorkingFolders(): Promise<void> {
    for (const id of idsToClean) {
      if (lifecycle.signal.aborted) return
      idsToClean.delete(id)
      if (needsWorkingFolder(id)) continue
      localFiles.remove(workingFolderOf(id))
      await services.clock.wait(0, lifecycle.signal)
    }
  }

  function cleanUpAfter(transfers: { id: string }[]): void {
    if (lifecycle.signal.aborted) return
    transfers.forEach(({ id }) => idsToClean.add(id))
    oneAtATime(removeWorkingFolders).catch(toasts.showError)
    temporaryFolders.deleteUnused()
  }

  /**
   * Cleaning up after each small file would slow the queue, so that waits until nothing is running.
   */
  function afterAttempt(transfer: Transfer): void {
    const isBusy = list.store.getState().counts.running > 0
    if (isBusy && !isLarge(transfer) && !transfer.replacement && !transfer.tree)
      idsToClean.add(transfer.id)
    else cleanUpAfter([transfer])
  }

  /** A finished download stays, since its file needs no server. */
  async function removeRowsOfServers(isGone: (serverId: string) => boolean): Promise<void> {
    const orphans = list
      .all()
      .filter((row) => serverIdsOf(row).some(isGone) && !downloadedFileOf(row))
    if (orphans.length > 0) await list.remove(orphans)
  }

  /** The app can end after a download has got its name and before that is stored. */
  function checkedAgainstDisk(transfer: Transfer): Transfer {
    const { direction, localUri } = transfer
    if (direction === 'up' || !localUri) return transfer
    return localFiles.exists(localUri)
      ? { ...transfer, state: 'done' }
      : { ...transfer, localUri: null }
  }

  async function resume(): Promise<void> {
    if (lifecycle.signal.aborted) return
    const pending = list.all().filter(isPending)
    // Each server answers once before its rows start, so that a dead one takes no slot.
    uniq(pending.flatMap(serverIdsOf)).forEach((serverId) => waitingServers.add(serverId, null))
    const updated = list.update([
      ...pending.map(checkedAgainstDisk),
      ...list.all().filter(isCancelUnconfirmed),
    ])

    // The working folder of a row that could not be read may hold the only copy of its file.
    const folderIds = list.hasUnreadRows() ? [] : localFiles.namesIn(WORKING_FOLDERS)
    cleanUpAfter(folderIds.map((id) => ({ id })))
    list.onRemove(cleanUpAfter)
    queue.onAttemptEnded(afterAttempt)
    connections.onRetry(temporaryFolders.deleteUnused)
    servers.onDiscardWork((discardedId) =>
      removeRowsOfServers((id) => id === discardedId).catch(toasts.showError),
    )
    await Promise.all([updated, removeRowsOfServers((id) => !servers.find(id))])
  }

  async function emptyScratch(): Promise<void> {
    localFiles.remove(SCRATCH_FOLDER)
  }

  lifecycle.whenReady(() => emptyScratch().catch(toasts.showError))
  list.restored.then(resume).catch(toasts.showError)

  return { cleanUpAfter }
}
