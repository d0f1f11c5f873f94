import type { AskAboutClash } from './clashes'
import type { ErrorCode } from './errors'
import type { JobKind } from './nasJobs'

export interface Clipboard {
  serverId: string
  paths: string[]
  mode: 'cut' | 'copy'
}

export type JobAction = JobKind | 'restore' | 'rename' | 'tidy' | 'undo'

/** Where an item is, and the path that it is to have. */
export interface Placement {
  source: string
  target: string
  /** For a subtitle file, the source of the video without which it does not go. */
  videoSource?: string
}

/** A change of path, with the version by which the item is known again. */
export interface Move extends Placement {
  version: string
}

/** Unknown means that neither the NAS's answers nor its files show what happened. */
export type ItemStatus = 'done' | 'partial' | 'skipped' | 'failed' | 'cancelled' | 'unknown'

export interface Items {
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

/**
 * Marks a step as one of several that one item takes. They stand together in the list and run in
 * turn, also after a restart. Once one fails or is cancelled, only the item's cleanup still runs.
 */
export interface StepPurpose {
  item: string
  role: 'first' | 'later' | 'cleanup'
}

interface StepBase extends Items {
  /** What it creates or replaces. For a copy, a move or a rename, there is one for each path. */
  targets: string[]
  /** A step stays at 'sent' if no answer to it was stored. */
  stage: 'unsent' | 'sent' | 'answered'
  nasJobId: string | null
  /** Without it or `items`, the step's paths are the user's items, and it is their only step. */
  purpose?: StepPurpose
  /**
   * For each path, the item that is there by then. Such steps run in turn, also after a restart. An
   * item that fails in one is left out of the later ones.
   */
  items?: string[]
  /** For each path, its version when the job was planned, or null if it is not to be taken back. */
  versions?: (string | null)[]
  /** The folders around the paths and targets, where those were too many to store. */
  folders?: { paths: string[]; targets: string[] }
}

/** Paths that go in one request, and so make one job on the NAS. */
export interface Batch extends StepBase {
  kind: JobKind
  destination?: string
  /** The destination and its parents are created first. */
  makesDestination?: boolean
  overwrite: boolean
  /** It is sent only if each target is still of this version, or gone. */
  replacedVersions?: string[]
  /** It is sent only if its one path is still an empty folder. */
  onlyIfEmpty?: boolean
  /** It is sent only if the user gives a password for its archive. */
  needsPassword?: boolean
  /** For a batch that does no harm twice: how often it is sent again if it had no effect. */
  repeatsLeft?: number
}

export interface RenameStep extends StepBase {
  kind: 'rename'
  /** Its items are nearly there, so it is better to finish them than to stop. */
  ignoresCancel?: boolean
}

/** Turns into the steps that take back the items that got only part of their way. */
interface PutBackStep extends StepBase {
  kind: 'putBack'
}

/** Turns into the delete of its one folder, if that is empty. */
interface RemoveIfEmptyStep extends StepBase {
  kind: 'removeIfEmpty'
}

/** Turns into the moves that take the content of its folder to the destination. */
export interface MoveContentStep extends StepBase {
  kind: 'moveContent'
  destination: string
  /** What the user agreed to replace: its version then, by its path. */
  replaceable: Record<string, string>
  /** Adds only what is missing, at any depth, and leaves the rest behind. */
  merges: boolean
}

/** Turns into the delete of a temporary folder, or into a rename if its content is worth keeping. */
export interface RemoveFolderStep extends StepBase {
  kind: 'removeFolder'
  nameIfKept: string
  /** What is left after a success was skipped at the user's wish. */
  holdsSkipped: boolean
}

export type Step =
  Batch | RenameStep | MoveContentStep | RemoveFolderStep | PutBackStep | RemoveIfEmptyStep

export interface JobItems {
  /** What has not ended yet, in order. */
  steps: Step[]
  results: ItemsResult[]
}

/** A remark that is shown with a job's result. */
export type JobNote =
  | { kind: 'keptExisting' }
  | { kind: 'leftHalfWay'; path: string }
  | { kind: 'notUndone'; count: number }
  | { kind: 'emptyFilesLeft' | 'restIsIn' | 'folderLeft' | 'ownFolder'; folder: string }

/** What became of a step's paths, or the steps that take its place. */
export interface StepEnd {
  results: ItemsResult[]
  next?: Step[]
  note?: JobNote
}

/** `index` is a place in the job's steps at that time. An end takes `count` steps off the list. */
export type JobChange =
  | { kind: 'planned'; index: number; step: Step }
  | { kind: 'sent'; index: number; nasJobId: string | null }
  | ({
      kind: 'ended'
      index: number
      count: number
      moves?: Move[]
      failedItems?: string[]
    } & StepEnd)
  | { kind: 'cancelled' }

/** One thing that the user asked for, checked against the NAS and ready to be sent. */
export interface Plan extends JobItems {
  /** The folder that the items go to, or the zip. Null if there is not exactly one. */
  destination: string | null
  notes?: JobNote[]
  /** The folders that its steps make. */
  newFolders?: string[]
}

export interface Job extends Plan {
  id: string
  serverId: string
  action: JobAction
  /** The progress of the first step, from 0 to 1. */
  stepProgress: number
  isCancelled: boolean
  /** What its steps have moved so far, in order. */
  moves?: Move[]
  /** The id of the operation that this job undoes. */
  undoes?: string
  /** It began before the app last closed. */
  isResumed?: boolean
}

/** A job that has ended. Each of its items is in exactly one result. */
export type FinishedJob = Omit<Job, 'steps' | 'stepProgress' | 'isCancelled'>

export interface ExtractQuestions {
  askAboutClash: AskAboutClash
  /** Resolves to undefined when the user cancels. */
  askForPassword: (question: PasswordQuestion) => Promise<string | undefined>
}

export interface PasswordQuestion {
  archivePath: string
  wasWrong: boolean
}
