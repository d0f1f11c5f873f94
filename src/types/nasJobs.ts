export type JobKind = 'copy' | 'move' | 'delete' | 'compress' | 'extract'

export interface JobOptions {
  /**
   * The folder to copy, move or extract into, or the path of the zip to make. Left out, a zip gets
   * a free name beside the first item, and an archive is extracted where it lies, or into a new
   * folder there if any of its names is taken.
   */
  destination?: string
  /** Without it, an item whose name is taken is skipped. */
  overwrite?: boolean
  /** For an archive that is to be extracted. */
  password?: string
}

export interface JobFailure {
  /** The item, something inside it, or its copy. Empty where DSM names none. */
  path: string
  code: number
  reason: string
}

/** A job as the NAS reports it. */
export interface BackgroundJob {
  id: string
  kind: JobKind
  /** DSM forgets a job once it has been stopped or its end has been read. It is then unknown. */
  state: 'running' | 'done' | 'failed' | 'unknown'
  /** From 0 to 1. It stays at 0 for as long as the NAS cannot tell. */
  progress: number
  failures: JobFailure[]
  /** Some items were skipped. DSM does not say which. */
  skippedSome: boolean
}

export interface EntryDetails {
  owner: string | null
  createdAt: number | null
}

export interface FolderSize {
  bytes: number
  files: number
  folders: number
}

export interface Rename {
  path: string
  newName: string
}

export interface OperationCalls {
  /** Resolves to the new path. It never replaces anything. */
  rename: (path: string, newName: string) => Promise<string>
  /** Sends one request, once. If it rejects, some of the items may have their new names. */
  renameMany: (renames: Rename[]) => Promise<void>
  /** Resolves to the new folder's path. */
  createFolder: (parent: string, name: string) => Promise<string>
  /** Makes the folder and its parents where they are missing. */
  ensureFolder: (path: string) => Promise<string>
  /** Sends one request, once. The id is all that is needed to follow the job, on any client. */
  startJob: (kind: JobKind, paths: string[], options?: JobOptions) => Promise<string>
  jobStatus: (id: string) => Promise<BackgroundJob>
  /** Nothing is rolled back. */
  stopJob: (id: string) => Promise<void>
  /** The ids of the jobs that such a start would have made, for when its answer is lost. */
  findJobs: (kind: JobKind, paths: string[], options?: JobOptions) => Promise<string[]>
  /** The names at the top of an archive, or null if the NAS cannot list this one. */
  listArchive: (path: string, password?: string) => Promise<string[] | null>
  readDetails: (path: string) => Promise<EntryDetails>
  /** `betweenPolls` runs between polls. If it rejects, the NAS is told to stop counting. */
  measureFolder: (path: string, betweenPolls: () => Promise<void>) => Promise<FolderSize>
  /** Has the NAS read a whole file. `betweenPolls` is as above. Resolves to lower-case hex. */
  readMd5: (path: string, betweenPolls: () => Promise<void>) => Promise<string>
  /** Deletes a file, or a folder that is empty, and resolves once it has gone. */
  deleteOne: (path: string) => Promise<void>
}
