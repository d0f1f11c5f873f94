import { sum } from 'es-toolkit'

import { describeErrorCode } from '@/lib/errorCodes'
import { describeCount, describeNumber } from '@/lib/format'
import type { Operation } from '@/types/history'
import type { ItemStatus } from '@/types/jobs'

const ACTIONS: Record<Operation['action'], string> = {
  copy: 'Copy',
  move: 'Move',
  delete: 'Delete',
  compress: 'Compress',
  extract: 'Extract',
  restore: 'Restore',
  rename: 'Rename',
  tidy: 'Tidy up',
  undo: 'Put back',
  upload: 'Upload',
  download: 'Download',
}

const STATUSES: [ItemStatus, string][] = [
  ['done', 'Done'],
  ['partial', 'Done in part'],
  ['skipped', 'Skipped'],
  ['cancelled', 'Cancelled'],
  ['failed', 'Failed'],
  ['unknown', 'Not confirmed'],
]

/** 'Move 3 items', or 'Rename “a” to “b”'. */
export function describeOperation({ action, name, newName, counts }: Operation): string {
  const count = sum(Object.values(counts))
  const what = `${ACTIONS[action]} ${count === 1 ? `“${name}”` : describeCount(count, 'item')}`
  return newName ? `${what} ${action === 'rename' ? 'to' : 'as'} “${newName}”` : what
}

/** 'Done', or '2 done, 1 failed' and the reason. */
export function describeOutcome({ counts, error }: Operation): string {
  const found = STATUSES.filter(([status]) => counts[status])
  const summary =
    found.length === 1
      ? found[0][1]
      : found
          .map(([status, word]) => `${describeNumber(counts[status] ?? 0)} ${word.toLowerCase()}`)
          .join(', ')
  return error ? `${summary}. ${describeErrorCode(error)}` : summary
}

export function hasProblems({ counts }: Operation): boolean {
  return !!(counts.partial || counts.failed || counts.unknown)
}
