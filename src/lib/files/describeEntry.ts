import { describeDate } from '@/lib/dates'
import { describeCount, describeSize, joinDetails } from '@/lib/format'
import type { Locale } from '@/types/device'
import type { FileEntry } from '@/types/files'

import { nameOf } from './paths'
import { isShareRecycleBin } from './recycleBin'

/** The line under an entry's name: its size, or a shared folder's free space, and its date. */
export function describeEntry(
  entry: Pick<FileEntry, 'isDir' | 'size' | 'mtime' | 'volume'>,
  locale: Locale,
): string {
  const { isDir, size, mtime, volume } = entry
  return joinDetails(
    !isDir && describeSize(size),
    volume && `${describeSize(volume.freeBytes)} free`,
    mtime !== 0 && describeDate(mtime, locale),
  )
}

export function shownNameOf(path: string): string {
  return isShareRecycleBin(path) ? 'Recycle bin' : nameOf(path)
}

export function quoteName(path: string): string {
  return `“${shownNameOf(path)}”`
}

/** One item by its name, and several by their number. */
export function describeItems(paths: string[], count = paths.length): string {
  return count === 1 && paths.length === 1 ? quoteName(paths[0]) : describeCount(count, 'item')
}
