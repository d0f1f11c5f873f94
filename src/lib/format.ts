import { formatDistanceStrict } from 'date-fns/formatDistanceStrict'

const SIZE_UNITS = ['B', 'KiB', 'MiB', 'GiB', 'TiB', 'PiB']
const MINUTE_MS = 60_000

const numberFormat = new Intl.NumberFormat('en')

export function describeNumber(value: number): string {
  return numberFormat.format(value)
}

/** '1 item', '1,200 items'. */
export function describeCount(count: number, noun: string): string {
  return `${describeNumber(count)} ${count === 1 ? noun : `${noun}s`}`
}

/** '2 items could not be read', or null when every row could. */
export function describeUnreadable(count: number, noun: string): string | null {
  return count > 0 ? `${describeCount(count, noun)} could not be read` : null
}

export function describeSize(bytes: number): string {
  let value = Math.round(bytes)
  let unit = 0
  // Rounded first, so that one byte short of a MiB reads '1 MiB' and not '1024 KiB'.
  while (toOneDecimal(value) >= 1024 && unit < SIZE_UNITS.length - 1) {
    value /= 1024
    unit += 1
  }
  return `${toOneDecimal(value)} ${SIZE_UNITS[unit]}`
}

/** '1.2 GiB in 340 files'. */
export function describeFolderSize({ bytes, files }: { bytes: number; files: number }): string {
  return `${describeSize(bytes)} in ${describeCount(files, 'file')}`
}

export function describeSpeed(bytesPerSecond: number): string {
  return `${describeSize(bytesPerSecond)}/s`
}

/** '3 minutes left', or null when nothing is moving or nothing is known to be left. */
export function describeTimeLeft(bytesLeft: number, bytesPerSecond: number): string | null {
  if (bytesLeft <= 0 || bytesPerSecond < 1) return null
  const seconds = Math.ceil(bytesLeft / bytesPerSecond)
  if (seconds > 365 * 24 * 3600) return 'over a year left'
  return `${formatDistanceStrict(0, seconds * 1000)} left`
}

/** 'just now', '5 minutes ago'. */
export function describeAge(time: number, now: number): string {
  if (now - time < MINUTE_MS) return 'just now'
  return formatDistanceStrict(time, now, { addSuffix: true })
}

/** Joins the facts of a detail line, leaving out those that do not apply. */
export function joinDetails(...details: (string | null | undefined | false)[]): string {
  return details.filter(Boolean).join(' · ')
}

function toOneDecimal(value: number): number {
  return Math.round(value * 10) / 10
}
