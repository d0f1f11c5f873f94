import { describeDate, describeSize, joinDetails } from '@/lib/wording'
import type { FileEntry } from '@/types/files'

/** The line under an entry's name: its size and when it was modified. */
export function describeEntry({ isDir, size, mtime }: FileEntry): string {
  return joinDetails(!isDir && describeSize(size), mtime !== 0 && describeDate(mtime))
}
