import { groupBy, uniq } from 'es-toolkit'

import { describeError } from '@/lib/errors'
import { describeRoute } from '@/lib/servers/describeServer'
import type { NasErrorKind } from '@/types/errors'
import type { Candidate } from '@/types/router'

import { hasKind, NasError } from '../nasError'

/** Asks for a new relay tunnel. Resolves to its addresses, or to none if it is refused. */
export type OpenRelay = (signal: AbortSignal) => Promise<Candidate[]>

export interface SearchPlan {
  candidates: Candidate[]
  openRelay?: OpenRelay
  /** Why the directory gave no addresses. */
  lookupError?: NasError
}

export interface Attempt {
  candidate: Candidate
  /** Null if the address had not failed when its time was up. */
  error: unknown
}

export interface SearchReport {
  attempts: Attempt[]
  wasRelayRefused: boolean
  lookupError?: NasError
}

/** Failures that the user can do something about, the gravest first. */
const ACTIONABLE_KINDS: NasErrorKind[] = [
  'certificateChanged',
  'localNetworkDenied',
  'certificateInvalid',
]

/** The error for a search that found nothing. It says what was tried. */
export function explainFailure(report: SearchReport): NasError {
  const tried = describeAttempts(report.attempts)
  const outcomes = report.attempts.map((each) => `${each.candidate.tier}: ${describeAttempt(each)}`)
  const details = { diagnosis: uniq(outcomes).join(', ') }
  for (const kind of ACTIONABLE_KINDS) {
    const telling = report.attempts.find(({ error }) => hasKind(error, kind))
    if (telling) return new NasError(kind, describeError(telling.error) + tried, details)
  }
  if (report.lookupError) return report.lookupError

  const relayNote = report.wasRelayRefused ? ' The relay may be turned off on this NAS.' : ''
  return new NasError('unreachable', `Could not reach the NAS.${tried}${relayNote}`, details)
}

function describeAttempts(attempts: Attempt[]): string {
  if (attempts.length === 0) return ''
  const byPlace = groupBy(attempts, ({ candidate }) => describeRoute(candidate))
  const places = Object.entries(byPlace).map(
    ([place, atPlace]) => `${place} (${uniq(atPlace.map(describeAttempt)).join(', ')})`,
  )
  return ` Tried ${places.join(', ')}.`
}

function describeAttempt({ error }: Attempt): string {
  if (hasKind(error, 'certificateChanged')) return 'another certificate'
  if (hasKind(error, 'certificateInvalid')) return 'untrusted certificate'
  if (hasKind(error, 'localNetworkDenied')) return 'not allowed'
  if (hasKind(error, 'notDsm', 'redirected')) return 'not this NAS'
  return 'no answer'
}
