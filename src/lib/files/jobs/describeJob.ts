import { capitalize, uniq } from 'es-toolkit'

import { describeErrorCode } from '@/lib/errorCodes'
import { describeItems, quoteName } from '@/lib/files/describeEntry'
import { parentOf } from '@/lib/files/paths'
import { originalPathOf } from '@/lib/files/recycleBin'
import { describeCount, describeNumber } from '@/lib/format'
import type {
  FinishedJob,
  Items,
  ItemsResult,
  ItemStatus,
  Job,
  JobAction,
  JobNote,
} from '@/types/jobs'

import { countItems, problemsOf, resultsWith } from './batches'
import { pendingItemsOf } from './steps'

const VERBS: Record<JobAction, { running: string; done: string }> = {
  copy: { running: 'Copying', done: 'copied' },
  move: { running: 'Moving', done: 'moved' },
  delete: { running: 'Deleting', done: 'deleted' },
  compress: { running: 'Compressing', done: 'compressed' },
  extract: { running: 'Extracting', done: 'extracted' },
  restore: { running: 'Restoring', done: 'restored' },
  rename: { running: 'Renaming', done: 'renamed' },
  tidy: { running: 'Tidying', done: 'tidied' },
  undo: { running: 'Putting back', done: 'put back' },
}

const STATUSES: ItemStatus[] = ['done', 'partial', 'skipped', 'cancelled', 'failed', 'unknown']

/** 'Moving 3 items to “Taxes”'. */
export function describeJob(job: Job): string {
  const items = [...pendingItemsOf(job), ...job.results]
  return `${VERBS[job.action].running} ${describeSubject(items, job)}`
}

/** The summary, followed by the first item that went wrong and the reason. */
export function describeFinishedJob(job: FinishedJob): string {
  const [problem] = [...problemsOf(job), ...resultsWith(job, 'cancelled')]
  const path = problem?.paths.at(0)
  const cause = problem && explainResult(job, problem, path)
  const isAboutAll = job.results.length === 1
  const reason = path && cause && !isAboutAll ? `${quoteName(path)}: ${cause}` : cause
  const explanation = [reason, describeNotes(job)].filter(Boolean).join(' ')
  return explanation ? `${summarise(job)}. ${explanation}` : summarise(job)
}

/** 'Moved 3 items to “Taxes”', or '2 moved to “Taxes”, 1 failed'. */
export function summarise(job: FinishedJob): string {
  const { action, results } = job
  const { running, done } = VERBS[action]
  const subject = describeSubject(results, job)
  const statuses = STATUSES.filter((status) => resultsWith(job, status).length > 0)
  const words: Record<ItemStatus, string> = {
    done: `${done}${describePlace(job)}`,
    partial: `${done} in part`,
    skipped: 'skipped',
    cancelled: 'cancelled',
    failed: 'failed',
    unknown: 'not confirmed',
  }

  if (statuses.length === 1) {
    const [status] = statuses
    if (status === 'done') return `${capitalize(done)} ${subject}`
    if (status === 'failed')
      return `Could not ${action === 'undo' ? done : action} ${describeSubject(results)}`
    if (status === 'partial') return `Only ${words.partial}: ${describeSubject(results)}`
    return `${running} ${subject}: ${words[status]}`
  }
  const counts = statuses
    .map((status) => `${describeNumber(countItems(resultsWith(job, status)))} ${words[status]}`)
    .join(', ')
  return statuses.includes('done') ? counts : `${running} ${subject}: ${counts}`
}

/** Why an item was not done and, for a folder that arrived in part, where its files are. */
export function explainResult(job: FinishedJob, result: ItemsResult, path?: string): string {
  const cause = result.error ? describeErrorCode(result.error) : ''
  if (result.status !== 'partial' || job.action === 'extract' || !path) return cause
  const destination = quoteName(job.destination ?? parentOf(originalPathOf(path)))
  return job.action === 'copy'
    ? `${cause} The copy in ${destination} is incomplete.`
    : `${cause} Some files are now in ${destination}, and the rest still in ${quoteName(parentOf(path))}.`
}

export function describeNotes({ notes = [] }: FinishedJob): string {
  return uniq(notes.map(describeNote)).join(' ')
}

/** Where the items went or, failing that, the one folder that they were in. */
function describePlace({ action, destination, results }: FinishedJob): string {
  if (destination) return ` ${action === 'tidy' ? 'into' : 'to'} ${quoteName(destination)}`
  const folders = uniq(results.flatMap(({ paths }) => paths.map(parentOf)))
  return folders.length === 1 ? ` from ${quoteName(folders[0])}` : ''
}

function describeNote(note: JobNote): string {
  switch (note.kind) {
    case 'keptExisting':
      return 'Any files that were already there were kept.'
    case 'leftHalfWay':
      return `What got only half way, such as ${quoteName(note.path)}, is in ${quoteName(parentOf(note.path))}.`
    case 'notUndone':
      return `${describeCount(note.count, 'other item')} had no way back.`
    case 'emptyFilesLeft':
      return `The try without the password may have left empty files in ${quoteName(note.folder)}.`
    case 'restIsIn':
      return `What was not put in place is in ${quoteName(note.folder)}.`
    case 'folderLeft':
      return `The folder ${quoteName(note.folder)} was left behind.`
    case 'ownFolder':
      return `One went into ${quoteName(note.folder)}, since another holds the same names.`
  }
}

function describeSubject(groups: Items[], job?: FinishedJob): string {
  const items = describeItems(groups[0].paths, countItems(groups))
  return job?.destination ? items + describePlace(job) : items
}
