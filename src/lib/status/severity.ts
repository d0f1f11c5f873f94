import { sortBy } from 'es-toolkit'

import type { Severity } from '@/types/status'

const WORST_FIRST: Severity[] = ['error', 'caution', 'unknown', 'ok']

export function worstFirst<Item extends { severity: Severity }>(items: Item[]): Item[] {
  return sortBy(items, [({ severity }) => WORST_FIRST.indexOf(severity)])
}

export function isTrouble({ severity }: { severity: Severity }): boolean {
  return severity === 'error' || severity === 'caution'
}

export function toneOf(severity: Severity): 'error' | 'caution' | 'inkSoft' | 'ok' {
  return severity === 'unknown' ? 'inkSoft' : severity
}
