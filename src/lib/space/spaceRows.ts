import { orderBy, sumBy } from 'es-toolkit'

import { describeCount, describeSize, describeUnreadable, joinDetails } from '@/lib/format'
import type { SpaceRow } from '@/types/space'

export function bytesOf({ size }: SpaceRow): number {
  return size.state === 'counted' ? size.bytes : 0
}

/** Rows of unknown size come last, after those that are known to be empty. */
export function largestFirst(rows: SpaceRow[]): SpaceRow[] {
  return orderBy(rows, [({ size }) => (size.state === 'counted' ? size.bytes : -1)], ['desc'])
}

/** The total, and what it leaves out. */
export function describeSpace(
  rows: SpaceRow[],
  unreadableRowCount: number,
): { total: string; detail: string } {
  const unknown = rows.filter(({ size }) => size.state !== 'counted')
  const refusedCount = unknown.filter(({ size }) => size.state === 'unreadable').length
  const leftCount = unknown.length - refusedCount
  const gaps = joinDetails(
    leftCount > 0 && `${describeCount(leftCount, 'folder')} left to count`,
    describeUnreadable(refusedCount + unreadableRowCount, 'item'),
  )
  const bytes = sumBy(rows, bytesOf)
  if (!gaps) return { total: describeSize(bytes), detail: describeCount(rows.length, 'item') }
  if (bytes > 0) return { total: `At least ${describeSize(bytes)}`, detail: gaps }
  return { total: leftCount > 0 ? 'No size yet' : 'Size unknown', detail: gaps }
}
