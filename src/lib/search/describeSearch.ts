import { describeEntry, quoteName } from '@/lib/files/describeEntry'
import { parentOf, ROOT } from '@/lib/files/paths'
import { describeCount, describeNumber, joinDetails } from '@/lib/format'
import type { Locale } from '@/types/device'
import type { FileEntry } from '@/types/files'

export function describeScope(folder: string): string {
  return folder === ROOT ? 'all shared folders' : quoteName(folder)
}

export function describeHit(entry: FileEntry, locale: Locale, serverName?: string): string {
  return `${joinDetails(serverName, parentOf(entry.path))}\n${describeEntry(entry, locale)}`
}

export function describeHitCount(count: number, hasMore: boolean): string {
  return hasMore ? `${describeNumber(count)}+ results` : describeCount(count, 'result')
}
