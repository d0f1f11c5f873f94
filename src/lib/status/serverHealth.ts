import { sortBy } from 'es-toolkit'

import { hasKind } from '@/lib/api/nasError'
import { describeError } from '@/lib/errors'
import { joinDetails } from '@/lib/format'
import type { StatusSummary, StorageHealth, SyncServiceStatus, Volume } from '@/types/status'

import { SERVICE_NAMES } from './describeStatus'
import { describeFraction, usageSeverity, usedFraction } from './usage'

const WORST_FIRST = ['error', 'caution', 'unknown', 'ok'] as const

/** One line on how a server is doing. */
export interface ServerHealth {
  severity: (typeof WORST_FIRST)[number]
  text: string
}

export function worstFirst<Item extends ServerHealth>(items: Item[]): Item[] {
  return sortBy(items, [({ severity }) => WORST_FIRST.indexOf(severity)])
}

export function healthOfSummary({ services, storage }: StatusSummary): ServerHealth {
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

export function healthAfterError(error: unknown): ServerHealth {
  if (hasKind(error, 'unreachable')) return { severity: 'caution', text: 'Not answering' }
  if (hasKind(error, 'codeNeeded')) return { severity: 'unknown', text: 'One-time code needed' }
  const severity = hasKind(error, 'passwordNeeded') ? 'unknown' : 'caution'
  return { severity, text: describeError(error) }
}

function storageConcerns(storage: StorageHealth | null): ServerHealth[] {
  if (!storage) return [{ severity: 'unknown', text: 'Storage could not be read' }]
  const warnings = [...(storage.disks ?? []), ...storage.volumes]
    .filter(({ warning }) => warning !== null)
    .map(({ name, warning }): ServerHealth => ({ severity: 'error', text: `${name}: ${warning}` }))
  return [...warnings, ...storage.volumes.flatMap(spaceConcerns)]
}

function spaceConcerns(volume: Volume): ServerHealth[] {
  const fraction = usedFraction([volume])
  if (usageSeverity(fraction) !== 'error') return []
  return [{ severity: 'error', text: `${volume.name} is ${describeFraction(fraction)} full` }]
}

function serviceConcerns({ service, state, needsAttention }: SyncServiceStatus): ServerHealth[] {
  const name = SERVICE_NAMES[service]
  if (needsAttention) return [{ severity: 'caution', text: `${name} needs attention` }]
  if (state === 'stopped') return [{ severity: 'caution', text: `${name} is stopped` }]
  if (state === 'starting') return [{ severity: 'unknown', text: `${name} is starting` }]
  if (state === 'unknown') return [{ severity: 'unknown', text: `${name}: state unknown` }]
  return []
}
