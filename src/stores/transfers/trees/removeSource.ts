import { cancelledError } from '@/lib/api/nasError'
import { appError } from '@/lib/errorCodes'
import { versionOf } from '@/lib/transfers/fileChecks'
import type { FileEntry } from '@/types/files'

import type { AcrossAttempt } from './acrossAttempt'
import type { ReadChecksum } from './checksums'
import { isOwnCopy } from './sendTreeFile'

// Everything that a transfer between servers deletes is deleted here.

/** Deletes the source only if both servers give the same MD5, and neither file has changed since. */
export async function removeSourceFile(
  attempt: AcrossAttempt,
  { file, copy }: { file: FileEntry; copy: FileEntry },
  readChecksum: ReadChecksum,
): Promise<void> {
  const { transfer, target, nas, atTarget, signal } = attempt
  // The source is read last, which leaves it the least time to change unseen.
  const copyMd5 = await atTarget(() => readChecksum({ ...copy, serverId: target.serverId }, signal))
  const md5 = copyMd5 && (await readChecksum({ ...file, serverId: transfer.serverId }, signal))
  if (md5 && md5 === copyMd5) await noteIfRoot(attempt, file.path)

  const [[fileNow], [copyNow]] = await Promise.all([
    nas().lookUp([file.path]),
    atTarget((client) => client.lookUp([copy.path])),
  ])
  if (!copyNow || versionOf(copyNow) !== versionOf(copy)) throw appError('copyDiffers')
  if (!fileNow) return
  const hasChanged = versionOf(fileNow) !== versionOf(file)
  if (md5 && md5 !== copyMd5) {
    await removeBadCopy(attempt, file)
    throw appError(hasChanged ? 'sourceChanged' : 'copyDiffers')
  }
  if (hasChanged) throw appError('sourceChanged')
  if (md5) await deleteSource(attempt, file.path)
  else attempt.note('noChecksum')
}

export async function removeSourceFolder(attempt: AcrossAttempt, folder: string): Promise<void> {
  const { entries, unreadableCount } = await attempt.nas().listPage(folder, { size: 1 })
  if (entries.length + unreadableCount > 0) return attempt.note('sourceNotEmpty')
  await noteIfRoot(attempt, folder)
  await deleteSource(attempt, folder)
}

/** It has the file's name, size or date, so it would pass for the file and stand in the way of Retry. */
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
