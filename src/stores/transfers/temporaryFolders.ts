import * as v from 'valibot'

import { hasKind, needsUser } from '@/lib/api/nasError'
import { describeError } from '@/lib/errors'
import { parentOf } from '@/lib/files/paths'
import { isSetback } from '@/lib/transfers/setbacks'
import type { Base } from '@/stores/createBase'

import { awaitJob, clientOf } from './run'

const WAITS_MS = [0, 2000, 10_000, 30_000, 60_000]

const folderSchema = v.object({ transferId: v.string(), serverId: v.string(), path: v.string() })

type TemporaryFolder = v.InferOutput<typeof folderSchema>

/** Remembers the folders that Replace makes on a NAS until they are gone, even past their rows. */
export interface TemporaryFolders {
  /** Call it before the folder is made. */
  note: (folder: TemporaryFolder) => Promise<void>
  /** Starts to delete those that no transfer needs any longer. */
  sweep: () => void
}

export function createTemporaryFolders(
  base: Base,
  isNeededBy: (transferId: string) => boolean,
): TemporaryFolders {
  const { services, shelf, launch, toasts, servers, connections, folderChanges } = base
  const folders = new Map<string, TemporaryFolder>()
  const beingDeleted = new Set<string>()
  const givenUp = new Set<string>()
  const stored = shelf.add({
    key: 'transfers.temporaryFolders',
    label: 'list of transfers',
    version: 1,
    schema: v.array(folderSchema),
    isCache: true,
    onLoad: (list) => list.forEach((folder) => folders.set(folder.path, folder)),
  })
  const save = () => stored.save([...folders.values()])

  async function exists({ serverId, path }: TemporaryFolder): Promise<boolean> {
    if (!servers.find(serverId)) return false
    const [entry] = await clientOf(base, serverId).lookUp([path])
    return entry !== null
  }

  /** Resolves to whether the folder is gone. */
  async function tryToDelete(folder: TemporaryFolder): Promise<boolean> {
    const { serverId, path } = folder
    if (!(await exists(folder))) return true
    const [earlierJob] = await clientOf(base, serverId).findJobs('delete', [path])
    const jobId = earlierJob ?? (await clientOf(base, serverId).startJob('delete', [path]))
    await awaitJob(base, serverId, jobId)
    return !(await exists(folder))
  }

  async function deleteFolder(folder: TemporaryFolder): Promise<void> {
    for (const waitMs of WAITS_MS) {
      await services.clock.wait(waitMs, launch.signal)
      const isGone = await tryToDelete(folder).catch((error) => {
        // After "Sign in failed" the password is still good, so a few more tries risk no ban.
        const mayPass = hasKind(error, 'signInFailed') || (isSetback(error) && !needsUser(error))
        if (mayPass) return false
        throw error
      })
      if (launch.signal.aborted) return
      if (isGone) return forget(folder)
    }
  }

  function forget({ serverId, path }: TemporaryFolder): Promise<void> {
    folders.delete(path)
    folderChanges.emit({ serverId, path: parentOf(path) })
    return save()
  }

  async function takeCareOf(folder: TemporaryFolder): Promise<void> {
    const { path } = folder
    beingDeleted.add(path)
    try {
      await deleteFolder(folder)
    } catch (error) {
      toasts.show(`${path} was left behind. ${describeError(error)}`)
    }
    beingDeleted.delete(path)
    if (folders.has(path)) givenUp.add(path)
  }

  function sweep(): void {
    for (const folder of folders.values()) {
      const { path, transferId } = folder
      const isDue = !beingDeleted.has(path) && !givenUp.has(path) && !isNeededBy(transferId)
      if (isDue) void takeCareOf(folder)
    }
  }

  // What was given up gets another chance on a new network, with a new password, or at launch.
  connections.onRetry(() => givenUp.clear())

  return {
    sweep,
    note(folder) {
      folders.set(folder.path, folder)
      return save()
    },
  }
}
