import type { NasState } from '../state'
import type { Feature, NasOptions } from '../types'
import { createDownloadStation2Apis, type Drafts } from './downloadStation2Apis'
import { createInfoApi } from './infoApi'
import { advanceTask, writeTaskFiles } from './progress'
import { addSampleTasks } from './sampleTasks'
import { createStation, type Station, type Task } from './station'
import { createTaskApi } from './taskApi'
import { createTorrentFilesApi } from './torrentFilesApi'

interface Controls extends Pick<Station, 'add' | 'defaultFolders' | 'speedLimits' | 'switches'> {
  /** Oldest first. A test may change them. */
  tasks: () => Task[]
  /** Adds a finished task, and writes its files. */
  addFinished: Station['add']
  torrentDrafts: Drafts
}

export function createDownloadStation(nas: NasState, options: NasOptions): Feature<Controls> {
  const station = createStation(nas)
  const downloadStation2 = createDownloadStation2Apis(station)
  if (options.samples) addSampleTasks(station, options.samples)
  nas.clock.onTick(() => station.tasks.forEach((task) => advanceTask(station, task)))

  return {
    apis: [
      createInfoApi(station),
      createTaskApi(station),
      createTorrentFilesApi(station),
      ...downloadStation2.apis,
    ],
    controls: {
      add: station.add,
      defaultFolders: station.defaultFolders,
      speedLimits: station.speedLimits,
      switches: station.switches,
      torrentDrafts: downloadStation2.controls,
      tasks: () => [...station.tasks.values()],
      addFinished(details) {
        const task = station.add({ status: 'finished', ...details })
        task.downloaded = task.size
        writeTaskFiles(nas, task)
        return task
      },
    },
  }
}
