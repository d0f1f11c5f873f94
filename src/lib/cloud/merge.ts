import { partition, sortBy } from 'es-toolkit'

import { MAX_SERVERS } from '@/lib/servers/serverRecord'
import type { MergeOutcome, MergeReport, SharedList, SharedRecord } from '@/types/cloud'
import type { Server, ServerList } from '@/types/server'

import { quickShareOutranks, recordOutranks } from './precedence'
import { MAX_RECORDS } from './sharedRecords'

type RecordsById = Map<string, Server>

/** A tombstone travels without these fields. */
const BLANK_FIELDS: Omit<Server, 'id' | 'updatedAt' | 'deleted'> = {
  name: '',
  connType: 'address',
  relayId: null,
  host: null,
  port: 0,
  https: true,
  allowSelfSigned: false,
  furtherAddresses: [],
  username: '',
  createdAt: 0,
  lastUsedAt: null,
}

/**
 * Takes in whatever outranks the device's own copy. A record that is absent from `incoming` is
 * never touched. If nothing changes, `list` is the very object that was passed.
 */
export function mergeLists(
  local: ServerList,
  incoming: SharedList,
): { list: ServerList; report: MergeReport } {
  const records: RecordsById = new Map(local.records.map((record) => [record.id, record]))
  const servers: MergeReport['servers'] = []
  let tookRecord = false

  for (const record of inOrderOfClaim(incoming.records, records)) {
    const outcome = decide(record, records)
    if (outcome === 'added' || outcome === 'updated') {
      const lastUsedAt = records.get(record.id)?.lastUsedAt ?? null
      records.set(record.id, { ...BLANK_FIELDS, ...record, lastUsedAt })
      tookRecord = true
    }
    if (!record.deleted) servers.push({ name: record.name, outcome })
  }

  const offered = incoming.quickShare
  const tookQuickShare = offered !== null && quickShareOutranks(offered, local.quickShare)
  const quickShare = tookQuickShare ? offered : local.quickShare
  const list = tookRecord || tookQuickShare ? { records: [...records.values()], quickShare } : local
  return { list, report: { servers, tookQuickShare } }
}

/** Known records go first, since their deletions make room. New servers follow, oldest first. */
function inOrderOfClaim(incoming: SharedRecord[], records: RecordsById): SharedRecord[] {
  const [known, unknown] = partition(incoming, ({ id }) => records.has(id))
  const servers = unknown.filter((record) => !record.deleted)
  const tombstones = unknown.filter((record) => record.deleted)
  return [...known, ...sortBy(servers, ['createdAt']), ...tombstones]
}

function decide(record: SharedRecord, records: RecordsById): MergeOutcome {
  const own = records.get(record.id)
  if (!own) return hasRoomFor(record, records) ? 'added' : 'noRoom'
  if (recordOutranks(record, own)) return 'updated'
  return own.deleted ? 'deletedHere' : 'upToDate'
}

function hasRoomFor(record: SharedRecord, records: RecordsById): boolean {
  if (record.deleted) return records.size < MAX_RECORDS
  return [...records.values()].filter(({ deleted }) => !deleted).length < MAX_SERVERS
}
