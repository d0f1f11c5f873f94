import { DOWNLOADS_FOLDER } from '@/lib/transfers/localPaths'

import { describeBytes, describeTask, FOLDER, locationOfTask } from './changes'
import type { Server } from './servers'
import type { TestPhone } from '../../support/testPhone'

/** The content of every file, folder and task, by location. */
export type Snapshot = Map<string, string>

/** Read from the servers' own disks and task lists, never through the app. */
export async function snapshotOfServers(servers: Server[]): Promise<Snapshot> {
  const snapshot: Snapshot = new Map()
  for (const { name, nas } of servers) {
    for (const { path, entry } of nas.files.walk('/')) {
      const content = entry.kind === 'file' ? await describeBytes(nas.files.read(path)) : FOLDER
      snapshot.set(name + path, content)
    }
    for (const { uri, status, destination } of nas.downloadStation.tasks()) {
      snapshot.set(locationOfTask(name, uri), describeTask(status === 'paused', `/${destination}`))
    }
  }
  return snapshot
}

export async function snapshotOfPhone({ files, services }: TestPhone): Promise<Snapshot> {
  const snapshot: Snapshot = new Map()
  const { sizeOf, namesIn } = services.localFiles
  const filesAt = (path: string): string[] =>
    sizeOf(path) === null ? namesIn(path).flatMap((name) => filesAt(`${path}/${name}`)) : [path]
  for (const path of filesAt(DOWNLOADS_FOLDER)) {
    snapshot.set(path, await describeBytes(files.read(path)))
  }
  return snapshot
}
