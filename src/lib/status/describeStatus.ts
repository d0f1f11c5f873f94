import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays'
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict'
import { isToday } from 'date-fns/isToday'

import { describeDate, describeDayOfYear, describeTime } from '@/lib/dates'
import { joinDetails } from '@/lib/format'
import type { Locale } from '@/types/device'
import type { BackupTask, ServiceState, SyncService, SystemInfo } from '@/types/status'

export const SERVICE_NAMES: Record<SyncService, string> = {
  drive: 'Synology Drive',
  cloudStation: 'Cloud Station',
  cloudSync: 'Synology Cloud Sync',
  hyperBackup: 'Hyper Backup',
}

export const STATE_NAMES: Record<ServiceState, string> = {
  notInstalled: 'Not installed',
  stopped: 'Stopped',
  starting: 'Starting',
  running: 'Running',
  unknown: 'Unknown',
}

/** 'at 14:05' today, and with its date on any other day. */
export function describeCheckTime(time: number, locale: Locale): string {
  return isToday(time) ? `at ${describeTime(time, locale)}` : `on ${describeDate(time, locale)}`
}

/** '03:10' today, 'yesterday 03:10', 'tomorrow 03:10' or '5 Jan 03:10'. */
export function describeRunTime(time: number, now: number, locale: Locale): string {
  const days = differenceInCalendarDays(time, now)
  const clock = describeTime(time, locale)
  if (days === 0) return clock
  if (days === -1) return `yesterday ${clock}`
  return `${days === 1 ? 'tomorrow' : describeDayOfYear(time, locale)} ${clock}`
}

export function describeRuns(
  { lastRunAt, nextRunAt }: BackupTask,
  now: number,
  locale: Locale,
): string {
  return joinDetails(
    lastRunAt !== null && `Last run ${describeRunTime(lastRunAt, now, locale)}`,
    nextRunAt === null ? 'Not scheduled' : `Next ${describeRunTime(nextRunAt, now, locale)}`,
  )
}

export function describeSystem({ dsmVersion, uptimeMs, celsius }: SystemInfo): string {
  return joinDetails(
    dsmVersion,
    uptimeMs !== null && `up ${formatDistanceStrict(0, uptimeMs)}`,
    celsius !== null && `${celsius}\u00a0°C`,
  )
}
