import { phoneLocale } from '@/platform/phoneLocale'

jest.mock('expo-localization', () => ({
  getLocales: () => [
    { languageTag: 'en-US', regionCode: 'CH' },
    { languageTag: 'de-CH', regionCode: 'CH' },
  ],
  getCalendars: () => [{ uses24hourClock: false }],
}))

test('the locale is the first language, with the phone’s own region and clock', () => {
  expect(phoneLocale()).toEqual({ languageTag: 'en-US', region: 'CH', uses24HourClock: false })
})
