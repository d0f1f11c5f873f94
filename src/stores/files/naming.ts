import { quoteName } from '@/lib/files/describeEntry'
import { parseTypedName } from '@/lib/files/names'
import { childPath, nameOf, parentOf } from '@/lib/files/paths'
import { createFolderUnlessTaken, pathAfterRename, renameUnlessTaken } from '@/lib/files/typedNames'
import type { CoreDeps } from '@/stores/coreDeps'
import type { ServerPath } from '@/types/files'
import type { Move } from '@/types/jobs'
import type { NasClient } from '@/types/nasClient'

/** The changes that take one typed name and one request, and so are no jobs. */
export interface Naming {
  /** Resolves to the new path, and offers Undo in a toast. */
  rename: (item: ServerPath, typedName: string) => Promise<string>
  createFolder: (parent: ServerPath, typedName: string) => Promise<string>
}

export function createNaming(deps: CoreDeps, undo: (id: string) => Promise<unknown>): Naming {
  const { services, toasts, connections, history, pathGuard, folderChanges, pathChanges } = deps

  /** Their folder is read again after a failure too, since that may mean that its rows are stale. */
  async function changeNames<Result>(
    serverId: string,
    paths: string[],
    change: (client: NasClient) => Promise<Result>,
  ): Promise<Result> {
    const workId = services.createId()
    pathGuard.claim(workId, { serverId, kind: 'rename', reads: [], changes: paths })
    try {
      return await change(connections.clientFor(serverId))
    } finally {
      pathGuard.release(workId)
      folderChanges.emit({ serverId, path: parentOf(paths[0]) })
    }
  }

  async function recordRename(serverId: string, move: Move): Promise<void> {
    const id = services.createId()
    const names = { name: nameOf(move.source), newName: nameOf(move.target) }
    const from = { serverId, path: parentOf(move.source) }
    await history.add(
      { id, action: 'rename', ...names, from, to: null, counts: { done: 1 } },
      { moves: [move], newFolders: [], lostCount: 0 },
    )
    const onPress = () => void undo(id).catch(toasts.showError)
    toasts.show(`Renamed to ${quoteName(move.target)}`, { label: 'Undo', onPress })
  }

  return {
    async rename({ serverId, path }, typedName) {
      const newPath = pathAfterRename(path, typedName)
      if (newPath === path) return path
      const move = await changeNames(serverId, [path, newPath], (client) =>
        renameUnlessTaken(client, path, newPath),
      )
      pathChanges.emit({ serverId, newPaths: new Map([[path, newPath]]) })
      await recordRename(serverId, move)
      return newPath
    },

    async createFolder({ serverId, path: parent }, typedName) {
      const path = childPath(parent, parseTypedName(typedName))
      return changeNames(serverId, [path], (client) => createFolderUnlessTaken(client, path))
    },
  }
}
