import { describeDay, describeTime } from '@/lib/dates'

const TIME = new Date(2026, 4, 17, 14, 5).getTime()
const phoneIn = (region, uses24HourClock = true) => ({ languageTag: 'en', region, uses24HourClock })

test.each([
  ['DE', '17 May 2026'],
  ['US', 'May 17, 2026'],
  ['JP', '2026-05-17'],
  [null, '17 May 2026'],
])('a day in the region %s reads %s', (region, text) => {
  expect(describeDay(TIME, phoneIn(region))).toBe(text)
})

test.each([
  ['US', true, '14:05'],
  ['DE', false, '2:05 PM'],
])("a time in %s follows the phone's clock setting", (region, uses24HourClock, text) => {
  expect(describeTime(TIME, phoneIn(region, uses24HourClock))).toBe(text)
})
