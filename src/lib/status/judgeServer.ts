import { hasKind } from '@/lib/api/nasError'
import { describeError } from '@/lib/errors'
import { describeNumber, joinDetails } from '@/lib/format'
import type { Locale } from '@/types/device'
import type { Finding, LastKnownStatus, ServiceSummary } from '@/types/status'

import { describeRunTime, SERVICE_NAMES } from './describeStatus'
import { judgeBackup } from './judgeBackup'
import { storageConcerns } from './judgeStorage'
import { isTrouble, worstFirst } from './severity'

// A good status that is older than this is still shown, but no longer in green.
const TRUSTED_FOR_MS = 15 * 60_000

/** All that is wrong or unknown, the worst first. Every view of a server's health rests on this. */
export function concernsOf(status: LastKnownStatus): Finding[] {
  return worstFirst([
    ...storageConcerns(status.storage),
    ...heatConcerns(status.isTooHot),
    ...status.services.flatMap((service) => serviceConcerns(service, status.checkedAt)),
  ])
}

export function serviceConcerns(summary: ServiceSummary, checkedAt: number): Finding[] {
  const backups = summary.backups.map((task) => judgeBackup(task, checkedAt))
  return worstFirst([
    ...stateConcerns(summary),
    ...backups.filter(({ severity }) => severity !== 'ok'),
  ])
}

/** A server's worst trouble, or else what it has been doing. */
export function headlineOf(status: LastKnownStatus, now: number, locale: Locale): Finding {
  const concerns = concernsOf(status)
  const [worst, ...others] = concerns.filter(isTrouble)
  if (worst) {
    return { ...worst, text: joinDetails(worst.text, others.length > 0 && `${others.length} more`) }
  }
  const text =
    joinDetails(concerns[0]?.text, describeActivity(status, now, locale)) || 'No problems found'
  const isKnownGood = concerns.length === 0 && now - status.checkedAt < TRUSTED_FOR_MS
  return { severity: isKnownGood ? 'ok' : 'unknown', text }
}

export function judgeFailure(error: unknown): Finding {
  if (hasKind(error, 'unreachable')) return { severity: 'caution', text: 'Not answering' }
  if (hasKind(error, 'codeNeeded')) return { severity: 'unknown', text: 'One-time code needed' }
  const severity = hasKind(error, 'passwordNeeded') ? 'unknown' : 'caution'
  return { severity, text: describeError(error) }
}

function describeActivity(
  { services, downloadingCount }: LastKnownStatus,
  now: number,
  locale: Locale,
): string {
  const backupTimes = services
    .flatMap(({ backups }) => backups)
    .flatMap(({ result, lastRunAt }) => (result === 'done' && lastRunAt ? lastRunAt : []))
  return joinDetails(
    backupTimes.length > 0 && `Backed up ${describeRunTime(Math.max(...backupTimes), now, locale)}`,
    !!downloadingCount && `${describeNumber(downloadingCount)} downloading`,
  )
}

function heatConcerns(isTooHot: boolean | null): Finding[] {
  if (isTooHot === null) return [{ severity: 'unknown', text: 'Temperature could not be read' }]
  return isTooHot ? [{ severity: 'error', text: 'The NAS is too hot' }] : []
}

function stateConcerns({
  service,
  state,
  needsAttention,
  isIncomplete,
}: ServiceSummary): Finding[] {
  const name = SERVICE_NAMES[service]
  if (needsAttention) return [{ severity: 'caution', text: `${name} needs attention` }]
  if (state === 'stopped') return [{ severity: 'caution', text: `${name} is stopped` }]
  if (state === 'starting') return [{ severity: 'unknown', text: `${name} is starting` }]
  const isUnknown = state === 'unknown' || isIncomplete
  return isUnknown ? [{ severity: 'unknown', text: `${name}: state unknown` }] : []
}
