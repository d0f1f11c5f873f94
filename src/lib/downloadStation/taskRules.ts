import { groupBy, maxBy } from 'es-toolkit'

import type { DownloadTask, ServerTask } from '@/types/downloadStation'

type TaskRef = Pick<ServerTask, 'serverId' | 'id'>

/** Task ids repeat from one server to the next. */
export function keyOf({ serverId, id }: TaskRef): string {
  return `${serverId}/${id}`
}

/** A torrent whose seeding was ended reads as paused. */
export function isComplete({ status, size, downloaded }: DownloadTask): boolean {
  if (status === 'paused') return size > 0 && downloaded >= size
  return status === 'finished' || status === 'seeding'
}

/** Such a task may have put something in its destination, even if it is not complete. */
export function hasAllData(task: DownloadTask): boolean {
  const { status, size, downloaded } = task
  if (status === 'error') return size > 0 && downloaded >= size
  return status === 'finishing' || isComplete(task)
}

export function isActive({ status }: DownloadTask): boolean {
  return status === 'waiting' || status === 'downloading' || status === 'finishing'
}

/** 0 if none is complete. */
export function latestCompletion(tasks: DownloadTask[]): number {
  return maxBy(tasks.filter(isComplete), ({ completedAt }) => completedAt)?.completedAt ?? 0
}

export function canPause({ status }: DownloadTask): boolean {
  return status === 'waiting' || status === 'downloading' || status === 'seeding'
}

/** Resuming a task that failed tries it again. */
export function canResume({ status }: DownloadTask): boolean {
  return status === 'paused' || status === 'error'
}

/** The ids of the tasks, for each server that has any of them. */
export function idsByServer(tasks: TaskRef[]): [serverId: string, ids: string[]][] {
  const groups = Object.entries(groupBy(tasks, ({ serverId }) => serverId))
  return groups.map(([serverId, group]) => [serverId, group.map(({ id }) => id)])
}
