import { getDate } from 'date-fns/getDate'

import { describeCount } from '@/lib/format'
import type { BackupTask, Finding } from '@/types/status'

const DAY_MS = 24 * 3_600_000
// A weekly schedule, and a day for a NAS in another time zone.
const OVERDUE_AFTER_MS = 8 * DAY_MS

/** DSM's lists of words may be incomplete, so only `done` counts as a success. */
export function judgeBackup(task: BackupTask, now: number): Finding {
  const { state, result, lastRunAt } = task
  if (state === 'broken') return { severity: 'error', text: 'Backup is broken' }
  if (result === 'fail' || result === 'failed') return { severity: 'error', text: 'Backup failed' }
  if (state !== 'backupable') return { severity: 'caution', text: `Backup reports “${state}”` }
  if (result === 'backingup') return { severity: 'unknown', text: 'Backing up' }
  if (result === 'cancel') return { severity: 'caution', text: 'Backup was cancelled' }
  if (result === 'none') return { severity: 'caution', text: 'Never backed up' }
  if (result !== 'done') return { severity: 'caution', text: `Backup reports “${result}”` }
  if (lastRunAt === null) return { severity: 'unknown', text: 'Time of last backup unknown' }
  if (!isOverdue(lastRunAt, task.nextRunAt, now)) return { severity: 'ok', text: 'Succeeded' }
  const days = Math.floor((now - lastRunAt) / DAY_MS)
  return { severity: 'caution', text: `No backup for ${describeCount(days, 'day')}` }
}

/** DSM gives no schedule, and may move the next run on after a missed one, so age counts too. */
function isOverdue(lastRunAt: number, nextRunAt: number | null, now: number): boolean {
  if (nextRunAt === null) return now - lastRunAt > OVERDUE_AFTER_MS
  if (now - nextRunAt > DAY_MS) return true
  const isMonthly = getDate(lastRunAt) === getDate(nextRunAt) && nextRunAt - lastRunAt < 32 * DAY_MS
  return !isMonthly && now - lastRunAt > OVERDUE_AFTER_MS
}
