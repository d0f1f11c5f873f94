import type { LocalPath } from './localFiles'
import type { FilePriority, TaskDetails, TorrentFileList } from './taskDetails'

export type TaskStatus =
  'waiting' | 'downloading' | 'paused' | 'finishing' | 'finished' | 'seeding' | 'error'

export interface DownloadTask {
  id: string
  title: string
  /** It can hold a password or a tracker key, and so can the title. Never log either. */
  uri: string
  /** DSM's word for the protocol, such as 'https' or 'bt'. */
  type: string
  status: TaskStatus
  /** An error's reason, or a step that is finer than the status, in words. */
  statusNote: string | null
  /** Bytes. 0 while the NAS does not know. */
  size: number
  /** It can exceed the size. */
  downloaded: number
  /** Bytes a second. */
  speed: number
  uploadSpeed: number
  /** A File Station path, or '/' if the NAS names none. */
  destination: string
  createdAt: number
  /** By the NAS's clock, like `createdAt`. 0 until then. */
  completedAt: number
}

export interface TaskList {
  tasks: DownloadTask[]
  /** While this is above 0, a task that is not among `tasks` may still exist. */
  unreadableCount: number
}

export interface TaskListOptions {
  /** Reads every task's link and folder again, rather than only those of tasks that changed. */
  afresh?: boolean
  signal?: AbortSignal
}

export type DetailedTask = DownloadTask & TaskDetails

/** A task in a list that can span servers. */
export interface ServerTask extends DownloadTask {
  serverId: string
}

export type DetailedServerTask = ServerTask & TaskDetails

export type TaskAction = 'pause' | 'resume' | 'delete'

export interface TaskAnswer {
  id: string
  /** Null if the task is now as it was asked to be. */
  error: unknown
}

/** Why it is not certain that what lies under a task's name is that task's, and nothing else. */
export type FileDoubt =
  | 'stillFinishing'
  | 'failed'
  | 'otherTask'
  | 'missing'
  | 'namesake'
  | 'otherTime'
  | 'otherContent'
  | 'filesUnknown'
  | 'filesUnreadable'

/** Where a task that has all its data should have left it. It may be removed only without a doubt. */
export interface TaskFiles {
  id: string
  path: string
  isFolder: boolean
  doubt: FileDoubt | null
}

export type FileRemoval = 'removed' | 'kept' | 'unknown'

/** How an action ended for one task. A later action on the same task can cancel it. */
export interface TaskResult {
  id: string
  outcome: 'done' | 'failed' | 'unknown' | 'cancelled'
  reason: string | null
  files: FileRemoval
  /** Why files that were to be removed are, or may be, still there. */
  whyKept?: string
}

/** By task key, the latest action that the NAS has yet to confirm. */
export type PendingActions = Map<string, { action: TaskAction }>

/** An uploaded torrent that has not become a task yet. */
export interface TorrentDraft {
  id: string
  title: string
  files: { index: number; name: string; size: number }[]
}

/** In KiB a second. 0 is no limit. */
export type SpeedLimits = Record<'torrentDown' | 'torrentUp' | 'webDown', number>

export interface DownloadStationCalls {
  listTasks: (signal?: AbortSignal) => Promise<DownloadTask[]>
  /** The folder '/' stands for Download Station's default. Sends one request, once. */
  addTask: (uri: string, dest?: string) => Promise<void>
  pause: (id: string) => Promise<void>
  resume: (id: string) => Promise<void>
  /** Files are removed only if they are provably the task's. Resolves to what became of them. */
  deleteTask: (id: string, withFiles: boolean) => Promise<FileRemoval>

  /** As `listTasks`, with the number of tasks that could not be read. */
  readTaskList: (options?: TaskListOptions) => Promise<TaskList>
  /** One answer for each id, in order. It never rejects. */
  changeTasks: (action: TaskAction, ids: string[]) => Promise<TaskAnswer[]>
  /** Leaves out the tasks that are still downloading, whose data DSM discards by itself. */
  findTaskFiles: (ids: string[], signal?: AbortSignal) => Promise<TaskFiles[]>

  readTask: (id: string, signal?: AbortSignal) => Promise<DetailedTask>
  /** Empty where Download Station does not say, as it may not for a torrent that is not running. */
  listTorrentFiles: (id: string, signal?: AbortSignal) => Promise<TorrentFileList>
  /** Each of these three reads its change back, and rejects if the NAS did not keep it. */
  setTaskFolder: (id: string, folder: string) => Promise<void>
  setFilePriority: (id: string, indexes: number[], priority: FilePriority) => Promise<void>
  setSpeedLimits: (limits: Partial<SpeedLimits>) => Promise<void>
  /** Null for an account that does not manage Download Station. */
  readSpeedLimits: () => Promise<SpeedLimits | null>

  /** Each account has its own, or none. */
  defaultTaskFolder: () => Promise<string | null>
  setDefaultTaskFolder: (folder: string) => Promise<void>

  /** DSM refuses a file whose name is not plain ASCII. Null means that it started at once. */
  uploadTorrent: (path: LocalPath, folder: string) => Promise<TorrentDraft | null>
  /** Resolves once the task exists. */
  startTorrent: (draftId: string, folder: string, fileIndexes: number[]) => Promise<void>
  discardTorrent: (draftId: string) => Promise<void>
}
