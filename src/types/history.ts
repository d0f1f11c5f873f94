import type { ErrorCode } from './errors'
import type { ServerPath } from './files'
import type { ItemStatus, JobAction, Move } from './jobs'

/** Something that the user did, once it has ended: a job, a rename or a batch of transfers. */
export interface Operation {
  id: string
  action: JobAction | 'upload' | 'download'
  /** The name of the first item. */
  name: string
  /** What one renamed item is called now. */
  newName?: string
  /** The folder around the items. Null stands for this device. */
  from: ServerPath | null
  /** Null if they went to this device, or nowhere else. */
  to: ServerPath | null
  counts: Partial<Record<ItemStatus, number>>
  /** Why the first item that went wrong did so. */
  error?: ErrorCode
}

export interface HistoryEntry extends Operation {
  /** Counts all the operations that there have been. */
  number: number
  time: number
  undo: 'none' | 'possible' | 'done'
  /** How many moves all earlier operations had stored for Undo. */
  movesBefore: number
}

/** What it takes to undo an operation. */
export interface UndoRecord {
  moves: Move[]
  newFolders: string[]
  /** The items that were changed and have no way back. */
  lostCount: number
}
