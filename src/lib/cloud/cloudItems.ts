import { isEqual, sortBy } from 'es-toolkit'

import { type Format, readJson } from '@/lib/storage/versionedJson'
import type { CloudItems, SyncedList, SyncedRecord } from '@/types/cloud'
import type { QuickShareSettings, ServerList } from '@/types/server'

import { quickShareWins, recordWins } from './merge'
import {
  MAX_RECORDS,
  RECORD_VERSION,
  syncedQuickShareSchema,
  syncedRecordSchema,
  toSyncedQuickShare,
  toSyncedRecord,
  writeRecord,
} from './syncedRecords'

export interface CloudContent extends SyncedList {
  /** Damaged, or written by a newer version of the app. They are never written over. */
  unreadableKeys: string[]
}

interface Upload {
  items: CloudItems
  /** How many records a limit keeps out of the cloud. */
  heldBack: number
}

// With one key for the whole list, the last device to write would erase what others had added.
const SERVER_PREFIX = 'srv.'
const QUICK_SHARE_KEY = 'quickShare'

const RECORD: Format<SyncedRecord> = { version: RECORD_VERSION, schema: syncedRecordSchema }
const QUICK_SHARE: Format<QuickShareSettings> = {
  version: RECORD_VERSION,
  schema: syncedQuickShareSchema,
}

export function readCloud(items: CloudItems): CloudContent {
  const content: CloudContent = { records: [], quickShare: null, unreadableKeys: [] }
  for (const [key, text] of Object.entries(items)) {
    if (key === QUICK_SHARE_KEY) {
      content.quickShare = readJson(QUICK_SHARE, text)
      if (!content.quickShare) content.unreadableKeys.push(key)
    } else if (key.startsWith(SERVER_PREFIX)) {
      const record = readJson(RECORD, text)
      if (record && keyOf(record) === key) content.records.push(record)
      else content.unreadableKeys.push(key)
    }
  }
  return content
}

/** Picks what the cloud lacks, or holds in an older version. */
export function planUpload(local: ServerList, cloud: CloudContent): Upload {
  const upload: Upload = { items: {}, heldBack: 0 }
  const inCloud = new Map(cloud.records.map((record) => [record.id, record]))
  let freeKeys = MAX_RECORDS - cloud.records.length - cloud.unreadableKeys.length

  function offer(key: string, text: string | null): void {
    if (cloud.unreadableKeys.includes(key)) return
    if (text === null) upload.heldBack += 1
    else upload.items[key] = text
  }

  // Servers get the last free keys before tombstones do.
  for (const record of sortBy(local.records, ['deleted'])) {
    const theirs = inCloud.get(record.id)
    if (theirs && !recordWins(record, theirs)) continue
    const hasKey = theirs !== undefined || freeKeys > 0
    offer(keyOf(record), hasKey ? toText(RECORD, toSyncedRecord(record)) : null)
    if (!theirs) freeKeys -= 1
  }

  if (quickShareWins(local.quickShare, cloud.quickShare)) {
    offer(QUICK_SHARE_KEY, toText(QUICK_SHARE, toSyncedQuickShare(local.quickShare)))
  }
  return upload
}

function keyOf({ id }: { id: string }): string {
  return `${SERVER_PREFIX}${id}`
}

/** Null for a record that another device would not accept as it is, such as an overlong one. */
function toText<Data extends object>(format: Format<Data>, data: Data): string | null {
  const text = writeRecord(data)
  return isEqual(readJson(format, text), data) ? text : null
}
