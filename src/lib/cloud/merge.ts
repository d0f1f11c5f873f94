import { partition, sortBy } from 'es-toolkit'

import { MAX_SERVERS, toTombstone } from '@/lib/servers/serverRecord'
import type { MergeOutcome, MergeReport, SyncedList, SyncedRecord } from '@/types/cloud'
import type { QuickShareSettings, Server, ServerList } from '@/types/server'

import { MAX_RECORDS, toSyncedQuickShare, toSyncedRecord } from './syncedRecords'

type RecordsById = Map<string, Server>

/**
 * Takes in whatever outranks the device's own copy. A record that is absent from `incoming` is
 * never touched. If nothing changes, `list` is the very object that was passed.
 */
export function mergeLists(
  local: ServerList,
  incoming: SyncedList,
): { list: ServerList; report: MergeReport } {
  const records: RecordsById = new Map(local.records.map((record) => [record.id, record]))
  const servers: MergeReport['servers'] = []
  let tookRecord = false

  for (const record of inMergeOrder(incoming.records, records)) {
    const outcome = decide(record, records)
    if (outcome === 'added' || outcome === 'updated') {
      const lastUsedAt = records.get(record.id)?.lastUsedAt ?? null
      records.set(record.id, record.deleted ? toTombstone(record) : { ...record, lastUsedAt })
      tookRecord = true
    }
    if (!record.deleted) servers.push({ name: record.name, outcome })
  }

  const offered = incoming.quickShare
  const tookQuickShare = offered !== null && quickShareWins(offered, local.quickShare)
  const quickShare = tookQuickShare ? offered : local.quickShare
  const list = tookRecord || tookQuickShare ? { records: [...records.values()], quickShare } : local
  return { list, report: { servers, tookQuickShare } }
}

/** Known records go first, since their deletions make room. New servers follow, oldest first. */
function inMergeOrder(incoming: SyncedRecord[], records: RecordsById): SyncedRecord[] {
  const [known, unknown] = partition(incoming, ({ id }) => records.has(id))
  const servers = unknown.filter((record) => !record.deleted)
  const tombstones = unknown.filter((record) => record.deleted)
  return [...known, ...sortBy(servers, ['createdAt']), ...tombstones]
}

function decide(record: SyncedRecord, records: RecordsById): MergeOutcome {
  const own = records.get(record.id)
  if (!own) return hasRoomFor(record, records) ? 'added' : 'noRoom'
  if (recordWins(record, own)) return 'updated'
  return own.deleted ? 'deletedHere' : 'upToDate'
}

function hasRoomFor(record: SyncedRecord, records: RecordsById): boolean {
  if (record.deleted) return records.size < MAX_RECORDS
  return [...records.values()].filter(({ deleted }) => !deleted).length < MAX_SERVERS
}

/** A tombstone always wins, or a device that was away would bring a deleted server back. */
export function recordWins(record: Server | SyncedRecord, other: Server | SyncedRecord): boolean {
  if (record.deleted !== other.deleted) return record.deleted
  return isLater(toSyncedRecord(record), toSyncedRecord(other))
}

/** Settings that the user has never changed have the stamp 0, and outrank nothing. */
export function quickShareWins(
  settings: QuickShareSettings,
  other: QuickShareSettings | null,
): boolean {
  if (settings.updatedAt === 0) return false
  return other === null || isLater(toSyncedQuickShare(settings), toSyncedQuickShare(other))
}

/** The content breaks a tie, so that every device picks the same winner. */
function isLater<Stamped extends { updatedAt: number }>(one: Stamped, other: Stamped): boolean {
  if (one.updatedAt !== other.updatedAt) return one.updatedAt > other.updatedAt
  return JSON.stringify(one) > JSON.stringify(other)
}
