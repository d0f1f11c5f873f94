import { hasKind } from '@/lib/api/nasError'
import { appError } from '@/lib/errorCodes'
import { nameOf, parentOf } from '@/lib/files/paths'
import { versionOf } from '@/lib/files/versions'
import { isLarge } from '@/lib/transfers/transfer'
import type { FileEntry } from '@/types/files'
import type { Transfer } from '@/types/transfers'

import { prepareSource } from './stagedFiles'
import type { TransferAttempt } from './transferAttempt'

/** Sees to it that the file is at `path`. Resolves to false if it was there already. */
export async function runUpload(attempt: TransferAttempt, path: string): Promise<boolean> {
  const { deps, transfer, nas, signal, onProgress } = attempt
  // Asking first also keeps a large file from being sent on a session that has ended.
  const shouldAskFirst = transfer.wasStarted || isLarge(transfer)
  if (shouldAskFirst && (await hasArrived(attempt, path))) return false

  try {
    const options = { fileName: nameOf(path), mtime: transfer.mtime, signal, onProgress }
    await nas().upload(await prepareSource(deps.services, transfer), parentOf(path), options)
    return true
  } catch (error) {
    // The phone can send a request twice by itself.
    if (!hasKind(error, 'alreadyExists') || !(await hasArrived(attempt, path))) throw error
    return false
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
