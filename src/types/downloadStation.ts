import type { LocalPath } from './localFiles'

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
}

/** A task in a list that can span servers. */
export interface ServerTask extends DownloadTask {
  serverId: string
}

export type TaskAction = 'pause' | 'resume' | 'delete'

export interface TaskAnswer {
  id: string
  /** Null if the task is now as it was asked to be. */
  error: unknown
}

/** What a complete task left on the NAS, proved to hold nothing else. */
export interface TaskFiles {
  id: string
  path: string
  isFolder: boolean
}

export type FileRemoval = 'removed' | 'kept' | 'unknown'

export interface TaskDeletion extends TaskAnswer {
  files: FileRemoval
}

/** How an action ended for one task. A later action on the same task can cancel it. */
export interface TaskResult {
  id: string
  outcome: 'done' | 'failed' | 'unknown' | 'cancelled'
  reason: string | null
  files: FileRemoval
}

/** By task key, the latest action that the NAS has yet to confirm. */
export type PendingActions = Map<string, { action: TaskAction }>

/** An uploaded torrent that has not become a task yet. */
export interface TorrentDraft {
  id: string
  title: string
  files: { index: number; name: string; size: number }[]
}

export interface DownloadStationCalls {
  listTasks: (signal?: AbortSignal) => Promise<DownloadTask[]>
  /** The folder '/' stands for Download Station's default. Sends one request, once. */
  addTask: (uri: string, dest?: string) => Promise<void>
  pause: (id: string) => Promise<void>
  resume: (id: string) => Promise<void>
  /** Files are removed only if they are provably the task's. Resolves to what became of them. */
  deleteTask: (id: string, withFiles: boolean) => Promise<FileRemoval>

  /** One answer for each id, in order. It never rejects. */
  changeTasks: (action: TaskAction, ids: string[]) => Promise<TaskAnswer[]>
  /** Leaves out the tasks whose files cannot be identified for certain. */
  findTaskFiles: (ids: string[], signal?: AbortSignal) => Promise<TaskFiles[]>
  /** `paths` are those that the user agreed to remove. If it rejects, nothing was deleted. */
  deleteTasks: (ids: string[], paths: string[], signal?: AbortSignal) => Promise<TaskDeletion[]>

  /** Each account has its own, or none. */
  defaultTaskFolder: () => Promise<string | null>
  setDefaultTaskFolder: (folder: string) => Promise<void>

  /** DSM refuses a file whose name is not plain ASCII. Null means that it started at once. */
  uploadTorrent: (path: LocalPath, folder: string) => Promise<TorrentDraft | null>
  /** Resolves once the task exists. */
  startTorrent: (draftId: string, folder: string, fileIndexes: number[]) => Promise<void>
  discardTorrent: (draftId: string) => Promise<void>
}
