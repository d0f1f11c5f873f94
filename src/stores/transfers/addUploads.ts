import { memoize } from 'es-toolkit'
import pLimit from 'p-limit'

import { assertDestination } from '@/lib/files/guards'
import { spellingsOf } from '@/lib/files/names'
import { childPath, isWithin, nameOf, parentOf } from '@/lib/files/paths'
import { versionOf } from '@/lib/transfers/fileChecks'
import { assertFreeSpace } from '@/lib/transfers/freeSpace'
import { assertCountAllowed } from '@/lib/transfers/limits'
import { isLocalPath, SCRATCH_FOLDER, workingFolderOf } from '@/lib/transfers/localPaths'
import { type PlannedUpload, planUploads } from '@/lib/transfers/planUploads'
import { isSetback } from '@/lib/transfers/setbacks'
import { isPending, newTransfer, newReplacement, stagedPathOf } from '@/lib/transfers/transfer'
import type { Base } from '@/stores/createBase'
import type { AskAboutClash } from '@/types/clashes'
import type { FileEntry, Place } from '@/types/files'
import type { PickedFile } from '@/types/localFiles'
import type { Transfer } from '@/types/transfers'

import type { Holds } from './holds'
import { clientOf } from './run'
import type { TransferList } from './transferList'

/** Resolves to the rows that were queued, without those skipped, or to null if the user cancels. */
export type AddUploads = (
  folder: Place,
  files: PickedFile[],
  ask: AskAboutClash,
) => Promise<Transfer[] | null>

export function createAddUploads(base: Base, list: TransferList, holds: Holds): AddUploads {
  const { localFiles, createId } = base.services
  // Names are given out for one batch at a time, so that two cannot pick the same one.
  const inTurnOn = memoize((_serverId: string) => pLimit(1))

  /** Offline, nothing is found. DSM refuses a taken name, so the question then comes later. */
  async function lookUp(serverId: string, paths: string[]): Promise<(FileEntry | null)[]> {
    try {
      return await clientOf(base, serverId).lookUp(paths)
    } catch (error) {
      if (!isSetback(error)) throw error
      holds.place(serverId, error)
      return []
    }
  }

  async function find({ serverId, path }: Place, names: string[]): Promise<Map<string, FileEntry>> {
    const asked = names.flatMap((name) => spellingsOf(name).map((spelling) => ({ name, spelling })))
    const paths = asked.map(({ spelling }) => childPath(path, spelling))
    const entries = await lookUp(serverId, paths)

    const found = new Map<string, FileEntry>()
    for (const [index, entry] of entries.entries()) {
      if (entry && !found.has(asked[index].name)) found.set(asked[index].name, entry)
    }
    return found
  }

  function reservedNamesIn({ serverId, path }: Place): string[] {
    return list
      .all()
      .filter((row) => row.direction === 'up' && row.serverId === serverId && isPending(row))
      .filter(({ remotePath }) => parentOf(remotePath) === path)
      .map(({ remotePath }) => nameOf(remotePath))
  }

  function toRow({ serverId, path }: Place, { file, name, existing }: PlannedUpload): Transfer {
    const isSentInPlace = !isLocalPath(file.uri) && name === file.name
    return newTransfer({
      id: createId(),
      serverId,
      direction: 'up',
      remotePath: childPath(path, name),
      localUri: isSentInPlace ? file.uri : null,
      bytesTotal: file.size,
      mtime: file.mtime || base.services.clock.now(),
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
      return await inTurnOn(folder.serverId)(add, folder, files, ask)
    } finally {
      const copies = files.filter(({ uri }) => isWithin(uri, SCRATCH_FOLDER))
      copies.forEach(({ uri }) => localFiles.remove(uri))
    }
  }
}
