import { attemptAsync, chunk } from 'es-toolkit'

import type { Dsm } from '@/lib/api/dsm/core/dsm'
import { lookUp, PATHS_PER_REQUEST } from '@/lib/api/dsm/fileStation/lookUp'
import { operationCalls } from '@/lib/api/dsm/fileStation/operationCalls'
import { cancelledError, hasKind } from '@/lib/api/nasError'
import type { FilesFate, TaskDeletion } from '@/types/downloads'

import { checkAgainstList, sendAction } from './changeTasks'
import { findTaskFiles } from './findTaskFiles'

interface Order {
  ids: string[]
  agreedPaths: Set<string>
  betweenPolls: () => Promise<void>
  signal?: AbortSignal
}

/** Download Station has no call that removes files, so File Station deletes them afterwards. */
export async function deleteTasks(dsm: Dsm, order: Order): Promise<TaskDeletion[]> {
  const { ids, agreedPaths, betweenPolls, signal } = order
  // Proved again, since a folder can have changed while the question was on screen.
  const proved = agreedPaths.size > 0 ? await findTaskFiles(dsm, ids, betweenPolls) : []
  if (signal?.aborted) throw cancelledError()

  const answers = await sendAction(dsm, 'delete', ids)
  const deletedIds = new Set(answers.filter(({ error }) => !error).map(({ id }) => id))
  const removable = proved.filter(({ id, path }) => deletedIds.has(id) && agreedPaths.has(path))

  const fates = new Map<string, FilesFate>()
  for (const batch of chunk(removable, PATHS_PER_REQUEST)) {
    if (signal?.aborted) break
    const paths = batch.map(({ path }) => path)
    const batchFates = await removePaths(dsm, paths, betweenPolls)
    batch.forEach(({ id }, index) => fates.set(id, batchFates[index]))
  }

  const checked = await checkAgainstList(dsm, 'delete', answers)
  return checked.map((answer) => ({ ...answer, files: fates.get(answer.id) ?? 'kept' }))
}

async function removePaths(
  dsm: Dsm,
  paths: string[],
  betweenPolls: () => Promise<void>,
): Promise<FilesFate[]> {
  const { startJob, jobStatus } = operationCalls(dsm)
  const [startError, jobId] = await attemptAsync(() => startJob('delete', paths))
  if (jobId === null)
    return paths.map(() => (hasKind(startError, 'answerLost') ? 'unknown' : 'kept'))

  try {
    while ((await jobStatus(jobId)).state === 'running') await betweenPolls()
    // A job's last status can be lost, while the disk always tells.
    const entries = await lookUp(dsm, paths)
    return entries.map((entry) => (entry ? 'kept' : 'removed'))
  } catch {
    return paths.map(() => 'unknown')
  }
}
