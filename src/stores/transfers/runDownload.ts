import pLimit from 'p-limit'

import { cancelledError } from '@/lib/api/nasError'
import { freeName } from '@/lib/files/freeName'
import { DOWNLOADS_FOLDER, workingFolderOf } from '@/lib/transfers/localPaths'
import { nameOfTransfer } from '@/lib/transfers/transfer'
import type { LocalPath } from '@/types/localFiles'

import type { TransferAttempt } from './transferAttempt'

export function createDownloadRunner(): (attempt: TransferAttempt) => Promise<void> {
  // Names are given one at a time, so that two downloads cannot both pick the same free name.
  const oneAtATime = pLimit(1)

  return async (attempt) => {
    const { deps, transfer, nas, signal, onProgress } = attempt
    const checkedFile = `${workingFolderOf(transfer.id)}/file`
    if (!deps.services.localFiles.exists(checkedFile)) {
      await nas().download(transfer.remotePath, checkedFile, { signal, onProgress })
    }
    await oneAtATime(giveName, attempt, checkedFile)
  }
}

/** The name is stored first, so that the next launch can tell whether the move took place. */
async function giveName(
  { deps, transfer, signal, patch }: TransferAttempt,
  file: LocalPath,
): Promise<void> {
  const { localFiles } = deps.services
  const pathOf = (name: string) => `${DOWNLOADS_FOLDER}/${name}`
  const preferredName = nameOfTransfer(transfer)
  const localUri = pathOf(freeName(preferredName, (name) => localFiles.exists(pathOf(name))))

  await patch({ localUri, bytesTotal: localFiles.sizeOf(file) ?? 0 })
  try {
    if (signal.aborted) throw cancelledError()
    await localFiles.move(file, localUri)
  } catch (error) {
    await patch({ localUri: null })
    throw error
  }
}
