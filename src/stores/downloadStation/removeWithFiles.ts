import { attemptAsync } from 'es-toolkit'

import { cancelledError } from '@/lib/api/nasError'
import { describeDoubt } from '@/lib/downloadStation/describeResults'
import { describeErrorCode, errorCodeOf } from '@/lib/errorCodes'
import type { CoreDeps } from '@/stores/coreDeps'
import type { Files } from '@/stores/files/createFiles'
import type { TaskAnswer, TaskFiles, TaskResult } from '@/types/downloadStation'
import type { FinishedJob } from '@/types/jobs'

export type FilesResult = Pick<TaskResult, 'files' | 'whyKept'>

interface Removal {
  serverId: string
  ids: string[]
  /** The paths that the user was shown and agreed to. No other is removed. */
  agreedPaths: string[]
}

/**
 * Download Station has no call that removes files, so an ordinary delete job does. That job has
 * passed the path guard and is stored before any task is deleted. If this rejects, the tasks stay.
 */
export async function removeWithFiles(
  deps: CoreDeps,
  files: Files,
  removal: Removal,
): Promise<(TaskAnswer & FilesResult)[]> {
  const { serverId, ids } = removal
  const found = await checkAgain(deps, removal)
  const agreed = new Set(removal.agreedPaths)
  const removable = found.filter(({ path, doubt }) => !doubt && agreed.has(path))

  let answers: TaskAnswer[] | undefined
  let orphanedPaths: string[] = []
  async function deleteTasks(): Promise<boolean> {
    answers = await deps.connections.clientFor(serverId).changeTasks('delete', ids)
    const deletedIds = new Set(answers.filter(({ error }) => !error).map(({ id }) => id))
    orphanedPaths = removable.filter(({ id }) => deletedIds.has(id)).map(({ path }) => path)
    return orphanedPaths.length === removable.length
  }

  async function deleteBoth(): Promise<FinishedJob | null> {
    if (removable.length === 0) return deleteTasks().then(() => null)
    const job = await files.delete(
      serverId,
      removable.map(({ path }) => path),
      deleteTasks,
    )
    // Where the NAS kept some of the tasks, a smaller job takes the files of the others.
    return job || orphanedPaths.length === 0 ? job : files.delete(serverId, orphanedPaths)
  }

  const [error, job] = await attemptAsync(deleteBoth)
  if (!answers) throw error ?? cancelledError()

  const deletions = new Map(
    job?.results.flatMap((result) => result.paths.map((path) => [path, result])),
  )
  function resultFor({ path, doubt }: TaskFiles): FilesResult {
    if (doubt) return { files: 'kept', whyKept: describeDoubt(doubt) }
    if (!agreed.has(path))
      return { files: 'kept', whyKept: 'The task finished after you were asked.' }
    const deletion = deletions.get(path)
    if (deletion?.status === 'done') return { files: 'removed' }
    return {
      files: deletion?.status === 'failed' ? 'kept' : 'unknown',
      whyKept: describeErrorCode(deletion?.error ?? errorCodeOf(error)),
    }
  }

  const foundById = new Map(found.map((taskFiles) => [taskFiles.id, taskFiles]))
  return answers.map((answer) => {
    const taskFiles = !answer.error && foundById.get(answer.id)
    return { ...answer, ...(taskFiles ? resultFor(taskFiles) : { files: 'kept' }) }
  })
}

/** A task can have finished, or its folder have changed, while the question was on screen. */
async function checkAgain(
  { services, lifecycle, connections, pathGuard }: CoreDeps,
  { serverId, ids, agreedPaths }: Removal,
): Promise<TaskFiles[]> {
  const workId = services.createId()
  pathGuard.claim(workId, { serverId, kind: 'taskRemoval', reads: [], changes: agreedPaths })
  try {
    return await connections.clientFor(serverId).findTaskFiles(ids, lifecycle.signal)
  } finally {
    pathGuard.release(workId)
  }
}
