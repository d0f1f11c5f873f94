import type { FileEntry, SortKey, SortOrder } from '@/types/files'

type Compare = (first: FileEntry, second: FileEntry) => number

/** For entries that no server has sorted. Folders come first, and "2" before "10". */
export function sortEntries(entries: FileEntry[], { key, direction }: SortOrder): FileEntry[] {
  const collator = new Intl.Collator(undefined, { numeric: true })
  const compareBy: Record<SortKey, Compare> = {
    name: (first, second) => collator.compare(first.name, second.name),
    date: (first, second) => first.mtime - second.mtime,
    size: (first, second) => first.size - second.size,
  }
  const sign = direction === 'asc' ? 1 : -1
  return [...entries].sort(
    (first, second) =>
      Number(second.isDir) - Number(first.isDir) ||
      sign * compareBy[key](first, second) ||
      compareBy.name(first, second),
  )
}
