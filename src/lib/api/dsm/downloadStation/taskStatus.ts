import type { DownloadTask, TaskStatus } from '@/types/downloads'

import { FAILURE_REASONS } from './failureReasons'

type Standing = Pick<DownloadTask, 'status' | 'statusNote'>

const FIRST_ERROR_NUMBER = 101

/** DSM sends a status as a word or as a number, and some have only a number. */
const STATUSES: [spellings: (string | number)[], status: TaskStatus, note?: string][] = [
  [['waiting', 1], 'waiting'],
  [['downloading', 2], 'downloading'],
  [['paused', 3], 'paused'],
  [['finishing', 4, 13, 14], 'finishing'],
  [['finished', 5], 'finished'],
  [['hash_checking', 6], 'downloading', 'Checking the data'],
  [['seeding', 7, 8], 'seeding'],
  [['filehosting_waiting', 9], 'waiting', 'Waiting for the file host'],
  [['extracting', 10], 'finishing', 'Extracting'],
  [[11, 12], 'waiting', 'Preparing'],
  [[15], 'waiting', 'A captcha has to be solved in DSM'],
]

const STANDINGS = new Map(
  STATUSES.flatMap(([spellings, status, statusNote = null]) =>
    spellings.map((spelling) => [spelling, { status, statusNote }] as const),
  ),
)

export function readStatus(
  status: string | number,
  errorDetail?: string | number | null,
): Standing {
  const known = STANDINGS.get(status)
  if (known) return known
  if (!isFailure(status)) return { status: 'waiting', statusNote: `Unknown status: ${status}` }

  const cause = errorDetail || (status === 'error' ? 'unknown' : status)
  return { status: 'error', statusNote: FAILURE_REASONS.get(cause) ?? `Failed with error ${cause}` }
}

/** The status itself can be the reason. */
function isFailure(status: string | number): boolean {
  return status === 'error' || FAILURE_REASONS.has(status) || Number(status) >= FIRST_ERROR_NUMBER
}
