import { describeUnreadable } from '@/lib/format'
import type { Finding, Severity, StorageHealth, StoragePart, Volume } from '@/types/status'

import { describeFraction, usageSeverity, usedFraction } from './usage'

// A healthy DSM 7.3 reports `has_acceptable_disk` for drives that are not the vendor's own.
const HEALTHY = ['normal', 'has_acceptable_disk']
const ROUTINE: Record<string, string | undefined> = {
  background: 'being checked',
  background_scrubbing: 'being scrubbed',
}
const BROKEN = ['degrade', 'degraded', 'crashed', 'critical', 'failing']

export function severityOfStatus(status: string | null): Severity {
  if (status === null) return 'unknown'
  if (HEALTHY.includes(status) || ROUTINE[status]) return 'ok'
  return BROKEN.includes(status) ? 'error' : 'caution'
}

/** Null when there is nothing to say. */
export function describeCondition({ status }: StoragePart): string | null {
  if (status === null || HEALTHY.includes(status)) return null
  if (status === 'degrade') return 'degraded'
  return ROUTINE[status] ?? status.replaceAll('_', ' ')
}

export function storageConcerns(storage: StorageHealth | null): Finding[] {
  if (!storage) return [{ severity: 'unknown', text: 'Storage could not be read' }]
  const { disks, volumes, poolsAndCaches } = storage
  const parts = [...(disks ?? []), ...volumes, ...poolsAndCaches]
  const concerns = [...parts.flatMap(partConcerns), ...volumes.flatMap(spaceConcerns)]
  const gap = describeGap(storage)
  return gap ? [...concerns, { severity: 'unknown', text: gap }] : concerns
}

function describeGap({ disks, volumes, unreadableCount }: StorageHealth): string | null {
  if (disks === null) return 'Drive health is hidden from this account'
  if (volumes.length === 0) return 'No volume could be read'
  return describeUnreadable(unreadableCount, 'storage reading')
}

function partConcerns(part: StoragePart): Finding[] {
  const severity = severityOfStatus(part.status)
  if (part.status === null || severity === 'ok') return []
  return [{ severity, text: `${part.name}: ${describeCondition(part)}` }]
}

function spaceConcerns(volume: Volume): Finding[] {
  const fraction = usedFraction([volume])
  if (usageSeverity(fraction) !== 'error') return []
  return [{ severity: 'error', text: `${volume.name} is ${describeFraction(fraction)} full` }]
}
