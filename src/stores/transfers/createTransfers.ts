import { assertDownloadable } from '@/lib/api/dsm/fileStation/download'
import { nameOf, parentOf } from '@/lib/files/paths'
import { singleFlight } from '@/lib/singleFlight'
import { assertCountAllowed } from '@/lib/transfers/limits'
import {
  canCancel,
  canRetry,
  downloadedFileOf,
  isPending,
  newReplacement,
  newTransfer,
  sourceOf,
} from '@/lib/transfers/transfer'
import type { CoreDeps } from '@/stores/coreDeps'
import type { AskAboutClash } from '@/types/clashes'
import type { FileEntry } from '@/types/files'
import type { Transfer } from '@/types/transfers'

import { type AddUploads, createAddUploads } from './addUploads'
import { createQueue } from './queue'
import { createDownloadRunner } from './runDownload'
import { runReplacement } from './runReplacement'
import { runUpload } from './runUpload'
import { createTemporaryFolders } from './temporaryFolders'
import type { TransferAttempt } from './transferAttempt'
import { startTransferCleanup } from './transferCleanup'
import { createTransferList, type TransferList } from './transferList'
import { startTransferNotices } from './transferNotices'
import { createWaitingServers, type WaitingServers } from './waitingServers'

/**
 * The one queue of uploads and downloads, for all servers. An action skips rows that it does not
 * apply to.
 */
export interface Transfers extends Pick<TransferList, 'store' | 'find' | 'all' | 'restored'> {
  waitReasons: WaitingServers['reasons']
  /** The paths on that NAS of the transfers that are queued or running. */
  pendingPathsOn: (serverId: string) => string[]
  upload: AddUploads
  download: (serverId: string, entries: FileEntry[]) => Promise<Transfer[]>
  cancel: (ids: string[]) => Promise<void>
  retry: (ids: string[]) => Promise<void>
  /** For an upload that failed on a taken name: asks what to do, and queues it as a new row. */
  decideAgain: (id: string, ask: AskAboutClash) => Promise<void>
  /** Takes rows that have ended off the list. Downloaded files stay unless they are asked for too. */
  remove: (ids: string[], options?: { withFiles: boolean }) => Promise<void>
}

export function createTransfers(deps: CoreDeps): Transfers {
  const { localFiles, createId } = deps.services
  const list = createTransferList(deps)
  const rowsOf = (ids: string[]) => ids.flatMap((id) => list.find(id) ?? [])
  const pendingPathsOn = (serverId: string) =>
    list
      .all()
      .filter((row) => row.serverId === serverId && isPending(row))
      .map((row) => row.remotePath)
  const waitingServers = createWaitingServers(
    deps,
    (serverId) => pendingPathsOn(serverId).length > 0,
  )
  const queue = createQueue(deps, list, waitingServers, perform)
  const temporaryFolders = createTemporaryFolders(
    deps,
    (id) => queue.isRunning(id) || rowsOf([id]).some(isPending),
  )
  const { cleanUpAfter } = startTransferCleanup(deps, {
    list,
    queue,
    waitingServers,
    temporaryFolders,
  })
  const upload = createAddUploads(deps, list, waitingServers)
  const runDownload = createDownloadRunner()
  startTransferNotices(deps, list)

  function perform(attempt: TransferAttempt): Promise<void> {
    const { direction, replacement, remotePath } = attempt.transfer
    if (direction === 'down') return runDownload(attempt)
    if (replacement) return runReplacement(attempt, replacement, temporaryFolders)
    return runUpload(attempt, remotePath)
  }

  /** The temporary folder of the last try is being deleted, so the next try gets its own. */
  function requeued(row: Transfer): Transfer {
    const replacement = row.replacement && newReplacement(row.replacement.oldVersion, createId())
    return { ...row, state: 'queued', error: null, bytesDone: 0, replacement }
  }

  const remove: Transfers['remove'] = async (ids, options) => {
    const rows = rowsOf(ids).filter((row) => !isPending(row))
    const files = options?.withFiles ? rows.flatMap((row) => downloadedFileOf(row) ?? []) : []
    files.forEach((path) => localFiles.remove(path))
    await list.remove(rows).finally(() => cleanUpAfter(rows))
  }

  async function decideAgain(id: string, ask: AskAboutClash): Promise<void> {
    const row = list.find(id)
    if (row?.direction !== 'up' || !canRetry(row)) return
    const { serverId, remotePath, bytesTotal: size, mtime } = row
    const file = { uri: sourceOf(row), name: nameOf(remotePath), size, mtime }
    const queued = await upload({ serverId, path: parentOf(remotePath) }, [file], ask)
    if (queued) await remove([id])
  }

  return {
    store: list.store,
    find: list.find,
    all: list.all,
    restored: list.restored,
    waitReasons: waitingServers.reasons,
    pendingPathsOn,
    upload,
    remove,

    async download(serverId, entries) {
      await list.restored
      assertCountAllowed(list.all().length + entries.length)
      entries.forEach(({ path }) => assertDownloadable(path))
      const rows = entries.map(({ path: remotePath, isDir: isFolder, size: bytesTotal }) =>
        newTransfer({
          id: createId(),
          serverId,
          direction: 'down',
          remotePath,
          isFolder,
          bytesTotal,
        }),
      )
      // The listing may be an old one, so the server has to answer before its rows take slots.
      waitingServers.add(serverId, null)
      await list.add(rows)
      return rows
    },

    async cancel(ids) {
      const rows = rowsOf(ids).filter(canCancel)
      const cancelled = rows.map((row): Transfer => ({ ...row, state: 'cancelled', error: null }))
      await list.update(cancelled).finally(() => cleanUpAfter(rows))
    },

    retry: (ids) => list.update(rowsOf(ids).filter(canRetry).map(requeued)),

    // A second call waits for the first, so that a double tap does not queue the file twice.
    decideAgain: singleFlight(decideAgain),
  }
}
