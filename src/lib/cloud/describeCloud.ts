import { compact } from 'es-toolkit'

import { UserFacingError } from '@/lib/errors'
import { describeCount } from '@/lib/format'
import { MAX_SERVERS } from '@/lib/servers/serverRecord'
import { describeCheckTime } from '@/lib/status/describeStatus'
import type { CloudStatus, SyncStore } from '@/types/cloud'
import type { Locale } from '@/types/device'

import { MAX_RECORDS } from './syncedRecords'

export const CLOUD_LABELS = {
  iCloud: {
    title: 'iCloud',
    switchLabel: 'Sync with iCloud',
    hint: 'Keeps your servers and quick share the same on your Apple devices. Passwords never go to iCloud.',
    on: 'On',
    off: 'Off. What is already in iCloud stays there.',
    failed: 'iCloud could not be reached. Farbay will try again.',
  },
  androidBackup: {
    title: 'Android backup',
    switchLabel: 'Cloud backup',
    hint: 'Android backs up the server list and quick share about once a day, and restores them when Farbay is installed. Passwords stay on this device.',
    on: 'Ready for backup',
    off: 'Off. Android gets nothing more to back up.',
    failed: 'The backup file could not be written. Farbay will try again.',
  },
} satisfies Record<SyncStore['kind'], object>

/** It never says "synced", since neither system tells an app when its data has left the device. */
export function describeCloudStatus(
  status: CloudStatus,
  kind: SyncStore['kind'],
  locale: Locale,
): string {
  switch (status.phase) {
    case 'checking':
      return 'Checking…'
    case 'paused':
      return 'Paused, because the iCloud account has changed.'
    case 'failed':
      return status.error instanceof UserFacingError
        ? status.error.message
        : CLOUD_LABELS[kind].failed
    case 'checked':
      return `${CLOUD_LABELS[kind].on}, checked ${describeCheckTime(status.checkedAt, locale)}`
  }
}

/** What the last check had to leave undone. */
export function describeSkippedRecords(status: CloudStatus): string[] {
  if (status.phase !== 'checked') return []
  const { notAdded, notSent, unreadable } = status
  return compact([
    notAdded > 0 &&
      `${describeCount(notAdded, 'server')} could not be added, as Farbay holds up to ${MAX_SERVERS}.`,
    notSent > 0 &&
      `${describeCount(notSent, 'record')} stayed on this device. The cloud holds up to ${MAX_RECORDS}, of 1.5 KiB each.`,
    unreadable > 0 &&
      `${describeCount(unreadable, 'record')} could not be read. Check for a newer version of Farbay.`,
  ])
}
