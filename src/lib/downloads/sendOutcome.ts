import { joinDetails } from '@/lib/wording'
import type { LinkResult, OutboxEntry, SendOutcome } from '@/types/shares'

export const OUTCOME_LABELS: Record<LinkResult['outcome'], string> = {
  added: 'Added',
  queued: 'Queued',
  unknown: 'Not confirmed',
  failed: 'Failed',
}

export function outcomeOf(state: OutboxEntry['state'] | 'added'): LinkResult['outcome'] {
  return state === 'sent' ? 'unknown' : state
}

export function failedLinks({ results }: SendOutcome): string[] {
  return results.filter(({ outcome }) => outcome === 'failed').map(({ link }) => link)
}

/** 'Added' for one link, and 'Added: 2 · Failed: 1' for several. */
export function describeSending({ results }: SendOutcome): string {
  if (results.length === 1) {
    const [{ outcome, reason }] = results
    if (outcome === 'queued') return 'Queued. Farbay will send it as soon as it can.'
    return reason ? `${OUTCOME_LABELS[outcome]}. ${reason}` : OUTCOME_LABELS[outcome]
  }
  const counts = Object.entries(OUTCOME_LABELS).map(([outcome, label]) => {
    const count = results.filter((result) => result.outcome === outcome).length
    return count > 0 && `${label}: ${count}`
  })
  return joinDetails(...counts)
}
