import { compact } from 'es-toolkit'

import { describeDate, describeDay } from '@/lib/dates'
import { describeCount, describeSize, joinDetails } from '@/lib/format'
import type { Locale } from '@/types/device'
import type { FileEntry } from '@/types/files'

import { nameOf } from './paths'
import { isShareRecycleBin } from './recycleBin'

type Facts = Pick<FileEntry, 'isDir' | 'size' | 'mtime' | 'volume'>

// Together they fit two lines of a sheet's title on a small phone.
const KEPT_AT_START = 26
const KEPT_AT_END = 14

/** A file's size, or a shared folder's free space. */
export function describeEntrySize({ isDir, size, volume }: Facts): string | null {
  if (volume) return `${describeSize(volume.freeBytes)} free`
  return isDir ? null : describeSize(size)
}

/** The line under a name in the list. */
export function describeEntry(entry: Facts, locale: Locale): string {
  return joinDetails(
    describeEntrySize(entry),
    entry.mtime !== 0 && describeDate(entry.mtime, locale),
  )
}

/** The two short lines under a name in the grid. */
export function describeTile(entry: Facts, locale: Locale): string {
  const day = entry.mtime !== 0 && describeDay(entry.mtime, locale)
  return compact([describeEntrySize(entry), day]).join('\n')
}

export function shownNameOf(path: string): string {
  return isShareRecycleBin(path) ? 'Recycle bin' : nameOf(path)
}

/** A name for a title or a sentence. A long one loses its middle, and so keeps its extension. */
export function shortNameOf(path: string): string {
  const name = shownNameOf(path)
  const characters = [...name.normalize('NFC')]
  if (characters.length <= KEPT_AT_START + KEPT_AT_END + 1) return name
  return [...characters.slice(0, KEPT_AT_START), '…', ...characters.slice(-KEPT_AT_END)].join('')
}

export function quoteName(path: string): string {
  return `“${shortNameOf(path)}”`
}

/** One item by its name, and several by their number. */
export function describeItems(paths: string[], count = paths.length): string {
  return count === 1 && paths.length === 1 ? quoteName(paths[0]) : describeCount(count, 'item')
}
