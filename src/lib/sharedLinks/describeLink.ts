import { isValid } from 'date-fns/isValid'
import { parseISO } from 'date-fns/parseISO'

import { describeDate } from '@/lib/dates'
import { joinDetails } from '@/lib/format'
import type { Locale } from '@/types/device'
import type { SharedLink } from '@/types/sharedLinks'

export const LINK_PROBLEMS: Record<SharedLink['status'], string | null> = {
  valid: null,
  invalid: 'Not active',
  expired: 'Expired',
  broken: 'Item missing',
}

/** The NAS does not name its time zone, so the time is reworded and never converted. */
export function describeExpiry(expiry: string, locale: Locale): string {
  const time = parseISO(expiry)
  const hasTimeOfDay = isValid(time) && expiry.includes(':')
  return hasTimeOfDay ? describeDate(time.getTime(), locale) : expiry
}

export function describeTerms({ expiry, hasPassword }: SharedLink, locale: Locale): string {
  return joinDetails(
    expiry ? `Until ${describeExpiry(expiry, locale)}` : 'Never expires',
    hasPassword ? 'Password set' : 'No password',
  )
}

export function describeAudience({
  isDir,
  hasPassword,
}: Pick<SharedLink, 'isDir' | 'hasPassword'>): string {
  const who = hasPassword ? 'Anyone who has it and its password' : 'Anyone who has it'
  const what = isDir ? 'everything in this folder' : 'this file'
  return `This link is public. ${who} can download ${what}.`
}
