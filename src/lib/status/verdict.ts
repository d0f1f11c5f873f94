import { sortBy } from 'es-toolkit'

import { hasKind } from '@/lib/api/nasError'
import { describeError } from '@/lib/errors'
import { joinDetails } from '@/lib/wording'
import type { Glance, StorageHealth, SyncServiceStatus, Volume } from '@/types/status'

import { SERVICE_NAMES } from './statusWords'
import { describeShare, usageAlarm, usedShare } from './usage'

const WORST_FIRST = ['error', 'caution', 'unknown', 'ok'] as const

/** One line on how a server is doing. */
export interface Verdict {
  severity: (typeof WORST_FIRST)[number]
  text: string
}

export function worstFirst<Item extends Verdict>(verdicts: Item[]): Item[] {
  return sortBy(verdicts, [({ severity }) => WORST_FIRST.indexOf(severity)])
}

export function judgeGlance({ services, storage }: Glance): Verdict {
  const concerns = worstFirst([...storageConcerns(storage), ...services.flatMap(serviceConcerns)])
  if (concerns.length > 0) {
    const [worst, ...others] = concerns
    return { ...worst, text: joinDetails(worst.text, others.length > 0 && `${others.length} more`) }
  }
  const names = services
    .filter(({ running }) => running)
    .map(({ service }) => SERVICE_NAMES[service])
  const text = names.length > 0 ? `Running ${names.join(', ')}` : 'No sync service installed'
  return { severity: 'ok', text }
}

export function judgeFailure(error: unknown): Verdict {
  if (hasKind(error, 'unreachable')) return { severity: 'caution', text: 'Not answering' }
  if (hasKind(error, 'codeNeeded')) return { severity: 'unknown', text: 'One-time code needed' }
  const severity = hasKind(error, 'passwordNeeded') ? 'unknown' : 'caution'
  return { severity, text: describeError(error) }
}

function storageConcerns(storage: StorageHealth | null): Verdict[] {
  if (!storage) return [{ severity: 'unknown', text: 'Storage could not be read' }]
  const warnings = [...(storage.disks ?? []), ...storage.volumes]
    .filter(({ warning }) => warning !== null)
    .map(({ name, warning }): Verdict => ({ severity: 'error', text: `${name}: ${warning}` }))
  return [...warnings, ...storage.volumes.flatMap(spaceConcerns)]
}

function spaceConcerns(volume: Volume): Verdict[] {
  const share = usedShare([volume])
  if (usageAlarm(share) !== 'error') return []
  return [{ severity: 'error', text: `${volume.name} is ${describeShare(share)} full` }]
}

function serviceConcerns({ service, state, needsAttention }: SyncServiceStatus): Verdict[] {
  const name = SERVICE_NAMES[service]
  if (needsAttention) return [{ severity: 'caution', text: `${name} needs attention` }]
  if (state === 'stopped') return [{ severity: 'caution', text: `${name} is stopped` }]
  if (state === 'starting') return [{ severity: 'unknown', text: `${name} is starting` }]
  if (state === 'unknown') return [{ severity: 'unknown', text: `${name}: state unknown` }]
  return []
}
