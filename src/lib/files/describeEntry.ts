import { describeCount, describeDate, describeSize, joinDetails } from '@/lib/format'
import type { FileEntry } from '@/types/files'

import { nameOf } from './paths'

/** The line under an entry's name: its size and when it was modified. */
export function describeEntry(entry: Pick<FileEntry, 'isDir' | 'size' | 'mtime'>): string {
  const { isDir, size, mtime } = entry
  return joinDetails(!isDir && describeSize(size), mtime !== 0 && describeDate(mtime))
}

export function quoteName(path: string): string {
  return `“${nameOf(path)}”`
}

/** One item by its name, and several by their number. */
export function describeItems(paths: string[], count = paths.length): string {
  return count === 1 && paths.length === 1 ? quoteName(paths[0]) : describeCount(count, 'item')
}
