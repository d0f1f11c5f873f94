import { cancelledError, hasKind, isTransient } from '@/lib/api/nasError'
import { appError } from '@/lib/errorCodes'
import { childPath, nameOf, parentOf } from '@/lib/files/paths'
import { versionOf } from '@/lib/files/versions'
import type { CoreDeps } from '@/stores/coreDeps'
import type { Replacement, Transfer } from '@/types/transfers'

import { isSameFile, runUpload } from './runUpload'
import type { TemporaryFolders } from './temporaryFolders'
import { awaitJob, clientUnlessStopped, type TransferAttempt } from './transferAttempt'

/**
 * The old file is not touched until the new one lies whole in a temporary folder beside it, and
 * `verify` has passed it there.
 */
export async function runReplacement(
  attempt: TransferAttempt,
  replacement: Replacement,
  temporaryFolders: TemporaryFolders,
  verify?: (temporaryFile: string) => Promise<void>,
): Promise<void> {
  const { deps, transfer, nas, signal } = attempt
  const { id, serverId, remotePath } = transfer
  const folder = parentOf(remotePath)
  const { temporaryFile, overOldFile } = swapOf(transfer, replacement)
  const setSwapping = (isSwapping: boolean) =>
    attempt.patch({ replacement: { ...replacement, isSwapping } })

  async function makeTemporaryFolder(): Promise<void> {
    await temporaryFolders.add({ transferId: id, serverId, path: parentOf(temporaryFile) })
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

  async function startSwap(): Promise<string> {
    await setSwapping(true)
    if (signal.aborted) throw cancelledError()
    try {
      return await nas().startJob('move', [temporaryFile], overOldFile)
    } catch (error) {
      if (!isTransient(error)) await setSwapping(false)
      throw error
    }
  }

  if (replacement.isSwapping) {
    // A second move beside the first could remove the very file that the first has put in place.
    const earlierJobs = await nas().findJobs('move', [temporaryFile], overOldFile)
    for (const jobId of earlierJobs) await awaitJob(deps, serverId, jobId, signal)
    if (await hasSwapped()) return
  }

  await makeTemporaryFolder()
  await runUpload(attempt, temporaryFile)
  await verify?.(temporaryFile)
  await assertReadyToSwap()

  const { state, failures } = await awaitJob(deps, serverId, await startSwap(), signal)
  if (state === 'done' || (await hasSwapped())) return
  throw appError(failures.length > 0 ? `file:${failures[0].code}` : 'notReplaced')
}

/** Stops the move of a cancelled Replace, and resolves to what its row then has to say. */
export async function stopSwap(
  deps: CoreDeps,
  transfer: Transfer,
  replacement: Replacement,
): Promise<Partial<Transfer>> {
  const { serverId, remotePath } = transfer
  const { temporaryFile, overOldFile } = swapOf(transfer, replacement)
  const nas = () => clientUnlessStopped(deps, serverId)

  for (const jobId of await nas().findJobs('move', [temporaryFile], overOldFile)) {
    await nas().stopJob(jobId)
    await awaitJob(deps, serverId, jobId)
  }
  const [waiting, present] = await nas().lookUp([temporaryFile, remotePath])
  if (!waiting && isSameFile(present, transfer)) return { state: 'done' }
  // The move had already removed the old file, so stopping here would leave neither.
  if (waiting && !present) return { state: 'queued' }
  return { replacement: { ...replacement, isSwapping: false } }
}

function swapOf({ remotePath }: Transfer, { folderName }: Replacement) {
  const folder = parentOf(remotePath)
  return {
    temporaryFile: childPath(childPath(folder, folderName), nameOf(remotePath)),
    overOldFile: { destination: folder, overwrite: true },
  }
}
