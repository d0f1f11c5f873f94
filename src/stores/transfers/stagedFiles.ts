import { nameOf } from '@/lib/files/paths'
import { assertFreeSpace } from '@/lib/transfers/limits'
import { isLocalPath, workingFolderOf } from '@/lib/transfers/localPaths'
import type { FileServices, LocalPath, LocalUri } from '@/types/localFiles'
import type { Transfer } from '@/types/transfers'

/** Makes the file the only one in the upload's working folder. Another app's document is copied. */
export async function stageFile(
  phone: FileServices,
  uri: LocalUri,
  upload: Transfer,
): Promise<void> {
  const { localFiles } = phone
  if (isLocalPath(uri)) return localFiles.move(uri, stagedPathOf(phone, upload))
  localFiles.remove(workingFolderOf(upload.id))
  await assertFreeSpace(localFiles, upload.bytesTotal)
  await localFiles.copy(uri, stagedPathOf(phone, upload))
}

/** Resolves to the file to send. One that was staged under an earlier name is renamed first. */
export async function prepareSource(phone: FileServices, upload: Transfer): Promise<LocalUri> {
  const { localFiles } = phone
  if (upload.localUri) return upload.localUri
  const path = stagedPathOf(phone, upload)
  if (localFiles.exists(path)) return path

  const folder = workingFolderOf(upload.id)
  const [earlierName] = localFiles.namesIn(folder)
  if (earlierName) await localFiles.move(`${folder}/${earlierName}`, path)
  return path
}

/**
 * Android sends a file under its name on disk. iOS can send any name, but stores names decomposed,
 * which makes a long Korean one too long for its disk.
 */
function stagedPathOf({ fileTransport }: FileServices, { id, remotePath }: Transfer): LocalPath {
  return `${workingFolderOf(id)}/${fileTransport.copiesUploads ? 'file' : nameOf(remotePath)}`
}
