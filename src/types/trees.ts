import type { ErrorCode } from './errors'
import type { FileEntry, ServerPath } from './files'
import type { FolderSize } from './nasJobs'
import type { Replacement, Transfer } from './transfers'

/** The path that a file or folder gets on another server. */
export interface TreeTarget extends ServerPath {
  isMove: boolean
  /** What the user chose for the item that had the name. Null if the name was free. */
  clash: { choice: 'merge' | 'replace'; oldVersion: string; chosenAt: number } | null
}

/** Where a walk goes on. Everything before that path is settled. */
export interface TreeCursor {
  path: string
  bytesBefore: number
}

/** A transfer that finds its files as it goes: a folder to the phone, or any item to another server. */
export interface Tree {
  /** Null for a download. */
  target: TreeTarget | null
  /** The folder that a download has on the phone, once it has started. */
  localFolder: string | null
  /** Null before a walk and after it. */
  cursor: TreeCursor | null
  failures: { path: string; error: ErrorCode }[]
  /** The failures that left the list when the user chose to go on past its limit. */
  unlistedFailureCount: number
  /** Why files were skipped, or stayed at the source of a move. */
  notes: ErrorCode[]
  /** Those under way, by the id of their file. */
  replacements: Record<string, Replacement>
  /** A move has come to its last delete, so a source that is missing has been moved. */
  isRemovingRoot: boolean
}

/** By path. A folder that has not been counted yet is left out. */
export type FolderSizes = Record<string, FolderSize | undefined>

export interface BetweenServersQuestion {
  sourceId: string
  entries: FileEntry[]
  folder: ServerPath
  isMove: boolean
  /** Nothing will then be replaced or deleted. */
  mayBeOneNas: boolean
}

export interface BetweenServersPrompts {
  /** Resolves to undefined when the user cancels. */
  confirm: (question: BetweenServersQuestion) => Promise<FolderSizes | undefined>
  onQueued: (rows: Transfer[]) => void
}
