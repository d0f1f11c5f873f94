import type { Dsm } from '@/lib/api/dsm/core/dsm'
import { waitForNextPoll } from '@/lib/waiting'
import type { DownloadCalls, TaskAnswer } from '@/types/downloads'
import type { Services } from '@/types/services'

import { addTask } from './addTask'
import { changeTasks } from './changeTasks'
import { readDefaultFolder, setDefaultFolder } from './defaultFolder'
import { deleteTasks } from './deleteTasks'
import { findTaskFiles } from './findTaskFiles'
import { listTasks } from './listTasks'
import { discardTorrent, startTorrent, uploadTorrent } from './torrents'

export function downloadCalls(
  dsm: Dsm,
  services: Pick<Services, 'clock' | 'activity' | 'courier'>,
): DownloadCalls {
  function pollPause(signal = new AbortController().signal): () => Promise<void> {
    return () => waitForNextPoll(services, signal)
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

    uploadTorrent: (path) => uploadTorrent(dsm, services.courier, path),
    startTorrent: (draftId, folder, fileIndexes) =>
      startTorrent(dsm, { draftId, folder, fileIndexes, betweenPolls: pollPause() }),
    discardTorrent: (draftId) => discardTorrent(dsm, draftId),
  }
  return calls
}

function throwFirstError([{ error }]: TaskAnswer[]): void {
  if (error) throw error
}
