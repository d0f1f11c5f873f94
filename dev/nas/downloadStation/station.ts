import type { Account } from '../accounts'
import { DsmError } from '../http/replies'
import type { NasState } from '../state'

export interface TaskFile {
  name: string
  size: number
  isSkipped?: boolean
  priority?: string
}

export interface Task {
  id: string
  username: string
  type: string
  title: string
  uri: string
  /** Starts with the shared folder's name, with no slash before it. */
  destination: string
  /** DSM's own word, so that a test can use one that the app has never seen. */
  status: string
  errorDetail?: string
  size: number
  downloaded: number
  /** A task with no speed stays as it was added. */
  bytesPerSecond: number
  /** Given when the task leaves a folder behind rather than one file. */
  files?: TaskFile[]
  trackers?: { url: string; status: string; seeds: number; peers: number }[]
  /** One whose progress is 1 is a seeder. */
  peers?: { address: string; agent: string; progress: number }[]
  uploaded?: number
  createdMs: number
  completedMs?: number
  /** The time up to which the task has been worked on. */
  reachedMs: number
  wasPaused?: boolean
  /** Set when a new task is paused, because Download Station then resumes it by itself. */
  autoResume?: { atMs: number; listingsLeft: number }
}

interface Switches {
  /** The `SYNO.DownloadStation2.*` APIs offer only version 1. */
  isOldRelease?: boolean
  sendsSizesAsText?: boolean
  isDaemonDown?: boolean
  barsEveryAccount?: boolean
  taskLimit?: number
  stallsNewTasks?: boolean
  /** The newer API too says nothing of a paused or finished torrent's files, and changes none. */
  forgetsIdleFiles?: boolean
}

export interface Station {
  nas: NasState
  /** By id, oldest first. */
  tasks: Map<string, Task>
  /** By username. An account that is missing here has no default. */
  defaultFolders: Map<string, string>
  /** In KB/s, by DSM's names. */
  speedLimits: Record<'bt_max_download' | 'bt_max_upload' | 'ftp_max_download', number>
  switches: Switches
  add: (details?: Partial<Task>) => Task
}

export function createStation(nas: NasState): Station {
  const tasks = new Map<string, Task>()
  const withDefault = [...nas.accounts.keys()].filter((username) => username !== 'family')
  let lastNumber = 0

  function add(details: Partial<Task> = {}): Task {
    lastNumber += 1
    const title = details.title ?? `image-${lastNumber}.iso`
    const task: Task = {
      id: `dbid_${lastNumber}`,
      username: 'owner',
      type: 'https',
      title,
      uri: `https://mirror.example/${encodeURIComponent(title)}`,
      destination: 'downloads',
      status: 'downloading',
      size: 1024,
      downloaded: 0,
      bytesPerSecond: 0,
      createdMs: nas.clock.now() - 60_000,
      reachedMs: nas.clock.now(),
      ...details,
    }
    tasks.set(task.id, task)
    return task
  }

  return {
    nas,
    tasks,
    defaultFolders: new Map(withDefault.map((username) => [username, 'downloads'])),
    speedLimits: { bt_max_download: 0, bt_max_upload: 20, ftp_max_download: 0 },
    switches: {},
    add,
  }
}

export function isVisibleTo(account: Account, task: Task): boolean {
  return account.isAdmin === true || task.username === account.username
}

export function findTask({ tasks }: Station, account: Account, id: string): Task {
  const task = tasks.get(id)
  if (!task || !isVisibleTo(account, task)) throw new DsmError(404)
  return task
}

export function isIdle({ status }: Task): boolean {
  return ['paused', 'finished', 'error'].includes(status)
}

export function checkDestination({ files }: NasState, destination: string): void {
  const hasOddSegment = destination.split('/').some((name) => ['', '.', '..'].includes(name))
  if (hasOddSegment || !files.isFolder(`/${destination}`)) throw new DsmError(403)
  if (files.accessTo(`/${destination}`) !== 'write') throw new DsmError(402)
}
