import { format } from 'date-fns/format'
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict'
import { isToday } from 'date-fns/isToday'

import { describeDate, joinDetails } from '@/lib/format'
import type { ServiceState, SyncService, SystemInfo } from '@/types/status'

export const SERVICE_NAMES: Record<SyncService, string> = {
  drive: 'Synology Drive',
  cloudStation: 'Cloud Station',
  cloudSync: 'Cloud Sync',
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

export function describeSystem({ dsmVersion, uptimeMs, celsius }: SystemInfo): string {
  return joinDetails(
    dsmVersion,
    uptimeMs !== null && `up ${formatDistanceStrict(0, uptimeMs)}`,
    celsius !== null && `${celsius}\u00a0°C`,
  )
}
