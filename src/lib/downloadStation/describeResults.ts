import { uniq } from 'es-toolkit'

import { describeCount } from '@/lib/format'
import type { DownloadTask, ServerTask, TaskAction, TaskResult } from '@/types/downloadStation'

import { isComplete } from './taskRules'

export type TaskReport = TaskResult & { task: ServerTask }

/** Null if nothing went wrong. */
export function describeTaskFailures(action: TaskAction, reports: TaskReport[]): string | null {
  const troubled = reports.filter(({ outcome }) => outcome === 'failed' || outcome === 'unknown')
  if (troubled.length === 0) return null

  const tasks = reports.length === 1 ? 'the task' : describeCount(troubled.length, 'task')
  const isCertain = troubled.every(({ outcome }) => outcome === 'failed')
  return isCertain
    ? `Could not ${action} ${tasks}. ${troubled[0].reason}`
    : `The server did not confirm that it ${action}d ${tasks}.`
}

/** The deleted tasks whose files are still on the NAS, or may be. */
export function tasksWithKeptFiles(reports: TaskReport[]): ServerTask[] {
  return reports
    .filter(
      ({ outcome, files, task }) => outcome === 'done' && files !== 'removed' && isComplete(task),
    )
    .map(({ task }) => task)
}

export function describeDeletion(reports: TaskReport[]): string {
  const done = reports.filter(({ outcome }) => outcome === 'done')
  const deleted = `Deleted ${describeCount(done.length, 'task')}`
  const kept = tasksWithKeptFiles(reports)

  if (done.some(({ files }) => files === 'unknown')) {
    return `${deleted}. Files may still be in ${describeFolders(kept)}.`
  }
  if (kept.length > 0) return `${deleted}. Files were kept in ${describeFolders(kept)}.`
  return done.some(({ files }) => files === 'removed') ? `${deleted} and the files` : deleted
}

export function describeFolders(tasks: DownloadTask[]): string {
  const folders = uniq(tasks.map(({ destination }) => destination))
  return folders.length === 1 ? folders[0] : describeCount(folders.length, 'folder')
}
