import { pickBy } from 'es-toolkit'

import { toSeconds } from '../clock'
import type { Station, Task } from './station'

/** One row of a listing, with only the `additional` groups that were asked for. */
export function describeTask({ nas, switches }: Station, task: Task, groups: string[]): object {
  const { id, username, type, title, status, errorDetail } = task
  const bytes = switches.sendsSizesAsText ? String : Number
  const speed = speedAt(nas.clock.now(), task)
  const lacksMetadata = task.uri.startsWith('magnet:') && task.downloaded === 0

  const detail = {
    completed_time: task.downloaded >= task.size ? toSeconds(task.reachedMs) : 0,
    connected_leechers: 0,
    connected_peers: 0,
    connected_seeders: 0,
    create_time: toSeconds(task.createdMs),
    destination: task.destination,
    seedelapsed: 0,
    started_time: toSeconds(task.createdMs),
    total_peers: 0,
    total_pieces: 0,
    unzip_password: '',
    uri: task.uri,
    waiting_seconds: 0,
  }
  const transfer = {
    downloaded_pieces: 0,
    size_downloaded: bytes(task.downloaded),
    size_uploaded: bytes(0),
    speed_download: status === 'downloading' ? speed : 0,
    speed_upload: status === 'seeding' ? Math.round(speed / 8) : 0,
  }
  const additional = pickBy({ detail, transfer }, (_, name) => groups.includes(name))
  return {
    ...(groups.length > 0 && { additional }),
    id,
    size: bytes(lacksMetadata ? 0 : task.size),
    status,
    ...(errorDetail && { status_extra: { error_detail: errorDetail } }),
    title,
    type,
    username,
  }
}

/** The speed varies around the task's average, as a real speed does. */
function speedAt(nowMs: number, task: Task): number {
  const variation = Math.sin((nowMs - task.createdMs) / 7000) / 6
  return Math.round(task.bytesPerSecond * (1 + variation))
}
