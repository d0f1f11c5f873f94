import type { Locale } from '@/types/device'

/** Asks anew at each call, because Android lets these change while the app runs. */
export function phoneLocale(): Locale {
  const { getLocales, getCalendars } = library()
  const [{ languageTag, regionCode }] = getLocales()
  const [{ uses24hourClock }] = getCalendars()
  return { languageTag, region: regionCode, uses24HourClock: uses24hourClock ?? true }
}

function library(): typeof import('expo-localization') {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- An import would load it at launch.
  return require('expo-localization')
}
