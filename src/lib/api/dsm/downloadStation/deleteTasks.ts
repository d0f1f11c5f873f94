import { attemptAsync, chunk } from 'es-toolkit'

import type { Dsm } from '@/lib/api/dsm/core/dsm'
import { jobStatus } from '@/lib/api/dsm/fileStation/jobs/jobStatus'
import { startJob } from '@/lib/api/dsm/fileStation/jobs/startJob'
import { lookUp, PATHS_PER_REQUEST } from '@/lib/api/dsm/fileStation/lookUp'
import { cancelledError, hasKind } from '@/lib/api/nasError'
import type { FileRemoval, TaskDeletion } from '@/types/downloadStation'

import { checkAgainstList, sendAction } from './changeTasks'
import { findTaskFiles } from './findTaskFiles'

interface DeleteRequest {
  ids: string[]
  agreedPaths: Set<string>
  betweenPolls: () => Promise<void>
  signal?: AbortSignal
}

export async function deleteTask(
  dsm: Dsm,
  id: string,
  withFiles: boolean,
  betweenPolls: () => Promise<void>,
): Promise<FileRemoval> {
  const taskFiles = withFiles ? await findTaskFiles(dsm, [id], betweenPolls) : []
  const agreedPaths = new Set(taskFiles.map(({ path }) => path))
  const [{ error, files }] = await deleteTasks(dsm, { ids: [id], agreedPaths, betweenPolls })
  if (error) throw error
  return files
}

/** Download Station has no call that removes files, so File Station deletes them afterwards. */
export async function deleteTasks(dsm: Dsm, request: DeleteRequest): Promise<TaskDeletion[]> {
  const { ids, agreedPaths, betweenPolls, signal } = request
  // The files are checked again, since a folder can have changed while the question was on screen.
  const proved = agreedPaths.size > 0 ? await findTaskFiles(dsm, ids, betweenPolls) : []
  if (signal?.aborted) throw cancelledError()

  const answers = await sendAction(dsm, 'delete', ids)
  const deletedIds = new Set(answers.filter(({ error }) => !error).map(({ id }) => id))
  const removable = proved.filter(({ id, path }) => deletedIds.has(id) && agreedPaths.has(path))

  const removals = new Map<string, FileRemoval>()
  for (const batch of chunk(removable, PATHS_PER_REQUEST)) {
    if (signal?.aborted) break
    const paths = batch.map(({ path }) => path)
    const batchRemovals = await removePaths(dsm, paths, betweenPolls)
    batch.forEach(({ id }, index) => removals.set(id, batchRemovals[index]))
  }

  const checked = await checkAgainstList(dsm, 'delete', answers)
  return checked.map((answer) => ({ ...answer, files: removals.get(answer.id) ?? 'kept' }))
}

async function removePaths(
  dsm: Dsm,
  paths: string[],
  betweenPolls: () => Promise<void>,
): Promise<FileRemoval[]> {
  const [startError, jobId] = await attemptAsync(() => startJob(dsm, 'delete', paths, {}))
  if (jobId === null)
    return paths.map(() => (hasKind(startError, 'answerLost') ? 'unknown' : 'kept'))

  try {
    while ((await jobStatus(dsm, jobId)).state === 'running') await betweenPolls()
    // A job's last status can be lost, so the files themselves are looked up.
    const entries = await lookUp(dsm, paths)
    return entries.map((entry) => (entry ? 'kept' : 'removed'))
  } catch {
    return paths.map(() => 'unknown')
  }
}
