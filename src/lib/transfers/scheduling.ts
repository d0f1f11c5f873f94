import { segmentsOf } from '@/lib/files/paths'
import type { FileTransport } from '@/types/localFiles'
import type { Transfer } from '@/types/transfers'

import { isLarge, isOverMobileLimit } from './transfer'
import { serverIdsOf } from './trees/tree'

/** The transfers that wait for their turn. */
export interface Lanes {
  add: (transfer: Transfer) => void
  hasOthersWaiting: (transfer: Transfer) => boolean
  /** Takes out the next one that may start. */
  take: (mayStart: (transfer: Transfer) => boolean) => Transfer | null
}

// For each server. Android runs no more than five downloads from a host. Writing costs the NAS more
// than reading, and further large transfers only slow it.
const AT_ONCE = 5
const UPLOADS_AT_ONCE = 4
const LARGE_AT_ONCE = 2

// A tree moves no bytes itself: its files take the slots above. These many keep those slots filled.
const TREES_AT_ONCE = 20
const LARGE_TREES_AT_ONCE = 3

const MAX_TRIES_WITHOUT_PROGRESS = 5

/** Keeps a file that always breaks, on a server that otherwise answers, from being tried for ever. */
export interface RetryBudget {
  /** Notes a try that broke off after so many bytes, and says whether another is worthwhile. */
  allowsAnotherTry: (transferId: string, bytesDone: number) => boolean
  /** After a change of network, earlier tries say nothing about the next. */
  renew: () => void
}

/** Shared folders can lie on different volumes, of which one may be full. */
export function laneOf(transfer: Transfer): string {
  const { direction, remotePath, tree } = transfer
  const [sharedFolder] = segmentsOf(tree?.target?.path ?? remotePath)
  const kind = tree ? 'tree' : direction
  return `${serverIdsOf(transfer)} ${kind} ${isLarge(transfer)} ${isOverMobileLimit(transfer)} ${sharedFolder}`
}

/**
 * Transfers that wait for the same thing share a lane, so only each lane's first is looked at,
 * however many wait. `findWaiting` gives nothing for one that has since stopped waiting.
 */
export function createLanes(findWaiting: (id: string) => Transfer | null): Lanes {
  const lanes = new Map<string, Set<string>>()

  function firstOf(lane: Set<string>): Transfer | null {
    for (const id of lane) {
      const transfer = findWaiting(id)
      if (transfer) return transfer
      lane.delete(id)
    }
    return null
  }

  return {
    add(transfer) {
      const key = laneOf(transfer)
      lanes.set(key, (lanes.get(key) ?? new Set<string>()).add(transfer.id))
    },

    hasOthersWaiting: (transfer) => firstOf(lanes.get(laneOf(transfer)) ?? new Set()) !== null,

    take(mayStart) {
      for (const [key, lane] of lanes) {
        const first = firstOf(lane)
        if (!first || !mayStart(first)) continue
        lane.delete(first.id)
        // The lane goes to the back, so that a long one does not keep the others waiting.
        lanes.delete(key)
        lanes.set(key, lane)
        return first
      }
      return null
    },
  }
}

export function hasSlotFor(
  transfer: Transfer,
  running: Transfer[],
  { copiesUploads }: Pick<FileTransport, 'copiesUploads'>,
): boolean {
  const onServer = running.filter(({ serverId }) => serverId === transfer.serverId)
  if (onServer.length >= AT_ONCE) return false
  if (isUpload(transfer) && onServer.filter(isUpload).length >= UPLOADS_AT_ONCE) return false
  if (!isLarge(transfer)) return true

  const isSecondCopy = copiesUploads && sendsLargeFile(transfer) && running.some(sendsLargeFile)
  return onServer.filter(isLarge).length < LARGE_AT_ONCE && !isSecondCopy
}

export function mayStartTree(tree: Transfer, runningTrees: Transfer[]): boolean {
  const fromServer = runningTrees.filter(({ serverId }) => serverId === tree.serverId)
  if (fromServer.length >= TREES_AT_ONCE) return false
  return !isLarge(tree) || fromServer.filter(isLarge).length < LARGE_TREES_AT_ONCE
}

function isUpload({ direction }: Transfer): boolean {
  return direction === 'up'
}

function sendsLargeFile(transfer: Transfer): boolean {
  return isUpload(transfer) && isLarge(transfer) && !transfer.replacement?.isSwapping
}

export function createRetryBudget(): RetryBudget {
  const records = new Map<string, { tries: number; mostBytes: number }>()
  return {
    allowsAnotherTry(transferId, bytesDone) {
      const before = records.get(transferId) ?? { tries: 0, mostBytes: 0 }
      const tries = bytesDone > before.mostBytes ? 1 : before.tries + 1
      records.set(transferId, { tries, mostBytes: Math.max(bytesDone, before.mostBytes) })
      if (tries < MAX_TRIES_WITHOUT_PROGRESS) return true
      records.delete(transferId)
      return false
    },
    renew: () => records.clear(),
  }
}
