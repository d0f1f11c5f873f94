import type { Dsm } from '@/lib/api/dsm/core/dsm'
import { waitForNextPoll } from '@/lib/waiting'
import type { DownloadStationCalls } from '@/types/downloadStation'
import type { Services } from '@/types/services'

import { addTask } from './addTask'
import { changeTask, changeTasks } from './changeTasks'
import { deleteTask } from './deleteTask'
import { readDefaultFolder, setDefaultFolder } from './destination'
import { findTaskFiles } from './findTaskFiles'
import { createTaskLister } from './listTasks'
import { readSpeedLimits, setSpeedLimits } from './speedLimits'
import { readTask, setTaskFolder } from './taskDetails'
import { listTorrentFiles, setFilePriority } from './torrentFiles'
import { discardTorrent, startTorrent, uploadTorrent } from './torrents'

export function createDownloadStationCalls(
  dsm: Dsm,
  services: Pick<Services, 'clock' | 'foreground' | 'backgroundWork' | 'fileTransport'>,
): DownloadStationCalls {
  const lister = createTaskLister(dsm)
  const betweenPolls = () => waitForNextPoll(services, new AbortController().signal)
  return {
    listTasks: async (signal) => (await lister.read({ signal })).tasks,
    readTaskList: lister.read,
    addTask: (uri, dest) => addTask(dsm, uri, dest),
    pause: (id) => changeTask(dsm, lister, 'pause', id),
    resume: (id) => changeTask(dsm, lister, 'resume', id),
    changeTasks: (action, ids) => changeTasks(dsm, lister, action, ids),
    findTaskFiles: (ids, signal) => findTaskFiles(dsm, lister, ids, signal),
    deleteTask: (id, withFiles) => deleteTask(dsm, lister, { id, withFiles }, betweenPolls),

    readTask: (id, signal) => readTask(dsm, lister, id, signal),
    setTaskFolder: (id, folder) => setTaskFolder(dsm, lister, id, folder),
    listTorrentFiles: (id, signal) => listTorrentFiles(dsm, id, signal),
    setFilePriority: (id, indexes, priority) => setFilePriority(dsm, id, indexes, priority),

    defaultTaskFolder: () => readDefaultFolder(dsm),
    setDefaultTaskFolder: (folder) => setDefaultFolder(dsm, folder),
    readSpeedLimits: () => readSpeedLimits(dsm),
    setSpeedLimits: (limits) => setSpeedLimits(dsm, limits),

    uploadTorrent: (path, folder) => uploadTorrent(dsm, services.fileTransport, path, folder),
    startTorrent: (draftId, folder, fileIndexes) =>
      startTorrent(dsm, { draftId, folder, fileIndexes, betweenPolls }),
    discardTorrent: (draftId) => discardTorrent(dsm, draftId),
  }
}
