import { temporaryName } from '@/lib/files/names'
import { nameOf } from '@/lib/files/paths'
import type { LocalPath } from '@/types/localFiles'
import type { Replacement, Transfer } from '@/types/transfers'

export const LARGE_BYTES = 16 * 1024 * 1024
const MOBILE_LIMIT_BYTES = 500 * 1024 * 1024

type Essentials = Pick<Transfer, 'id' | 'serverId' | 'direction' | 'remotePath' | 'bytesTotal'>

export function newTransfer(fields: Essentials & Partial<Transfer>): Transfer {
  return {
    localUri: null,
    isFolder: false,
    tree: null,
    bytesDone: 0,
    bytesPerSecond: 0,
    mtime: 0,
    state: 'queued',
    error: null,
    wasStarted: false,
    replacement: null,
    wasChanging: false,
    isCheckingName: false,
    mayBeRepeat: false,
    ...fields,
  }
}

export function newReplacement(oldVersion: string, uniqueId: string): Replacement {
  return { oldVersion, folderName: temporaryName(uniqueId), isSwapping: false }
}

export function isPending({ state }: Transfer): boolean {
  return state === 'queued' || state === 'running'
}

export function isFinished({ state }: Transfer): boolean {
  return state === 'done' || state === 'cancelled'
}

/** A folder is taken to be large, since its size may not be known. */
export function isLarge({ isFolder, bytesTotal }: Transfer): boolean {
  return isFolder || bytesTotal > LARGE_BYTES
}

/** On mobile data, such a transfer waits until the user agrees. */
export function isOverMobileLimit({ bytesTotal }: Transfer): boolean {
  return bytesTotal > MOBILE_LIMIT_BYTES
}

export function downloadedFileOf({ direction, state, localUri }: Transfer): LocalPath | null {
  return direction === 'down' && state === 'done' ? localUri : null
}

/** The name that the file has, or is meant to have, where it arrives. */
export function nameOfTransfer(transfer: Transfer): string {
  const { remotePath, isFolder, tree } = transfer
  if (tree) return nameOf(tree.target?.path ?? tree.localFolder ?? remotePath)
  return nameOf(downloadedFileOf(transfer) ?? (isFolder ? `${remotePath}.zip` : remotePath))
}

/** A Replace was cancelled while the NAS may be moving the new file over the old one. */
export function isStoppingSwap({ state, replacement }: Transfer): boolean {
  return state === 'cancelled' && !!replacement?.isSwapping
}

/** An upload was cancelled, and the NAS has yet to show whether that came in time. */
export function isCancelUnconfirmed(transfer: Transfer): boolean {
  const { state, direction, wasStarted, replacement } = transfer
  if (replacement) return isStoppingSwap(transfer)
  return state === 'cancelled' && direction === 'up' && wasStarted
}

export function canRetry(transfer: Transfer): boolean {
  return transfer.state !== 'done' && canRemove(transfer)
}

export function canRemove(transfer: Transfer): boolean {
  return !isPending(transfer) && !isStoppingSwap(transfer)
}
