import { noop } from 'es-toolkit'

import { cancelledError } from '@/lib/api/nasError'
import { numberedName } from '@/lib/files/freeName'
import { comparablePath } from '@/lib/files/paths'
import { DOWNLOADS_FOLDER, workingFolderOf } from '@/lib/transfers/localPaths'
import { nameOfTransfer } from '@/lib/transfers/transfer'
import { createQuickPolls } from '@/lib/waiting'
import type { LocalFiles, LocalPath } from '@/types/localFiles'
import type { DownloadResult } from '@/types/transfers'

import type { TransferAttempt } from './transferAttempt'

export function createDownloadRunner(
  localFiles: LocalFiles,
): (attempt: TransferAttempt) => Promise<void> {
  const reserved = new Set<string>()
  const lastNumbers = new Map<string, number>()
  const isTaken = (path: LocalPath) => localFiles.exists(path) || reserved.has(comparablePath(path))

  /** It counts on from the last number given, so many namesakes do not each check all the others. */
  function freePathFor(name: string): LocalPath {
    const pathOf = (number: number) => `${DOWNLOADS_FOLDER}/${numberedName(name, number)}`
    if (!isTaken(pathOf(1))) return pathOf(1)
    const last = lastNumbers.get(name)
    let number = last && isTaken(pathOf(last)) ? last + 1 : 2
    while (isTaken(pathOf(number))) number += 1
    lastNumbers.set(name, number)
    return pathOf(number)
  }

  return async (attempt) => {
    const { transfer, signal, patch } = attempt
    const file = `${workingFolderOf(transfer.id)}/file`
    const { wasChanging } = localFiles.exists(file) ? transfer : await fetchTo(file, attempt)

    const localUri = freePathFor(nameOfTransfer(transfer))
    reserved.add(comparablePath(localUri))
    try {
      // The name is stored first, so that the next launch can tell whether the move took place.
      await patch({ localUri, bytesTotal: localFiles.sizeOf(file) ?? 0, wasChanging })
      if (signal.aborted) throw cancelledError()
      await localFiles.move(file, localUri)
    } catch (error) {
      await patch({ localUri: null })
      throw error
    } finally {
      reserved.delete(comparablePath(localUri))
    }
  }
}

function fetchTo(file: LocalPath, attempt: TransferAttempt): Promise<DownloadResult> {
  const { transfer, nas, signal, onProgress, releaseSlot } = attempt
  const { remotePath, isFolder, wasStarted, bytesTotal: size, mtime } = transfer
  if (isFolder) return fetchZipTo(file, attempt)
  const listed = wasStarted || !mtime ? undefined : { size, mtime }
  return nas().download(remotePath, file, { signal, onProgress, listed, onFetched: releaseSlot })
}

/** A zip has no known size. That of its folder stands in, for the progress and for mobile data. */
async function fetchZipTo(file: LocalPath, attempt: TransferAttempt): Promise<DownloadResult> {
  const { deps, transfer, nas, signal } = attempt
  const counting = new AbortController()
  let folderBytes = transfer.bytesTotal

  async function countSize(): Promise<void> {
    const pause = createQuickPolls(deps.services.clock, counting.signal)
    folderBytes = (await nas().measureFolder(transfer.remotePath, pause)).bytes
    if (!counting.signal.aborted) await attempt.patch({ bytesTotal: folderBytes })
  }

  function onProgress(bytesDone: number): void {
    attempt.onProgress(bytesDone, folderBytes > 0 ? Math.max(folderBytes, bytesDone) : 0)
  }

  if (folderBytes === 0) countSize().catch(noop)
  try {
    return await nas().download(transfer.remotePath, file, { signal, onProgress })
  } finally {
    counting.abort()
  }
}
