import { cancelledError } from '@/lib/api/nasError'
import { appError } from '@/lib/errorCodes'
import { isEmptyFolder } from '@/lib/files/jobs/folderSteps'
import { versionOf } from '@/lib/files/versions'
import type { FileEntry } from '@/types/files'

import type { AcrossAttempt } from './acrossAttempt'
import { compareChecksums, type ReadChecksum } from './checksums'
import { isOwnCopy } from './sendTreeFile'

// Everything that a transfer between servers deletes is deleted here.

/** Deletes the source only if both servers give the same MD5, and neither file has changed since. */
export async function removeSourceFile(
  attempt: AcrossAttempt,
  { file, copy }: { file: FileEntry; copy: FileEntry },
  readChecksum: ReadChecksum,
): Promise<void> {
  const { nas, atTarget } = attempt
  const sameness = await compareChecksums(attempt, file, copy.path, readChecksum)
  if (sameness === 'same') await noteIfRoot(attempt, file.path)

  const [[fileNow], [copyNow]] = await Promise.all([
    nas().lookUp([file.path]),
    atTarget((client) => client.lookUp([copy.path])),
  ])
  if (!copyNow || versionOf(copyNow) !== versionOf(copy)) throw appError('copyDiffers')
  if (!fileNow) return
  const hasChanged = versionOf(fileNow) !== versionOf(file)
  if (hasChanged || sameness === 'different') {
    await removeBadCopy(attempt, file)
    throw appError(hasChanged ? 'sourceChanged' : 'copyDiffers')
  }
  if (sameness === 'same') await deleteSource(attempt, file.path)
  else attempt.note('noChecksum')
}

export async function removeSourceFolder(
  attempt: AcrossAttempt,
  folder: string,
  isOneFolder: () => Promise<boolean>,
): Promise<void> {
  if (!(await isEmptyFolder(attempt.nas(), folder))) return attempt.note('sourceNotEmpty')
  if (attempt.target.clash && (await isOneFolder())) return attempt.note('oneFolder')
  await noteIfRoot(attempt, folder)
  await deleteSource(attempt, folder)
}

/** A copy that differs is deleted, or it would be taken for the file and make Retry fail. */
export async function removeBadCopy(attempt: AcrossAttempt, file: FileEntry): Promise<void> {
  if (!attempt.areTwoMachines() || !isOwnCopy(attempt, file)) return
  await attempt.atTarget((client) => client.deleteOne(attempt.targetPathOf(file.path)))
}

async function noteIfRoot({ transfer, save }: AcrossAttempt, path: string): Promise<void> {
  if (path === transfer.remotePath) await save({ isRemovingRoot: true })
}

async function deleteSource(attempt: AcrossAttempt, path: string): Promise<void> {
  if (attempt.signal.aborted) throw cancelledError()
  if (!attempt.areTwoMachines()) return attempt.note('mayBeOneNas')
  await attempt.nas().deleteOne(path)
  const { serverId, remotePath } = attempt.transfer
  if (path === remotePath) {
    attempt.deps.pathChanges.emit({ serverId, newPaths: new Map([[path, null]]) })
  }
}
