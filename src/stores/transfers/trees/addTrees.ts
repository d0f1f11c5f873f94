import { compact } from 'es-toolkit'

import { describeItems } from '@/lib/files/describeEntry'
import { notFoundError } from '@/lib/files/fileErrors'
import { assertDestination, assertItems, assertRemovable } from '@/lib/files/guards'
import { comparablePath, outermost } from '@/lib/files/paths'
import { assertCountAllowed } from '@/lib/transfers/limits'
import { isPending, newTransfer } from '@/lib/transfers/transfer'
import { planTargets } from '@/lib/transfers/trees/planTargets'
import { newTree } from '@/lib/transfers/trees/tree'
import type { CoreDeps } from '@/stores/coreDeps'
import type { TransferList } from '@/stores/transfers/transferList'
import type { TransferPaths } from '@/stores/transfers/transferPaths'
import type { AskAboutClash } from '@/types/clashes'
import type { FileEntry, ServerPath } from '@/types/files'
import type { Clipboard } from '@/types/jobs'
import type { Transfer } from '@/types/transfers'
import type { BetweenServersPrompts, FolderSizes, TreeTarget } from '@/types/trees'

/** Each item becomes one row, whatever it holds. Both resolve to the rows once they are stored. */
export interface AddTrees {
  /** A folder that is already on its way keeps its row. */
  downloadFolders: (
    serverId: string,
    folders: FileEntry[],
    sizes?: FolderSizes,
  ) => Promise<Transfer[]>
  /** Resolves to no rows if the user cancels. */
  sendToServer: (
    items: Clipboard,
    folder: ServerPath,
    ask: AskAboutClash,
    confirm?: BetweenServersPrompts['confirm'],
  ) => Promise<Transfer[]>
}

interface Parts {
  list: TransferList
  paths: TransferPaths
  addRows: (rows: Transfer[]) => Promise<Transfer[]>
}

export function createAddTrees(deps: CoreDeps, { list, paths, addRows }: Parts): AddTrees {
  const { services, servers, identities, connections, toasts } = deps

  function toRow(
    serverId: string,
    { path, isDir, size, mtime }: FileEntry,
    sizes: FolderSizes,
    target: TreeTarget | null,
  ): Transfer {
    return newTransfer({
      id: services.createId(),
      serverId,
      direction: target ? 'across' : 'down',
      remotePath: path,
      isFolder: isDir,
      bytesTotal: sizes[path]?.bytes ?? size,
      mtime,
      tree: newTree(target),
    })
  }

  async function findEntries({ serverId, paths: selected }: Clipboard): Promise<FileEntry[]> {
    const wanted = outermost(selected)
    assertCountAllowed(list.all().length + wanted.length)
    const found = await connections.clientFor(serverId).lookUp(wanted)
    const missing = wanted.filter((_path, index) => !found[index])
    if (missing.length === wanted.length) throw notFoundError()
    if (missing.length > 0) toasts.showFailure(`${describeItems(missing)} could not be found.`)
    return compact(found)
  }

  /** On one NAS, a folder that is copied into itself would never end. */
  function assertNotIntoItself(items: Clipboard, folder: ServerPath): void {
    const onNas = (serverId: string, path: string) =>
      comparablePath(path, servers.find(serverId)?.username)
    const sources = items.paths.map((path) => onNas(items.serverId, path))
    assertDestination(onNas(folder.serverId, folder.path), sources)
  }

  return {
    async downloadFolders(serverId, folders, sizes = {}) {
      await list.restored
      const wanted = new Set(folders.map(({ path }) => path))
      const underWay = list
        .all()
        .filter((row) => row.tree && row.direction === 'down' && isPending(row))
        .filter((row) => row.serverId === serverId && wanted.has(row.remotePath))
      underWay.forEach(({ remotePath }) => wanted.delete(remotePath))
      const rows = folders
        .filter(({ path }) => wanted.has(path))
        .map((folder) => toRow(serverId, folder, sizes, null))
      return [...underWay, ...(await addRows(rows))]
    },

    async sendToServer(items, folder, ask, confirm = async () => ({})) {
      const sourceId = items.serverId
      const isMove = items.mode === 'cut'
      const mayBeOneNas = identities.compareNas(sourceId, folder.serverId) !== 'different'
      if (isMove) assertRemovable(items.paths)
      else assertItems(items.paths)
      assertDestination(folder.path)
      if (mayBeOneNas) assertNotIntoItself(items, folder)

      await list.restored
      const question = { sourceId, entries: await findEntries(items), folder, isMove, mayBeOneNas }
      const sizes = await confirm(question)
      if (!sizes) return []

      const client = connections.clientFor(folder.serverId)
      // In a folder that is in use no name would be free. The guard refuses the row afterwards.
      const isReserved = (path: string) =>
        paths.holderOf({ ...folder, path }) !== undefined && !paths.isFolderInUse(folder)
      const destination = { client, isReserved, now: services.clock.now }
      const targets = (await planTargets(question, destination, ask)) ?? []
      return addRows([...targets].map(([entry, target]) => toRow(sourceId, entry, sizes, target)))
    },
  }
}
