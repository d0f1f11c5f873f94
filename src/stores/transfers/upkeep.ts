import { uniq } from 'es-toolkit'
import pLimit from 'p-limit'

import { SCRATCH_FOLDER, WORKING_FOLDERS, workingFolderOf } from '@/lib/transfers/localPaths'
import { downloadedFileOf, isLarge, isPending } from '@/lib/transfers/transfer'
import type { Base } from '@/stores/createBase'
import type { Transfer } from '@/types/transfers'

import type { Holds } from './holds'
import type { Queue } from './queue'
import type { TemporaryFolders } from './temporaryFolders'
import type { TransferList } from './transferList'

// iOS writes an upload's whole body here, and leaves it if the app ends meanwhile.
const IOS_UPLOAD_BODIES = 'cache/uploads'

interface Parts {
  list: TransferList
  queue: Queue
  holds: Holds
  temporaryFolders: TemporaryFolders
}

export interface Upkeep {
  /** Removes from the phone and the NAS what these transfers no longer need. */
  tidyUpAfter: (transfers: { id: string }[]) => void
}

/** Picks up where the last launch left off, and leaves nothing lying about. */
export function startUpkeep(base: Base, { list, queue, holds, temporaryFolders }: Parts): Upkeep {
  const { services, launch, toasts, servers, connections } = base
  const { localFiles } = services
  const untidied = new Set<string>()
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
    for (const id of untidied) {
      if (launch.signal.aborted) return
      untidied.delete(id)
      if (needsWorkingFolder(id)) continue
      localFiles.remove(workingFolderOf(id))
      await services.clock.wait(0, launch.signal)
    }
  }

  function tidyUpAfter(transfers: { id: string }[]): void {
    if (launch.signal.aborted) return
    transfers.forEach(({ id }) => untidied.add(id))
    oneAtATime(removeWorkingFolders).catch(toasts.showError)
    temporaryFolders.sweep()
  }

  /** Between small files, tidying would slow the queue and free little, so it waits for a lull. */
  function afterTry(transfer: Transfer): void {
    const isBusy = list.store.getState().counts.running > 0
    if (isBusy && !isLarge(transfer) && !transfer.replacement) untidied.add(transfer.id)
    else tidyUpAfter([transfer])
  }

  /** A finished download stays, since on Android its row is the only way to its file. */
  async function purgeDeletedServers(): Promise<void> {
    const orphans = list
      .all()
      .filter((row) => !servers.find(row.serverId) && !downloadedFileOf(row))
    await list.remove(orphans)
    tidyUpAfter(orphans)
  }

  /** The app can end after a download has got its name and before that is stored. */
  function withTrueState(transfer: Transfer): Transfer {
    const { direction, localUri } = transfer
    if (direction === 'up' || !localUri) return transfer
    return localFiles.exists(localUri)
      ? { ...transfer, state: 'done' }
      : { ...transfer, localUri: null }
  }

  async function resume(): Promise<void> {
    if (launch.signal.aborted) return
    const pending = list.all().filter(isPending)
    // Each server answers once before its rows start, so that a dead one takes no slot.
    uniq(pending.map(({ serverId }) => serverId)).forEach((serverId) => holds.place(serverId, null))
    const updated = list.update(pending.map(withTrueState))

    tidyUpAfter(localFiles.namesIn(WORKING_FOLDERS).map((id) => ({ id })))
    queue.onTryEnded(afterTry)
    connections.onRetry(temporaryFolders.sweep)
    servers.onRemoved(() => purgeDeletedServers().catch(toasts.showError))
    await Promise.all([updated, purgeDeletedServers()])
  }

  async function emptyScratch(): Promise<void> {
    localFiles.remove(SCRATCH_FOLDER)
    localFiles.remove(IOS_UPLOAD_BODIES)
  }

  launch.whenReady(() => emptyScratch().catch(toasts.showError))
  list.restored.then(resume).catch(toasts.showError)

  return { tidyUpAfter }
}
