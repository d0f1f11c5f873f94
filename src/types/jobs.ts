import type { AskAboutClash } from './clashes'
import type { ErrorCode } from './errors'
import type { JobKind } from './nasJobs'

export interface Clipboard {
  serverId: string
  paths: string[]
  mode: 'cut' | 'copy'
}

export type JobAction = JobKind | 'restore'

/** Unknown means that neither the NAS's answers nor its files show what happened. */
export type ItemStatus = 'done' | 'skipped' | 'failed' | 'cancelled' | 'unknown'

interface Items {
  /** Empty after a restart if there were too many to store. */
  paths: string[]
  count: number
}

/** Items that ended with the same status and error. */
export interface ItemsResult extends Items {
  status: ItemStatus
  /** Why they were not done. */
  error?: ErrorCode
}

/** Items that go in one request, and so make one job on the NAS. */
export interface Batch extends Items {
  /** What it creates or replaces. For a copy or a move, there is one target for each path. */
  targets: string[]
  destination?: string
  overwrite: boolean
  /** A batch stays at 'sent' if no answer to its start was stored. */
  stage: 'unsent' | 'sent' | 'answered'
  nasJobId: string | null
}

export interface JobItems {
  /** What has not ended yet. */
  batches: Batch[]
  results: ItemsResult[]
}

/** A remark that is shown with a job's result. */
export type JobNote =
  | { kind: 'keptExisting' }
  | { kind: 'emptyFilesLeft' | 'restIsIn' | 'folderLeft'; folder: string }
  | { kind: 'nothingReplaced'; error: ErrorCode }

/** One thing that the user asked for, checked against the NAS and ready to be sent. */
export interface Plan extends JobItems {
  serverId: string
  action: JobAction
  /** The folder that the items go to, or the zip. Null if there is not exactly one. */
  destination: string | null
  note?: JobNote
}

export interface Job extends Plan {
  id: string
  /** The progress of the first batch, from 0 to 1. */
  batchProgress: number
  isCancelled: boolean
}

/** A job that has ended. Each of its items is in exactly one result. */
export type FinishedJob = Pick<
  Job,
  'id' | 'serverId' | 'action' | 'destination' | 'note' | 'results'
>

export interface ExtractQuestions {
  askAboutClash: AskAboutClash
  /** Resolves to undefined when the user cancels. */
  askForPassword: (question: PasswordQuestion) => Promise<string | undefined>
}

export interface PasswordQuestion {
  archivePath: string
  wasWrong: boolean
}
