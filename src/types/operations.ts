import type { AskAboutClash } from './clashes'
import type { JobKind } from './jobs'

export interface Clipboard {
  serverId: string
  paths: string[]
  mode: 'cut' | 'copy'
}

export type JobAction = JobKind | 'restore'

/** Unknown means that neither the NAS's answers nor its files show what happened. */
export type Verdict = 'done' | 'skipped' | 'failed' | 'cancelled' | 'unknown'

interface Items {
  /** Empty after a restart if there were too many to store. */
  paths: string[]
  count: number
}

/** Items that met the same end. */
export interface Result extends Items {
  verdict: Verdict
  reason?: string
  /** DSM's code for the reason. */
  code?: number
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

export interface Work {
  /** What has not ended yet. */
  batches: Batch[]
  results: Result[]
}

/** One thing that the user asked for, checked against the NAS and ready to be sent. */
export interface Plan extends Work {
  serverId: string
  action: JobAction
  /** The folder that the items go to, or the zip. Null if there is not exactly one. */
  destination: string | null
  /** A sentence that belongs with any account of the outcome. */
  note?: string
}

export interface Job extends Plan {
  id: string
  /** Of the first batch, from 0 to 1. */
  batchProgress: number
  isCancelled: boolean
}

/** A job that has ended. Each of its items is in exactly one result. */
export type Outcome = Pick<Job, 'id' | 'serverId' | 'action' | 'destination' | 'note' | 'results'>

export interface ExtractQuestions {
  askAboutClash: AskAboutClash
  /** Resolves to undefined when the user cancels. */
  askForPassword: (question: PasswordQuestion) => Promise<string | undefined>
}

export interface PasswordQuestion {
  archivePath: string
  wasWrong: boolean
}
