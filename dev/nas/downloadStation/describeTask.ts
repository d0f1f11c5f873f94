import { mapValues, pickBy } from 'es-toolkit'

import { toSeconds } from '../clock'
import { isIdle, type Station, type Task } from './station'

/** One row of a listing, with only the `additional` groups that were asked for. */
export function describeTask({ nas, switches }: Station, task: Task, groups: string[]): object {
  const { id, username, type, title, status, errorDetail } = task
  const bytes = switches.sendsSizesAsText ? String : Number
  const speed = speedAt(nas.clock.now(), task)
  const down = status === 'downloading' ? speed : 0
  const up = status === 'seeding' ? Math.round(speed / 8) : 0
  const peers = isIdle(task) ? [] : (task.peers ?? [])

  const ofEveryTask = {
    detail: () => describeDetail(task, peers),
    transfer: () => ({
      downloaded_pieces: 0,
      size_downloaded: bytes(task.downloaded),
      size_uploaded: bytes(task.uploaded ?? 0),
      speed_download: down,
      speed_upload: up,
    }),
  }
  const ofRunningTorrent = {
    file: () => describeFiles(task).map(({ name, ...file }) => ({ filename: name, ...file })),
    tracker: () => (task.trackers ?? []).map((tracker) => ({ ...tracker, update_timer: 900 })),
    peer: () =>
      peers.map((peer) => ({
        ...peer,
        speed_download: Math.round(down / peers.length),
        speed_upload: Math.round(up / peers.length),
      })),
  }
  const offered = { ...ofEveryTask, ...(type === 'bt' && !isIdle(task) && ofRunningTorrent) }
  const asked = pickBy(offered, (_, name) => groups.includes(name))
  return {
    ...(groups.length > 0 && { additional: mapValues(asked, (describe) => describe?.()) }),
    id,
    size: bytes(lacksMetadata(task) ? 0 : task.size),
    status,
    ...(errorDetail && { status_extra: { error_detail: errorDetail } }),
    title,
    type,
    username,
  }
}

/** The files fill up at the same rate. */
export function describeFiles(task: Task): { name: string }[] {
  if (lacksMetadata(task)) return []
  const files = task.files ?? [{ name: task.title, size: task.size }]
  return files.map(({ name, size, isSkipped, priority = 'normal' }, index) => ({
    index,
    name,
    priority,
    size,
    size_downloaded: isSkipped ? 0 : Math.floor(size * Math.min(task.downloaded / task.size, 1)),
    wanted: !isSkipped,
  }))
}

function describeDetail(task: Task, peers: NonNullable<Task['peers']>): object {
  const seeders = peers.filter(({ progress }) => progress === 1).length
  const isComplete = task.downloaded >= task.size
  return {
    completed_time: isComplete ? toSeconds(task.completedMs ?? task.reachedMs) : 0,
    connected_leechers: peers.length - seeders,
    connected_peers: peers.length,
    connected_seeders: seeders,
    create_time: toSeconds(task.createdMs),
    destination: task.destination,
    seedelapsed: 0,
    started_time: task.status === 'waiting' ? 0 : toSeconds(task.createdMs),
    total_peers: peers.length,
    total_pieces: 0,
    unzip_password: '',
    uri: task.uri,
    waiting_seconds: 0,
  }
}

function lacksMetadata({ uri, downloaded }: Task): boolean {
  return uri.startsWith('magnet:') && downloaded === 0
}

/** The speed varies around the task's average, as a real speed does. */
function speedAt(nowMs: number, task: Task): number {
  const variation = Math.sin((nowMs - task.createdMs) / 7000) / 6
  return Math.round(task.bytesPerSecond * (1 + variation))
}
