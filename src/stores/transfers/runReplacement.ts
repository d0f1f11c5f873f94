import { cancelledError, hasKind } from '@/lib/api/nasError'
import { appError } from '@/lib/errorCodes'
import { childPath, nameOf, parentOf } from '@/lib/files/paths'
import { versionOf } from '@/lib/transfers/fileChecks'
import type { Replacement } from '@/types/transfers'

import { isSameFile, runUpload } from './runUpload'
import type { TemporaryFolders } from './temporaryFolders'
import { awaitJob, type TransferAttempt } from './transferAttempt'

/** The old file is not touched until the new one lies whole in a temporary folder beside it. */
export async function runReplacement(
  attempt: TransferAttempt,
  replacement: Replacement,
  temporaryFolders: TemporaryFolders,
): Promise<void> {
  const { deps, transfer, nas, signal } = attempt
  const { id, serverId, remotePath } = transfer
  const folder = parentOf(remotePath)
  const temporaryFolder = childPath(folder, replacement.folderName)
  const temporaryFile = childPath(temporaryFolder, nameOf(remotePath))
  const overOldFile = { destination: folder, overwrite: true }
  const setSwapping = (isSwapping: boolean) =>
    attempt.patch({ replacement: { ...replacement, isSwapping } })

  async function makeTemporaryFolder(): Promise<void> {
    await temporaryFolders.add({ transferId: id, serverId, path: temporaryFolder })
    try {
      await nas().createFolder(folder, replacement.folderName)
    } catch (error) {
      if (!hasKind(error, 'alreadyExists')) throw error
    }
  }

  async function assertReadyToSwap(): Promise<void> {
    const [arrived, old] = await nas().lookUp([temporaryFile, remotePath])
    if (signal.aborted) throw cancelledError()
    if (old && versionOf(old) !== replacement.oldVersion) throw appError('uploadNameTaken')
    if (arrived?.size !== transfer.bytesTotal) {
      throw appError('uploadIncomplete')
    }
  }

  /** DSM tells the end of a job only once, so the files decide whether it worked. */
  async function hasSwapped(): Promise<boolean> {
    const [waiting, present] = await nas().lookUp([temporaryFile, remotePath])
    if (!waiting && isSameFile(present, transfer)) return true
    await setSwapping(false)
    if (waiting) return false
    throw appError('changedOnServer')
  }

  if (replacement.isSwapping) {
    // A second move beside the first could remove the very file that the first has put in place.
    const earlierJobs = await nas().findJobs('move', [temporaryFile], overOldFile)
    for (const jobId of earlierJobs) await awaitJob(deps, serverId, jobId)
    if (await hasSwapped()) return
  }

  await makeTemporaryFolder()
  await runUpload(attempt, temporaryFile)
  await assertReadyToSwap()

  await setSwapping(true)
  const jobId = await nas().startJob('move', [temporaryFile], overOldFile)
  const { state, failures } = await awaitJob(deps, serverId, jobId)
  if (state === 'done' || (await hasSwapped())) return
  throw appError(failures.length > 0 ? `file:${failures[0].code}` : 'notReplaced')
}
