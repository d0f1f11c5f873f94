import type { SharedRecord } from '@/types/cloud'
import type { QuickShareSettings, Server } from '@/types/server'

import { toSharedQuickShare, toSharedRecord } from './sharedRecords'

/** A tombstone always wins, or a device that was away would bring a deleted server back. */
export function recordOutranks(
  record: Server | SharedRecord,
  other: Server | SharedRecord,
): boolean {
  if (record.deleted !== other.deleted) return record.deleted
  return isLater(toSharedRecord(record), toSharedRecord(other))
}

/** Settings that the user has never changed have the stamp 0, and outrank nothing. */
export function quickShareOutranks(
  settings: QuickShareSettings,
  other: QuickShareSettings | null,
): boolean {
  if (settings.updatedAt === 0) return false
  return other === null || isLater(toSharedQuickShare(settings), toSharedQuickShare(other))
}

/** The content breaks a tie, so that every device picks the same winner. */
function isLater<Stamped extends { updatedAt: number }>(one: Stamped, other: Stamped): boolean {
  if (one.updatedAt !== other.updatedAt) return one.updatedAt > other.updatedAt
  return JSON.stringify(one) > JSON.stringify(other)
}
