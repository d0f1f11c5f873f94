import { attemptAsync } from 'es-toolkit'

import type { Dsm } from '@/lib/api/dsm/core/dsm'
import { jobStatus } from '@/lib/api/dsm/fileStation/jobs/jobStatus'
import { startJob } from '@/lib/api/dsm/fileStation/jobs/startJob'
import { lookUp } from '@/lib/api/dsm/fileStation/lookUp'
import { hasKind } from '@/lib/api/nasError'
import type { FileRemoval } from '@/types/downloadStation'

import { changeTask } from './changeTasks'
import { findTaskFiles } from './findTaskFiles'
import type { TaskLister } from './listTasks'

/**
 * Download Station has no call that removes files, so File Station deletes them afterwards. The
 * screens take the same steps as a stored job, in `stores/downloadStation/removeWithFiles.ts`.
 */
export async function deleteTask(
  dsm: Dsm,
  lister: TaskLister,
  { id, withFiles }: { id: string; withFiles: boolean },
  betweenPolls: () => Promise<void>,
): Promise<FileRemoval> {
  const files = withFiles ? (await findTaskFiles(dsm, lister, [id])).at(0) : undefined
  await changeTask(dsm, lister, 'delete', id)
  if (!files || files.doubt) return 'kept'

  const [startError, jobId] = await attemptAsync(() => startJob(dsm, 'delete', [files.path], {}))
  if (jobId === null) return hasKind(startError, 'answerLost') ? 'unknown' : 'kept'
  try {
    while ((await jobStatus(dsm, jobId)).state === 'running') await betweenPolls()
    // A job's last status can be lost, so the path itself is looked up.
    const [entry] = await lookUp(dsm, [files.path])
    return entry ? 'kept' : 'removed'
  } catch {
    return 'unknown'
  }
}
