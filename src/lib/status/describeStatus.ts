import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays'
import { format } from 'date-fns/format'
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict'
import { isToday } from 'date-fns/isToday'

import { describeDate, joinDetails } from '@/lib/format'
import type { BackupTask, ServiceState, SyncService, SystemInfo } from '@/types/status'

export const SERVICE_NAMES: Record<SyncService, string> = {
  drive: 'Synology Drive',
  cloudStation: 'Cloud Station',
  cloudSync: 'Cloud Sync',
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
export function describeCheckTime(time: number): string {
  return isToday(time) ? `at ${format(time, 'HH:mm')}` : `on ${describeDate(time)}`
}

/** '03:10' today, 'yesterday 03:10', 'tomorrow 03:10' or '5 Jan 03:10'. */
export function describeRunTime(time: number, now: number): string {
  const days = differenceInCalendarDays(time, now)
  if (days === 0) return format(time, 'HH:mm')
  if (days === -1) return format(time, "'yesterday' HH:mm")
  return format(time, days === 1 ? "'tomorrow' HH:mm" : 'd MMM HH:mm')
}

export function describeRuns({ lastRunAt, nextRunAt }: BackupTask, now: number): string {
  return joinDetails(
    lastRunAt !== null && `Last run ${describeRunTime(lastRunAt, now)}`,
    nextRunAt === null ? 'Not scheduled' : `Next ${describeRunTime(nextRunAt, now)}`,
  )
}

export function describeSystem({ dsmVersion, uptimeMs, celsius }: SystemInfo): string {
  return joinDetails(
    dsmVersion,
    uptimeMs !== null && `up ${formatDistanceStrict(0, uptimeMs)}`,
    celsius !== null && `${celsius}\u00a0°C`,
  )
}
