import { describeSize, describeSpeed, describeTimeLeft, joinDetails } from '@/lib/format'
import type { DetailedTask, DownloadTask, TaskStatus } from '@/types/downloadStation'

/** Of a task, or of one of a torrent's files. */
type Progress = Pick<DownloadTask, 'size' | 'downloaded'>

export const STATUS_LABELS: Record<TaskStatus, string> = {
  waiting: 'Waiting',
  downloading: 'Downloading',
  paused: 'Paused',
  finishing: 'Finishing',
  finished: 'Finished',
  seeding: 'Seeding',
  error: 'Error',
}

export function titleOf(task: DownloadTask): string {
  return task.title || 'Untitled'
}

/** From 0 to 1. */
export function fractionDone({ size, downloaded }: Progress): number {
  return size > 0 ? Math.min(downloaded / size, 1) : 0
}

/** Rounded down, so that only a whole download reads 100%. */
export function describePercent({ size, downloaded }: Progress): string {
  return size > 0 ? `${Math.min(Math.floor((downloaded * 100) / size), 100)}%` : '—'
}

export function describeAmount({ size, downloaded }: Progress): string {
  if (size === 0) return downloaded > 0 ? `${describeSize(downloaded)} so far` : 'Size unknown'
  if (downloaded >= size) return describeSize(size)
  return `${describeSize(downloaded)} of ${describeSize(size)}`
}

/** What the task is doing just now, or why it failed. Empty if there is nothing to say. */
export function describeActivity(task: DownloadTask): string {
  const { status, statusNote, size, downloaded, speed, uploadSpeed } = task
  const isDownloading = status === 'downloading'
  return joinDetails(
    statusNote,
    isDownloading && describeSpeed(speed),
    isDownloading && describeTimeLeft(size - downloaded, speed),
    uploadSpeed > 0 && `${describeSpeed(uploadSpeed)} up`,
  )
}

/** Null while nothing has been downloaded. */
export function describeRatio({ uploaded, downloaded }: DetailedTask): string | null {
  return downloaded > 0 ? (uploaded / downloaded).toFixed(2) : null
}
