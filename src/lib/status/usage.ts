import { sumBy } from 'es-toolkit'

import type { Volume } from '@/types/status'

const CAUTION_ABOVE = 0.75
const ERROR_ABOVE = 0.9

/** From 0 to 1. A crashed volume can report no size at all. */
export function usedFraction(volumes: Volume[]): number {
  const totalBytes = sumBy(volumes, (volume) => volume.totalBytes)
  return totalBytes > 0 ? sumBy(volumes, (volume) => volume.usedBytes) / totalBytes : 0
}

export function usageSeverity(fraction: number): 'caution' | 'error' | null {
  if (fraction > ERROR_ABOVE) return 'error'
  return fraction > CAUTION_ABOVE ? 'caution' : null
}

export function describeFraction(fraction: number): string {
  return `${Math.round(fraction * 100)}%`
}
