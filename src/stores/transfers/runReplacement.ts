import { cancelledError, hasKind, NasError } from '@/lib/api/nasError'
import { childPath, nameOf, parentOf } from '@/lib/files/paths'
import { versionOf } from '@/lib/transfers/fileChecks'
import type { Replacement } from '@/types/transfers'

import { awaitJob, type Run } from './run'
import { isSameFile, nameTakenError, runUpload } from './runUpload'
import type { TemporaryFolders } from './temporaryFolders'

/** The old file is not touched until the new one lies whole in a temporary folder beside it. */
export async function runReplacement(
  run: Run,
  replacement: Replacement,
  temporaryFolders: TemporaryFolders,
): Promise<void> {
  const { base, transfer, nas, signal } = run
  const { id, serverId, remotePath } = transfer
  const folder = parentOf(remotePath)
  const temporaryFolder = childPath(folder, replacement.folderName)
  const temporaryFile = childPath(temporaryFolder, nameOf(remotePath))
  const overOldFile = { destination: folder, overwrite: true }
  const setSwapping = (isSwapping: boolean) =>
    run.amend({ replacement: { ...replacement, isSwapping } })

  async function makeTemporaryFolder(): Promise<void> {
    await temporaryFolders.note({ transferId: id, serverId, path: temporaryFolder })
    try {
      await nas().createFolder(folder, replacement.folderName)
    } catch (error) {
      if (!hasKind(error, 'alreadyExists')) throw error
    }
  }

  async function assertReadyToSwap(): Promise<void> {
    const [arrived, old] = await nas().lookUp([temporaryFile, remotePath])
    if (signal.aborted) throw cancelledError()
    if (old && versionOf(old) !== replacement.oldVersion) throw nameTakenError()
    if (arrived?.size !== transfer.bytesTotal) {
      throw new NasError('refused', 'The upload arrived incomplete, so the old file was kept.')
    }
  }

  /** DSM tells the end of a job only once, so the files decide whether it worked. */
  async function hasSwapped(): Promise<boolean> {
    const [waiting, present] = await nas().lookUp([temporaryFile, remotePath])
    if (!waiting && isSameFile(present, transfer)) return true
    await setSwapping(false)
    if (waiting) return false
    throw new NasError('refused', 'The file changed on the server meanwhile. Check it, then retry.')
  }

  if (replacement.isSwapping) {
    // A second move beside the first could remove the very file that the first has put in place.
    const earlierJobs = await nas().findJobs('move', [temporaryFile], overOldFile)
    for (const jobId of earlierJobs) await awaitJob(base, serverId, jobId)
    if (await hasSwapped()) return
  }

  await makeTemporaryFolder()
  await runUpload(run, temporaryFile)
  await assertReadyToSwap()

  await setSwapping(true)
  const jobId = await nas().startJob('move', [temporaryFile], overOldFile)
  const { state, failures } = await awaitJob(base, serverId, jobId)
  if (state === 'done' || (await hasSwapped())) return
  throw new NasError('refused', failures[0]?.reason ?? 'The server did not replace the old file.')
}
