import { compact, countBy, uniq } from 'es-toolkit'

import { describeCount } from '@/lib/format'
import type {
  DownloadTask,
  FileDoubt,
  ServerTask,
  TaskAction,
  TaskResult,
} from '@/types/downloadStation'

import { hasAllData, isComplete } from './taskRules'

export type TaskReport = TaskResult & { task: ServerTask }

const DOUBTS: Record<FileDoubt, string> = {
  stillFinishing: 'Download Station is still extracting or moving them.',
  failed: 'The task failed, so it is not clear what it left.',
  otherTask: 'Another task may have the same name and folder.',
  missing: "Nothing there has the task's name, so they may have been moved or renamed.",
  namesake: 'A numbered copy of the name is there too, and either could be the download.',
  otherTime: "What has the task's name was not made while the task ran.",
  otherContent: "What has the task's name is not just what the task downloaded.",
  filesUnknown: 'Download Station no longer says which files the torrent had.',
  filesUnreadable: "Part of the torrent's list of files could not be read.",
}

export function describeDoubt(doubt: FileDoubt): string {
  return DOUBTS[doubt]
}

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
      ({ outcome, files, whyKept, task }) =>
        outcome === 'done' && files !== 'removed' && (whyKept || hasAllData(task)),
    )
    .map(({ task }) => task)
}

export function describeDeletion(reports: TaskReport[]): string {
  const done = reports.filter(({ outcome }) => outcome === 'done')
  const deleted = `Deleted ${describeCount(done.length, 'task')}`
  const kept = tasksWithKeptFiles(reports)
  if (kept.length > 0) {
    const where = done.some(({ files }) => files === 'unknown') ? 'may still be' : 'were kept'
    const why = compact(done.map(({ whyKept }) => whyKept)).slice(0, 1)
    return [`${deleted}. Files ${where} in ${describeFolders(kept)}.`, ...why].join(' ')
  }
  return done.some(({ files }) => files === 'removed') ? `${deleted} and the files` : deleted
}

/** What Clear finished leaves of these tasks. */
export function describeClearing(tasks: DownloadTask[]): string {
  const { seeding, paused } = countBy(tasks.filter(isComplete), ({ status }) => status)
  const left = compact([
    seeding && describeCount(seeding, 'seeding task'),
    paused && `${describeCount(paused, 'task')} paused at 100%`,
  ])
  const files = 'The files stay on the NAS.'
  return left.length > 0 ? `${files} This leaves ${left.join(' and ')} in the list.` : files
}

export function describeFolders(tasks: DownloadTask[]): string {
  const folders = uniq(tasks.map(({ destination }) => destination))
  return folders.length === 1 ? folders[0] : describeCount(folders.length, 'folder')
}
