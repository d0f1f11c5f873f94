import { format } from 'date-fns/format'

import type { Locale } from '@/types/device'

const MONTH_FIRST_REGIONS = ['AS', 'CA', 'FM', 'GU', 'MH', 'MP', 'PH', 'PR', 'UM', 'US', 'VI']
const YEAR_FIRST_REGIONS = ['CN', 'HU', 'IR', 'JP', 'KP', 'KR', 'LT', 'MN', 'SE', 'TW', 'ZA']

/** '14:05' or '2:05 PM'. */
export function describeTime(time: number, { uses24HourClock }: Locale): string {
  return format(time, uses24HourClock ? 'HH:mm' : 'h:mm a')
}

/** '17 May 2026', 'May 17, 2026' or '2026-05-17'. */
export function describeDay(time: number, locale: Locale): string {
  return format(time, patternsOf(locale).withYear)
}

export function describeDayOfYear(time: number, locale: Locale): string {
  return format(time, patternsOf(locale).withoutYear)
}

/** The day and the time. */
export function describeDate(time: number, locale: Locale): string {
  return `${describeDay(time, locale)}, ${describeTime(time, locale)}`
}

function patternsOf(locale: Locale): { withYear: string; withoutYear: string } {
  const region = locale.region ?? ''
  if (MONTH_FIRST_REGIONS.includes(region)) return { withYear: 'MMM d, yyyy', withoutYear: 'MMM d' }
  if (YEAR_FIRST_REGIONS.includes(region)) return { withYear: 'yyyy-MM-dd', withoutYear: 'MMM d' }
  return { withYear: 'd MMM yyyy', withoutYear: 'd MMM' }
}
