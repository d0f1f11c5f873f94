import { capitalize } from 'es-toolkit'

import { describeItems, quoteName } from '@/lib/files/describeEntry'
import { describeNumber } from '@/lib/wording'
import type { Batch, Job, JobAction, Outcome, Result, Verdict } from '@/types/operations'

import { countItems, isAllDone, problemsOf, resultsWith } from './work'

const VERBS: Record<JobAction, { running: string; done: string }> = {
  copy: { running: 'Copying', done: 'copied' },
  move: { running: 'Moving', done: 'moved' },
  delete: { running: 'Deleting', done: 'deleted' },
  compress: { running: 'Compressing', done: 'compressed' },
  extract: { running: 'Extracting', done: 'extracted' },
  restore: { running: 'Restoring', done: 'restored' },
}

const OTHER_ENDS: [Verdict, string][] = [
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
export function describeOutcome(outcome: Outcome): string {
  const [problem] = [...problemsOf(outcome), ...resultsWith(outcome, 'cancelled')]
  const isAboutAll = outcome.results.length === 1
  const path = isAboutAll ? undefined : problem?.paths[0]
  const reason = path && problem.reason ? `${quoteName(path)}: ${problem.reason}` : problem?.reason
  const explanation = [reason, outcome.note].filter(Boolean).join(' ')
  return explanation ? `${summarise(outcome)}. ${explanation}` : summarise(outcome)
}

export function summarise(outcome: Outcome): string {
  const { action, results, destination } = outcome
  const { done } = VERBS[action]
  if (isAllDone(outcome)) return `${capitalize(done)} ${describeSubject(results, destination)}`
  if (results.every(({ verdict }) => verdict === 'failed')) {
    return `Could not ${action} ${describeSubject(results, null)}`
  }

  const ends: [Verdict, string][] = [['done', done], ...OTHER_ENDS]
  return ends
    .map(([verdict, word]) => ({ word, count: countItems(resultsWith(outcome, verdict)) }))
    .filter(({ count }) => count > 0)
    .map(({ word, count }) => `${describeNumber(count)} ${word}`)
    .join(', ')
}

function describeSubject(groups: (Batch | Result)[], destination: string | null): string {
  const items = describeItems(groups[0].paths, countItems(groups))
  return destination ? `${items} to ${quoteName(destination)}` : items
}
