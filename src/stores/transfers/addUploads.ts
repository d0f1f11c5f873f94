import pLimit from 'p-limit'

import { assertDestination } from '@/lib/files/guards'
import { childPath, isWithin, nameOf } from '@/lib/files/paths'
import { createPacer } from '@/lib/inSteps'
import { assertCountAllowed } from '@/lib/transfers/limits'
import { isLocalPath, SCRATCH_FOLDER, workingFolderOf } from '@/lib/transfers/localPaths'
import { keyOfPlace, numberedPlace, type WantedUpload } from '@/lib/transfers/planUploads'
import { newTransfer } from '@/lib/transfers/transfer'
import { uploadName } from '@/lib/transfers/uploadName'
import type { CoreDeps } from '@/stores/coreDeps'
import type { AskAboutClash } from '@/types/clashes'
import type { ServerPath } from '@/types/files'
import type { PickedFile } from '@/types/localFiles'
import type { Transfer } from '@/types/transfers'

import type { CheckNames } from './nameCheck'
import { stageFile } from './stagedFiles'
import type { TransferList } from './transferList'
import type { TransferPaths } from './transferPaths'

/**
 * The rows are stored and shown before the NAS is asked about their names. It resolves to those that
 * were queued in the end, so to none if the user cancels.
 */
export type AddUploads = (
  folder: ServerPath,
  files: PickedFile[],
  ask: AskAboutClash,
) => Promise<Transfer[]>

interface Parts {
  list: TransferList
  paths: TransferPaths
  checkNames: CheckNames
}

export function createAddUploads(deps: CoreDeps, { list, paths, checkNames }: Parts): AddUploads {
  const { localFiles, clock, createId } = deps.services
  // Rows are added for one pick at a time, so that two cannot be given the same name.
  const oneAtATime = pLimit(1)

  function toRow({ serverId, path }: ServerPath, file: PickedFile): Transfer {
    const isSentInPlace = !isLocalPath(file.uri) && nameOf(path) === file.name
    return newTransfer({
      id: createId(),
      serverId,
      direction: 'up',
      remotePath: path,
      localUri: isSentInPlace ? file.uri : null,
      bytesTotal: file.size,
      mtime: file.mtime || clock.now(),
      isCheckingName: true,
    })
  }

  /** A file whose name another upload has is listed under a number, until its check has ended. */
  function toUploads(folder: ServerPath, files: PickedFile[]): Promise<WantedUpload[]> {
    const { mapInSteps } = createPacer(clock, deps.lifecycle.signal)
    const rowsByPlace = new Map<string, Transfer>()
    const lastNumbers = new Map<string, number>()

    function uploadAt(place: ServerPath): Transfer | undefined {
      const holder = paths.holderOf(place)
      const pending = holder === undefined ? undefined : list.find(holder)
      return pending?.direction === 'up' ? pending : rowsByPlace.get(keyOfPlace(place))
    }

    return mapInSteps(files, (file) => {
      const place = { ...folder, path: childPath(folder.path, uploadName(file.name)) }
      // This throws the guard's refusal, which names the file.
      if (paths.isFolderInUse(folder)) paths.claim(toRow(place, file))

      const rival = uploadAt(place)
      let number = lastNumbers.get(place.path) ?? 1
      while (rival && uploadAt(numberedPlace(place, number))) number += 1
      lastNumbers.set(place.path, number)
      const listedPlace = numberedPlace(place, number)
      const row = { ...toRow(listedPlace, file), mayBeRepeat: rival?.bytesTotal === file.size }
      rowsByPlace.set(keyOfPlace(listedPlace), row)
      return { row, place, rival }
    })
  }

  async function addRows(folder: ServerPath, files: PickedFile[]): Promise<WantedUpload[]> {
    assertDestination(folder.path)
    assertCountAllowed(list.all().length + files.length)
    const uploads = await toUploads(folder, files)
    const rows = uploads.map(({ row }) => row)
    try {
      for (const [index, row] of rows.entries()) {
        if (!row.localUri) await stageFile(deps.services, files[index].uri, row)
      }
      await list.add(rows)
      return uploads
    } catch (error) {
      rows.forEach(({ id }) => localFiles.remove(workingFolderOf(id)))
      throw error
    }
  }

  function removePickersCopies(files: PickedFile[]): void {
    const copies = files.filter(({ uri }) => isWithin(uri, SCRATCH_FOLDER))
    copies.forEach(({ uri }) => localFiles.remove(uri))
  }

  return async (folder, files, ask) => {
    await list.restored
    try {
      const uploads = await oneAtATime(addRows, folder, files)
      await checkNames(uploads, ask, list.remove)
      const rows = list.findAll(uploads.map(({ row }) => row.id))
      return rows.filter(({ state }) => state !== 'cancelled')
    } finally {
      removePickersCopies(files)
    }
  }
}
