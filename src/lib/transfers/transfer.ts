import { nameOf } from '@/lib/files/paths'
import type { LocalPath, LocalUri } from '@/types/localFiles'
import type { Replacement, Transfer } from '@/types/transfers'

import { workingFolderOf } from './localPaths'

const LARGE_BYTES = 16 * 1024 * 1024

type Essentials = Pick<Transfer, 'id' | 'serverId' | 'direction' | 'remotePath' | 'bytesTotal'>

export function newTransfer(fields: Essentials & Partial<Transfer>): Transfer {
  return {
    localUri: null,
    isFolder: false,
    bytesDone: 0,
    bytesPerSecond: 0,
    mtime: 0,
    state: 'queued',
    error: null,
    wasStarted: false,
    replacement: null,
    ...fields,
  }
}

export function newReplacement(oldVersion: string, uniqueId: string): Replacement {
  return { oldVersion, folderName: `.farbay-${uniqueId}`, isSwapping: false }
}

export function isPending({ state }: Transfer): boolean {
  return state === 'queued' || state === 'running'
}

export function isFinished({ state }: Transfer): boolean {
  return state === 'done' || state === 'cancelled'
}

/** A folder's zip has no known size, so it is taken to be large. */
export function isLarge({ isFolder, bytesTotal }: Transfer): boolean {
  return isFolder || bytesTotal > LARGE_BYTES
}

/**
 * The phone sends a file under its name on disk, so an upload is staged under its name for the NAS.
 */
export function stagedPathOf({ id, remotePath }: Transfer): LocalPath {
  return `${workingFolderOf(id)}/${nameOf(remotePath)}`
}

export function sourceOf(upload: Transfer): LocalUri {
  return upload.localUri ?? stagedPathOf(upload)
}

export function downloadedFileOf({ direction, state, localUri }: Transfer): LocalPath | null {
  return direction === 'down' && state === 'done' ? localUri : null
}

/** The name that the file has, or is meant to have, where it arrives. */
export function nameOfTransfer(transfer: Transfer): string {
  const { remotePath, isFolder } = transfer
  return nameOf(downloadedFileOf(transfer) ?? (isFolder ? `${remotePath}.zip` : remotePath))
}

/** A transfer cannot be cancelled once the NAS may be moving the new file over the old one. */
export function canCancel(transfer: Transfer): boolean {
  return isPending(transfer) && !transfer.replacement?.isSwapping
}

export function canRetry({ state }: Transfer): boolean {
  return state === 'failed' || state === 'cancelled'
}
