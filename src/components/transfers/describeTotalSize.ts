import { describeCount, describeSize } from '@/lib/format'
import type { TotalSize } from '@/queries/useTotalSize'

/** '1.2 GiB in 340 files'. */
export function describeTotalSize({ total, hasFailed }: TotalSize): string {
  if (total) return `${describeSize(total.bytes)} in ${describeCount(total.files, 'file')}`
  return hasFailed ? 'The server could not count it' : 'Counting…'
}
