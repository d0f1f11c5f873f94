import { hasKind } from '@/lib/api/nasError'
import { appError } from '@/lib/errorCodes'
import { childPath, nameOf, parentOf } from '@/lib/files/paths'
import { versionOf } from '@/lib/transfers/fileChecks'
import { isLarge, sourceOf } from '@/lib/transfers/transfer'
import type { FileEntry } from '@/types/files'
import type { Transfer } from '@/types/transfers'

import type { TransferAttempt } from './transferAttempt'

/** Sees to it that the file is at `path`, and sends it only if it is not there already. */
export async function runUpload(attempt: TransferAttempt, path: string): Promise<void> {
  const sentPath = childPath(
    parentOf(path),
    attempt.deps.services.fileTransport.sentName(nameOf(path)),
  )
  if (sentPath === path) return send(attempt, path)

  // The phone spells this name in its own way, which DSM takes for another name.
  if (await hasArrived(attempt, path)) return
  await send(attempt, sentPath)
  await attempt.nas().rename(sentPath, nameOf(path))
}

async function send(attempt: TransferAttempt, path: string): Promise<void> {
  const { transfer, nas, signal, onProgress } = attempt
  // Asking first also keeps a large file from being sent on a session that has ended.
  const shouldAskFirst = transfer.wasStarted || isLarge(transfer)
  if (shouldAskFirst && (await hasArrived(attempt, path))) return

  try {
    const options = { mtime: transfer.mtime, signal, onProgress }
    await nas().upload(sourceOf(transfer), parentOf(path), options)
  } catch (error) {
    // The phone can send a request twice by itself, and a cancel can come after the last byte.
    const mayHaveArrived = hasKind(error, 'alreadyExists', 'cancelled')
    if (!mayHaveArrived || !(await hasArrived(attempt, path))) throw error
  }
}

export function isSameFile(entry: FileEntry | null, { bytesTotal, mtime }: Transfer): boolean {
  return entry !== null && versionOf(entry) === versionOf({ size: bytesTotal, mtime })
}

/** Rejects if another file is there. */
async function hasArrived({ transfer, nas }: TransferAttempt, path: string): Promise<boolean> {
  const [entry] = await nas().lookUp([path])
  if (entry && !isSameFile(entry, transfer)) throw appError('uploadNameTaken')
  return entry !== null
}
