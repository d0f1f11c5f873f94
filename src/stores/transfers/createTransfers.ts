import { assertDownloadable } from '@/lib/api/dsm/fileStation/download'
import { createPacer } from '@/lib/inSteps'
import { assertCountAllowed } from '@/lib/transfers/limits'
import { canRemove, downloadedFileOf, isPending, newTransfer } from '@/lib/transfers/transfer'
import { serverIdsOf } from '@/lib/transfers/trees/tree'
import type { CoreDeps } from '@/stores/coreDeps'
import { saveWhenThereIsRoom } from '@/stores/saveWhenThereIsRoom'
import type { FileEntry } from '@/types/files'
import type { Transfer } from '@/types/transfers'

import { type AddUploads, createAddUploads } from './addUploads'
import { startBackgroundTransfers } from './backgroundTransfers'
import { startCancelChecks } from './cancelChecks'
import { createFullServers, type FullServers } from './fullServers'
import { createNameCheck } from './nameCheck'
import { createQueue } from './queue'
import { createQueueGate, type QueueGate } from './queueGate'
import { createRetry, type RetryTransfers } from './retryTransfers'
import { createDownloadRunner } from './runDownload'
import { runReplacement } from './runReplacement'
import { runUpload } from './runUpload'
import { createTemporaryFolders } from './temporaryFolders'
import type { TransferAttempt } from './transferAttempt'
import { startTransferCleanup } from './transferCleanup'
import { startTransferHistory } from './transferHistory'
import { createTransferList, type TransferList } from './transferList'
import { startTransferNotices } from './transferNotices'
import { createTransferPaths } from './transferPaths'
import { type AddTrees, createAddTrees } from './trees/addTrees'
import { rowIdOf } from './trees/fetchTreeFile'
import { createTreeRunner } from './trees/runTree'
import { createWaitingServers, type WaitingServers } from './waitingServers'

/**
 * The one queue of uploads and downloads, for all servers. An action skips rows that it does not
 * apply to.
 */
export interface Transfers
  extends AddTrees, Pick<TransferList, 'store' | 'find' | 'all' | 'restored'> {
  gate: QueueGate
  waitReasons: WaitingServers['reasons']
  noRoomReasons: FullServers['reasons']
  upload: AddUploads
  /** A folder comes as a zip. Queues none of them if other work is changing one. */
  download: (serverId: string, entries: FileEntry[]) => Promise<Transfer[]>
  cancel: (ids: string[]) => Promise<void>
  retry: RetryTransfers
  /** Takes rows that have ended off the list. Downloaded files stay unless they are asked for too. */
  remove: (ids: string[], options?: { withFiles: boolean }) => Promise<void>
}

export function createTransfers(deps: CoreDeps): Transfers {
  const { localFiles, clock, createId, backgroundWork } = deps.services
  const list = createTransferList(deps)
  const paths = createTransferPaths(deps, list)
  const waitingServers = createWaitingServers(deps, (serverId) =>
    list.all().some((row) => serverIdsOf(row).includes(serverId) && isPending(row)),
  )
  const fullServers = createFullServers(deps, list)
  const gate = createQueueGate(deps, list)
  const queue = createQueue(deps, { list, gate, waitingServers, fullServers }, perform)
  const temporaryFolders = createTemporaryFolders(deps, needsTemporaryFolder)
  const { cleanUpAfter } = startTransferCleanup(deps, {
    list,
    queue,
    waitingServers,
    temporaryFolders,
  })
  const checkNames = createNameCheck(deps, { list, paths, waitingServers })
  const runDownload = createDownloadRunner(localFiles)
  const runTree = createTreeRunner(deps, temporaryFolders)
  startCancelChecks(deps, { list, queue, cleanUpAfter })
  startTransferNotices(deps, list)
  startTransferHistory(deps, list)
  if (backgroundWork) startBackgroundTransfers(deps, { list, gate, service: backgroundWork })

  /** The id is that of a row, or of one file of a tree. */
  function needsTemporaryFolder(id: string): boolean {
    const rowId = rowIdOf(id)
    const row = list.find(rowId)
    if (row?.tree && !row.tree.replacements[id]) return false
    return queue.isRunning(rowId) || (!!row && !canRemove(row))
  }

  async function addRows(rows: Transfer[]): Promise<Transfer[]> {
    try {
      await createPacer(clock, deps.lifecycle.signal).mapInSteps(rows, paths.claim)
      // The listing may be an old one, so a server has to answer before its rows take slots.
      rows.flatMap(serverIdsOf).forEach((serverId) => waitingServers.add(serverId, null))
      await list.add(rows)
      return rows
    } catch (error) {
      rows.forEach(paths.release)
      throw error
    }
  }

  async function perform(attempt: TransferAttempt): Promise<void> {
    const { direction, replacement, remotePath, tree } = attempt.transfer
    if (tree) return runTree(attempt, tree)
    if (direction === 'down') return runDownload(attempt)
    if (replacement) return runReplacement(attempt, replacement, temporaryFolders)
    await runUpload(attempt, remotePath)
  }

  return {
    ...createAddTrees(deps, { list, paths, addRows }),
    store: list.store,
    find: list.find,
    all: list.all,
    restored: list.restored,
    gate,
    waitReasons: waitingServers.reasons,
    noRoomReasons: fullServers.reasons,
    upload: createAddUploads(deps, { list, paths, checkNames }),
    retry: createRetry(deps, { list, paths, checkNames }),

    async download(serverId, entries) {
      await list.restored
      assertCountAllowed(list.all().length + entries.length)
      entries.forEach(({ path }) => assertDownloadable(path))
      const rows = entries.map(({ path: remotePath, isDir: isFolder, size: bytesTotal, mtime }) =>
        newTransfer({
          id: createId(),
          serverId,
          direction: 'down',
          remotePath,
          isFolder,
          bytesTotal,
          mtime,
        }),
      )
      return addRows(rows)
    },

    async cancel(ids) {
      const rows = list.findAll(ids).filter(isPending)
      const cancelled = rows.map((row): Transfer => ({
        ...row,
        state: 'cancelled',
        isCheckingName: false,
      }))
      try {
        await list.update(cancelled)
      } catch (error) {
        void saveWhenThereIsRoom(deps, list.flush)
        throw error
      } finally {
        cleanUpAfter(rows)
      }
    },

    async remove(ids, options) {
      const rows = list.findAll(ids).filter(canRemove)
      const files = options?.withFiles ? rows.flatMap((row) => downloadedFileOf(row) ?? []) : []
      files.forEach((path) => localFiles.remove(path))
      await list.remove(rows)
    },
  }
}
