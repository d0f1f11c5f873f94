import { versionOf } from '@/lib/files/versions'
import { md5Hex } from '@/lib/md5'
import { workingFolderOf } from '@/lib/transfers/localPaths'
import { newTransfer } from '@/lib/transfers/transfer'
import type { FileEntry } from '@/types/files'
import type { LocalPath } from '@/types/localFiles'

import type { TreeAttempt } from './treeAttempt'

/** The same at every try, so a file finds its working folder again. That lies inside its row's. */
export function idOfTreeFile({ transfer }: TreeAttempt, file: FileEntry): string {
  return `${transfer.id}/${md5Hex(`${versionOf(file)} ${file.path}`)}`
}

export function rowIdOf(fileId: string): string {
  return fileId.split('/')[0]
}

/** Downloads the file into its working folder, in one of the queue's slots. */
export async function fetchTreeFile(
  attempt: TreeAttempt,
  file: FileEntry,
  onProgress: (bytes: number) => void,
): Promise<LocalPath> {
  const { deps, transfer, nas, signal } = attempt
  const download = newTransfer({
    id: idOfTreeFile(attempt, file),
    serverId: transfer.serverId,
    direction: 'down',
    remotePath: file.path,
    bytesTotal: file.size,
  })
  const fetched = `${workingFolderOf(download.id)}/fetched`
  if (deps.services.localFiles.exists(fetched)) return fetched

  await attempt.inSlot(download, (onFetched) =>
    nas().download(file.path, fetched, { signal, onProgress, listed: file, onFetched }),
  )
  return fetched
}
