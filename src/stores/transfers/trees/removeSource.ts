import { cancelledError } from '@/lib/api/nasError'
import { appError } from '@/lib/errorCodes'
import { versionOf } from '@/lib/transfers/fileChecks'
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
  const verdict = await compareChecksums(attempt, file, copy.path, readChecksum)
  if (verdict === 'same') await noteIfRoot(attempt, file.path)

  const [[fileNow], [copyNow]] = await Promise.all([
    nas().lookUp([file.path]),
    atTarget((client) => client.lookUp([copy.path])),
  ])
  if (!copyNow || versionOf(copyNow) !== versionOf(copy)) throw appError('copyDiffers')
  if (!fileNow) return
  const hasChanged = versionOf(fileNow) !== versionOf(file)
  if (hasChanged || verdict === 'different') {
    await removeBadCopy(attempt, file)
    throw appError(hasChanged ? 'sourceChanged' : 'copyDiffers')
  }
  if (verdict === 'same') await deleteSource(attempt, file.path)
  else attempt.note('noChecksum')
}

export async function removeSourceFolder(
  attempt: AcrossAttempt,
  folder: string,
  isOneFolder: () => Promise<boolean>,
): Promise<void> {
  const { entries, unreadableCount } = await attempt.nas().listPage(folder, { size: 1 })
  if (entries.length + unreadableCount > 0) return attempt.note('sourceNotEmpty')
  if (attempt.target.clash && (await isOneFolder())) return attempt.note('oneFolder')
  await noteIfRoot(attempt, folder)
  await deleteSource(attempt, folder)
}

/** It would pass for the file, and stand in the way of Retry. */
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
