import type { Unsubscribe } from './device'
import type { QuickShareSettings, Server } from './server'

/** The text of each record, by its key. */
export type CloudItems = Record<string, string>

export type CloudEvent = 'itemsChanged' | 'firstSync' | 'accountChanged'

/** Farbay's storage in the user's own cloud account. */
export interface SyncStore {
  /** A backup reaches another device only when the app is installed there. */
  kind: 'iCloud' | 'androidBackup'
  readAll: () => Promise<CloudItems>
  /** Leaves all other keys as they are. */
  write: (items: CloudItems) => Promise<void>
  /** For a store that the system would go on uploading after the user has turned sync off. */
  withdraw?: () => void
  /** Tells of changes that were not made on this device. */
  onChange: (listener: (event: CloudEvent) => void) => Unsubscribe
}

export type SyncedServer = Omit<Server, 'lastUsedAt' | 'deleted'> & { deleted: false }

interface Tombstone {
  id: string
  updatedAt: number
  deleted: true
}

/** All of a server record that ever leaves the device. */
export type SyncedRecord = SyncedServer | Tombstone

export interface SyncedList {
  records: SyncedRecord[]
  quickShare: QuickShareSettings | null
}

export type MergeOutcome =
  'added' | 'updated' | 'upToDate' | 'alreadySaved' | 'deletedHere' | 'noRoom'

/** What a merge did with each server that arrived. Tombstones are not listed. */
export interface MergeReport {
  servers: { name: string; outcome: MergeOutcome }[]
  tookQuickShare: boolean
}

export interface ImportReport extends MergeReport {
  /** What is wrong with each entry of the file that could not be read. */
  problems: string[]
}

export type CloudStatus =
  | { phase: 'checking' }
  /** The cloud account has changed, and the user has yet to say what should happen. */
  | { phase: 'paused' }
  | { phase: 'failed'; error: unknown }
  | {
      phase: 'checked'
      checkedAt: number
      wasEmpty: boolean
      /** Servers in the cloud that this device has no room for. */
      notAdded: number
      /** Records on this device that the cloud has no room for. */
      notSent: number
      unreadable: number
    }
