import { memoize } from 'es-toolkit'
import pLimit from 'p-limit'

import { isTransient } from '@/lib/api/nasError'
import { assertDestination } from '@/lib/files/guards'
import { spellingsOf } from '@/lib/files/names'
import { childPath, isWithin, nameOf, parentOf } from '@/lib/files/paths'
import { versionOf } from '@/lib/transfers/fileChecks'
import { assertCountAllowed, assertFreeSpace } from '@/lib/transfers/limits'
import { isLocalPath, SCRATCH_FOLDER, workingFolderOf } from '@/lib/transfers/localPaths'
import { type PlannedUpload, planUploads } from '@/lib/transfers/planUploads'
import { isPending, newReplacement, newTransfer, stagedPathOf } from '@/lib/transfers/transfer'
import type { CoreDeps } from '@/stores/coreDeps'
import type { AskAboutClash } from '@/types/clashes'
import type { FileEntry, ServerPath } from '@/types/files'
import type { PickedFile } from '@/types/localFiles'
import type { Transfer } from '@/types/transfers'

import { clientUnlessStopped } from './transferAttempt'
import type { TransferList } from './transferList'
import type { WaitingServers } from './waitingServers'

/** Resolves to the rows that were queued, without those skipped, or to null if the user cancels. */
export type AddUploads = (
  folder: ServerPath,
  files: PickedFile[],
  ask: AskAboutClash,
) => Promise<Transfer[] | null>

export function createAddUploads(
  deps: CoreDeps,
  list: TransferList,
  waitingServers: WaitingServers,
): AddUploads {
  const { localFiles, createId } = deps.services
  // Names are given out for one batch at a time, so that two cannot pick the same one.
  const queueFor = memoize((_serverId: string) => pLimit(1))

  /** Finds no clash while offline. DSM refuses a taken name, so the user is then asked later. */
  async function lookUp(serverId: string, paths: string[]): Promise<(FileEntry | null)[]> {
    try {
      return await clientUnlessStopped(deps, serverId).lookUp(paths)
    } catch (error) {
      if (!isTransient(error)) throw error
      waitingServers.add(serverId, error)
      return []
    }
  }

  async function find(
    { serverId, path }: ServerPath,
    names: string[],
  ): Promise<Map<string, FileEntry>> {
    const asked = names.flatMap((name) => spellingsOf(name).map((spelling) => ({ name, spelling })))
    const paths = asked.map(({ spelling }) => childPath(path, spelling))
    const entries = await lookUp(serverId, paths)

    const found = new Map<string, FileEntry>()
    for (const [index, entry] of entries.entries()) {
      if (entry && !found.has(asked[index].name)) found.set(asked[index].name, entry)
    }
    return found
  }

  function reservedNamesIn({ serverId, path }: ServerPath): string[] {
    return list
      .all()
      .filter((row) => row.direction === 'up' && row.serverId === serverId && isPending(row))
      .filter(({ remotePath }) => parentOf(remotePath) === path)
      .map(({ remotePath }) => nameOf(remotePath))
  }

  function toRow(
    { serverId, path }: ServerPath,
    { file, name, existing }: PlannedUpload,
  ): Transfer {
    const isSentInPlace = !isLocalPath(file.uri) && name === file.name
    return newTransfer({
      id: createId(),
      serverId,
      direction: 'up',
      remotePath: childPath(path, name),
      localUri: isSentInPlace ? file.uri : null,
      bytesTotal: file.size,
      mtime: file.mtime || deps.services.clock.now(),
      replacement: existing ? newReplacement(versionOf(existing), createId()) : null,
    })
  }

  async function stage({ uri, size }: PickedFile, row: Transfer): Promise<void> {
    if (row.localUri) return
    if (isLocalPath(uri)) return localFiles.move(uri, stagedPathOf(row))
    assertFreeSpace(localFiles, size)
    await localFiles.copy(uri, stagedPathOf(row))
  }

  const add: AddUploads = async (folder, files, ask) => {
    assertDestination(folder.path)
    assertCountAllowed(list.all().length + files.length)
    const reservedNames = reservedNamesIn(folder)
    const destination = { reservedNames, find: (names: string[]) => find(folder, names) }
    const planned = await planUploads(files, destination, ask)
    if (!planned) return null

    const rows = planned.map((upload) => toRow(folder, upload))
    try {
      for (const [index, row] of rows.entries()) await stage(planned[index].file, row)
      await list.add(rows)
      return rows
    } catch (error) {
      rows.forEach(({ id }) => localFiles.remove(workingFolderOf(id)))
      throw error
    }
  }

  return async (folder, files, ask) => {
    await list.restored
    try {
      return await queueFor(folder.serverId)(add, folder, files, ask)
    } finally {
      const copies = files.filter(({ uri }) => isWithin(uri, SCRATCH_FOLDER))
      copies.forEach(({ uri }) => localFiles.remove(uri))
    }
  }
}
