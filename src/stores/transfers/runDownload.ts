import pLimit from 'p-limit'

import { cancelledError } from '@/lib/api/nasError'
import { freeName } from '@/lib/files/freeName'
import { DOWNLOADS_FOLDER, workingFolderOf } from '@/lib/transfers/localPaths'
import { nameOfTransfer } from '@/lib/transfers/transfer'
import type { LocalPath } from '@/types/localFiles'

import type { Run } from './run'

export function createDownloadRunner(): (run: Run) => Promise<void> {
  // Or two files could be given the same name.
  const oneAtATime = pLimit(1)

  return async (run) => {
    const { base, transfer, nas, signal, onProgress } = run
    const checkedFile = `${workingFolderOf(transfer.id)}/file`
    if (!base.services.localFiles.exists(checkedFile)) {
      await nas().download(transfer.remotePath, checkedFile, { signal, onProgress })
    }
    await oneAtATime(giveName, run, checkedFile)
  }
}

/** The name is stored first, so that the next launch can tell whether the move took place. */
async function giveName({ base, transfer, signal, amend }: Run, file: LocalPath): Promise<void> {
  const { localFiles } = base.services
  const pathOf = (name: string) => `${DOWNLOADS_FOLDER}/${name}`
  const wishedName = nameOfTransfer(transfer)
  const localUri = pathOf(freeName(wishedName, (name) => localFiles.exists(pathOf(name))))

  await amend({ localUri, bytesTotal: localFiles.sizeOf(file) ?? 0 })
  try {
    if (signal.aborted) throw cancelledError()
    await localFiles.move(file, localUri)
  } catch (error) {
    await amend({ localUri: null })
    throw error
  }
}
