import type { Dsm } from '@/lib/api/dsm/core/dsm'
import { cancelledError } from '@/lib/api/sendRequest'
import type { DownloadCalls, TaskAnswer } from '@/types/downloads'
import type { Services } from '@/types/services'

import { addTask } from './addTask'
import { changeTasks } from './changeTasks'
import { readDefaultFolder, setDefaultFolder } from './defaultFolder'
import { deleteTasks } from './deleteTasks'
import { findTaskFiles } from './findTaskFiles'
import { listTasks } from './listTasks'
import { discardTorrent, startTorrent, uploadTorrent } from './torrents'

const JOB_POLL_MS = 1000

export function downloadCalls(
  dsm: Dsm,
  { clock, courier }: Pick<Services, 'clock' | 'courier'>,
): DownloadCalls {
  function pollPause(signal = new AbortController().signal): () => Promise<void> {
    return async () => {
      await clock.wait(JOB_POLL_MS, signal)
      if (signal.aborted) throw cancelledError()
    }
  }

  const calls: DownloadCalls = {
    listTasks: (signal) => listTasks(dsm, signal),
    addTask: (uri, dest) => addTask(dsm, uri, dest),
    pause: async (id) => throwFirstError(await changeTasks(dsm, 'pause', [id])),
    resume: async (id) => throwFirstError(await changeTasks(dsm, 'resume', [id])),
    async deleteTask(id, withFiles) {
      const files = withFiles ? await calls.findTaskFiles([id]) : []
      const paths = files.map(({ path }) => path)
      const deletions = await calls.deleteTasks([id], paths)
      throwFirstError(deletions)
      return deletions[0].files
    },

    changeTasks: (action, ids) => changeTasks(dsm, action, ids),
    findTaskFiles: (ids, signal) => findTaskFiles(dsm, ids, pollPause(signal)),
    deleteTasks: (ids, paths, signal) =>
      deleteTasks(dsm, {
        ids,
        agreedPaths: new Set(paths),
        betweenPolls: pollPause(signal),
        signal,
      }),

    defaultTaskFolder: () => readDefaultFolder(dsm),
    setDefaultTaskFolder: (folder) => setDefaultFolder(dsm, folder),

    uploadTorrent: (path) => uploadTorrent(dsm, courier, path),
    startTorrent: (draftId, folder, fileIndexes) =>
      startTorrent(dsm, { draftId, folder, fileIndexes, betweenPolls: pollPause() }),
    discardTorrent: (draftId) => discardTorrent(dsm, draftId),
  }
  return calls
}

function throwFirstError([{ error }]: TaskAnswer[]): void {
  if (error) throw error
}
