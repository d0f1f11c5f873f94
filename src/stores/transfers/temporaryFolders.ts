import * as v from 'valibot'

import { appError } from '@/lib/errorCodes'
import { describeError } from '@/lib/errors'
import { nameOf, parentOf } from '@/lib/files/paths'
import { LIST_LABEL } from '@/lib/transfers/storedTransfer'
import type { CoreDeps } from '@/stores/coreDeps'
import { readWithRetry } from '@/stores/servers/serverBackoff'
import type { ServerPath } from '@/types/files'

import { awaitJob, clientUnlessStopped } from './transferAttempt'

const NO_TRANSFER = ''

const folderSchema = v.object({ transferId: v.string(), serverId: v.string(), path: v.string() })

type TemporaryFolder = v.InferOutput<typeof folderSchema>

/** Remembers each folder that a transfer makes on a NAS, until it has been deleted. */
export interface TemporaryFolders {
  /** Call it before the folder is made. */
  add: (folder: TemporaryFolder) => Promise<void>
  /** For a folder or file that `work` makes, and that is not needed afterwards or after a restart. */
  keepDuring: <Result>(folder: ServerPath, work: () => Promise<Result>) => Promise<Result>
  /** Starts to delete those that no transfer needs any longer. */
  deleteUnused: () => void
}

export function createTemporaryFolders(
  deps: CoreDeps,
  isNeededBy: (transferId: string) => boolean,
): TemporaryFolders {
  const { storageRegistry, lifecycle, toasts, servers, connections, folderChanges } = deps
  const folders = new Map<string, TemporaryFolder>()
  const inUse = new Set<string>()
  const beingDeleted = new Set<string>()
  const failedToDelete = new Set<string>()
  const stored = storageRegistry.register({
    key: 'transfers.temporaryFolders',
    label: LIST_LABEL,
    version: 1,
    schema: v.array(folderSchema),
    isCache: true,
    onLoad: (list) => list.forEach((folder) => folders.set(folder.path, folder)),
  })
  const save = () => stored.save([...folders.values()])

  function add(folder: TemporaryFolder): Promise<void> {
    folders.set(folder.path, folder)
    return save()
  }

  async function exists({ serverId, path }: TemporaryFolder): Promise<boolean> {
    const [entry] = await clientUnlessStopped(deps, serverId).lookUp([path])
    return entry !== null
  }

  /** Safe to repeat: it first looks for the folder, and for a delete that is already under way. */
  async function deleteFolder(folder: TemporaryFolder): Promise<void> {
    const { serverId, path } = folder
    if (!(await exists(folder))) return
    const [earlierJob] = await clientUnlessStopped(deps, serverId).findJobs('delete', [path])
    const jobId =
      earlierJob ?? (await clientUnlessStopped(deps, serverId).startJob('delete', [path]))
    await awaitJob(deps, serverId, jobId)
    if (await exists(folder)) throw appError('notFinished')
  }

  async function deleteOrReport(folder: TemporaryFolder): Promise<void> {
    const { serverId, path } = folder
    beingDeleted.add(path)
    try {
      if (servers.find(serverId)) await readWithRetry(deps, serverId, () => deleteFolder(folder))
      folders.delete(path)
    } catch (error) {
      // A folder that has been forgotten meanwhile belonged to a server that was deleted.
      if (lifecycle.signal.aborted || !folders.has(path)) return
      failedToDelete.add(path)
      toasts.showFailure(`${path} was left behind. ${describeError(error)}`)
    } finally {
      beingDeleted.delete(path)
    }
    if (lifecycle.signal.aborted) return
    folderChanges.emit({ serverId, path: parentOf(path) })
    await save()
  }

  async function forgetServer(serverId: string): Promise<void> {
    const itsFolders = [...folders.values()].filter((folder) => folder.serverId === serverId)
    itsFolders.forEach(({ path }) => folders.delete(path))
    if (itsFolders.length > 0) await save()
  }

  function deleteUnused(): void {
    for (const folder of folders.values()) {
      const { path, transferId } = folder
      const isNeeded = inUse.has(path) || isNeededBy(transferId)
      const isDue = !isNeeded && !beingDeleted.has(path) && !failedToDelete.has(path)
      if (isDue) deleteOrReport(folder).catch(toasts.showError)
    }
  }

  servers.onDiscardWork((serverId) => forgetServer(serverId).catch(toasts.showError))
  deps.hiddenFolders.addSource(() =>
    [...folders.keys()].filter((path) => !failedToDelete.has(path)).map(nameOf),
  )
  // A delete that failed is tried again after Retry, a new network, a new password or a restart.
  connections.onRetry(() => failedToDelete.clear())

  return {
    deleteUnused,
    add,
    async keepDuring(folder, work) {
      inUse.add(folder.path)
      try {
        await add({ ...folder, transferId: NO_TRANSFER })
        return await work()
      } finally {
        inUse.delete(folder.path)
        deleteUnused()
      }
    },
  }
}
