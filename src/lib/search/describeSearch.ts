import { quoteName } from '@/lib/files/describeEntry'
import { parentOf, ROOT } from '@/lib/files/paths'
import { describeCount, describeNumber, describeSize, joinDetails } from '@/lib/format'
import type { FileEntry } from '@/types/files'
import type { KindFilter } from '@/types/search'

export const KIND_FILTERS: { value: KindFilter; label: string }[] = [
  { value: 'all', label: 'All' },
  { value: 'folder', label: 'Folders' },
  { value: 'image', label: 'Photos' },
  { value: 'video', label: 'Videos' },
  { value: 'audio', label: 'Audio' },
  { value: 'document', label: 'Documents' },
  { value: 'text', label: 'Text' },
  { value: 'archive', label: 'Archives' },
]

export function describeScope(folder: string): string {
  return folder === ROOT ? 'all shared folders' : quoteName(folder)
}

export function describeHit({ path, isDir, size }: FileEntry): string {
  return joinDetails(!isDir && describeSize(size), parentOf(path))
}

export function describeHitCount(count: number, hasMore: boolean): string {
  return hasMore ? `${describeNumber(count)}+ results` : describeCount(count, 'result')
}
