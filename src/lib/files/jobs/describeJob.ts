import { capitalize } from 'es-toolkit'

import { describeErrorCode } from '@/lib/errorCodes'
import { describeItems, quoteName } from '@/lib/files/describeEntry'
import { describeNumber } from '@/lib/format'
import type {
  Batch,
  FinishedJob,
  ItemsResult,
  ItemStatus,
  Job,
  JobAction,
  JobNote,
} from '@/types/jobs'

import { countItems, isAllDone, problemsOf, resultsWith } from './batches'

const VERBS: Record<JobAction, { running: string; done: string }> = {
  copy: { running: 'Copying', done: 'copied' },
  move: { running: 'Moving', done: 'moved' },
  delete: { running: 'Deleting', done: 'deleted' },
  compress: { running: 'Compressing', done: 'compressed' },
  extract: { running: 'Extracting', done: 'extracted' },
  restore: { running: 'Restoring', done: 'restored' },
}

const OTHER_ENDS: [ItemStatus, string][] = [
  ['skipped', 'skipped'],
  ['cancelled', 'cancelled'],
  ['failed', 'failed'],
  ['unknown', 'not confirmed'],
]

/** 'Moving 3 items to “Taxes”'. */
export function describeJob({ action, batches, results, destination }: Job): string {
  return `${VERBS[action].running} ${describeSubject([...batches, ...results], destination)}`
}

/** 'Moved 3 items to “Taxes”', or '2 moved, 1 failed' followed by the item and the reason. */
export function describeFinishedJob(finishedJob: FinishedJob): string {
  const [problem] = [...problemsOf(finishedJob), ...resultsWith(finishedJob, 'cancelled')]
  const isAboutAll = finishedJob.results.length === 1
  const path = isAboutAll ? undefined : problem?.paths[0]
  const cause = problem?.error && describeErrorCode(problem.error)
  const reason = path && cause ? `${quoteName(path)}: ${cause}` : cause
  const explanation = [reason, finishedJob.note && describeNote(finishedJob.note)]
    .filter(Boolean)
    .join(' ')
  return explanation ? `${summarise(finishedJob)}. ${explanation}` : summarise(finishedJob)
}

export function summarise(finishedJob: FinishedJob): string {
  const { action, results, destination } = finishedJob
  const { done } = VERBS[action]
  if (isAllDone(finishedJob)) return `${capitalize(done)} ${describeSubject(results, destination)}`
  if (results.every(({ status }) => status === 'failed')) {
    return `Could not ${action} ${describeSubject(results, null)}`
  }

  const ends: [ItemStatus, string][] = [['done', done], ...OTHER_ENDS]
  return ends
    .map(([status, word]) => ({ word, count: countItems(resultsWith(finishedJob, status)) }))
    .filter(({ count }) => count > 0)
    .map(({ word, count }) => `${describeNumber(count)} ${word}`)
    .join(', ')
}

export function describeNote(note: JobNote): string {
  switch (note.kind) {
    case 'keptExisting':
      return 'Any files that were already there were kept.'
    case 'emptyFilesLeft':
      return `The try without the password may have left empty files in ${quoteName(note.folder)}.`
    case 'restIsIn':
      return `The rest is in ${quoteName(note.folder)}.`
    case 'folderLeft':
      return `The folder ${quoteName(note.folder)} was left behind.`
    case 'nothingReplaced':
      return `Nothing was replaced. ${describeErrorCode(note.error)}`
  }
}

function describeSubject(groups: (Batch | ItemsResult)[], destination: string | null): string {
  const items = describeItems(groups[0].paths, countItems(groups))
  return destination ? `${items} to ${quoteName(destination)}` : items
}
