import { describeFolderSize } from '@/lib/format'
import type { TotalSize } from '@/queries/useTotalSize'

export function describeTotalSize({ total, hasFailed }: TotalSize): string {
  if (total) return describeFolderSize(total)
  return hasFailed ? 'The server could not count it' : 'Counting…'
}
