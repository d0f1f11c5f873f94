import type { DownloadTask, TaskStatus } from '@/types/downloadStation'
import type { FailureCause } from '@/types/taskDetails'

type TaskState = Pick<DownloadTask, 'status' | 'statusNote'>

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

const STATES = new Map(
  STATUSES.flatMap(([spellings, status, statusNote = null]) =>
    spellings.map((spelling) => [spelling, { status, statusNote }] as const),
  ),
)

const REASONS: [spellings: (string | number)[], words: string, cause?: FailureCause][] = [
  [[101, 'unknown'], 'Download Station gave no reason'],
  [[102, 'broken_link'], 'The link is broken'],
  [[103, 'destination_not_exist'], 'The destination folder does not exist', 'destination'],
  [
    [104, 'destination_denied'],
    'This account may not write to the destination folder',
    'destination',
  ],
  [[105, 'disk_full'], 'The disk is full', 'space'],
  [[106, 'quota_reached'], "This account's quota is used up", 'space'],
  [[107, 'timeout'], 'The source did not answer'],
  [[108, 'exceed_max_file_system_size'], 'The file is too big for the file system', 'destination'],
  [[109, 'exceed_max_temp_size'], 'The file is too big for the temporary folder'],
  [[110, 'exceed_max_destination_size'], 'The file is too big for the destination', 'space'],
  [[111, 'encrypted_name_too_long'], 'The name is too long for an encrypted folder', 'destination'],
  [[112, 'name_too_long'], 'The name is too long'],
  [[113, 'torrent_duplicate'], 'This torrent has already been added', 'duplicate'],
  [[114, 'file_not_exist'], 'The source has no such file'],
  [[115, 'required_premium_account'], 'The file host needs a premium account'],
  [[116, 'not_supported_type'], 'This kind of download is not supported'],
  [[117, 'ftp_encryption_not_supported_type'], "The FTP server's encryption is not supported"],
  [[118, 'extract_failed'], 'The archive could not be extracted'],
  [[119, 'extract_failed_wrong_password'], 'The archive needs another password'],
  [[120, 'extract_failed_invalid_archive'], 'The archive is damaged'],
  [[121, 'extract_failed_quota_reached'], 'The quota ran out while extracting', 'space'],
  [[122, 'extract_failed_disk_full'], 'The volume filled up while extracting', 'space'],
  [[123], 'The torrent is not valid'],
  [[124], 'The source needs an account'],
  [[125, 'try_it_later'], 'The source is busy. Try again later'],
  [[126, 'task_encryption', 'encryption'], 'The encrypted connection failed'],
  [[127, 'missing_python'], 'The NAS needs its Python package for this link'],
  [[128, 'private_video'], 'The video is private'],
  [[129], 'The folder to extract into does not exist'],
  [[130], 'Articles of this NZB are missing'],
  [[131], 'This link has already been added', 'duplicate'],
  [[132], 'The destination already holds this file', 'duplicate'],
  [[133], 'The archive could not be repaired'],
  [[134], 'The source refused the account or its password'],
]

/** Why a task failed, by DSM's word or number. */
const FAILURE_REASONS = new Map(
  REASONS.flatMap(([spellings, words, cause]) =>
    spellings.map((spelling) => [spelling, { words, cause }] as const),
  ),
)

export function readStatus(
  status: string | number,
  errorDetail?: string | number | null,
): TaskState {
  const known = STATES.get(status)
  if (known) return known
  if (!isFailure(status)) return { status: 'waiting', statusNote: `Unknown status: ${status}` }

  const reason = errorDetail || (status === 'error' ? 'unknown' : status)
  const statusNote = FAILURE_REASONS.get(reason)?.words ?? `Failed with error ${reason}`
  return { status: 'error', statusNote }
}

export function readFailureCause(
  status: string | number,
  errorDetail?: string | number | null,
): FailureCause | null {
  return isFailure(status) ? (FAILURE_REASONS.get(errorDetail || status)?.cause ?? 'other') : null
}

/** The status itself can be the reason. */
function isFailure(status: string | number): boolean {
  return status === 'error' || FAILURE_REASONS.has(status) || Number(status) >= FIRST_ERROR_NUMBER
}
