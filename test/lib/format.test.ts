import { describeAge, describeCount, describeSize, describeTimeLeft } from '@/lib/format'

test.each([
  [0, '0 B'],
  [1023, '1023 B'],
  [1024, '1 KiB'],
  [1536, '1.5 KiB'],
  [1024 ** 2 - 1, '1 MiB'],
  [5 * 1024 ** 3, '5 GiB'],
  [Number.MAX_SAFE_INTEGER, '8 PiB'],
])('%i bytes read "%s"', (bytes, words) => {
  expect(describeSize(bytes)).toBe(words)
})

test.each([
  [0, '0 items'],
  [1, '1 item'],
  [1200, '1,200 items'],
])('a count of %i reads "%s"', (count, words) => {
  expect(describeCount(count, 'item')).toBe(words)
})

test.each([
  [1800, 10, '3 minutes left'],
  [1800, 0, null],
  [0, 10, null],
  [Number.MAX_SAFE_INTEGER, 1, 'over a year left'],
])('%i bytes at %i a second read %j', (bytesLeft, speed, words) => {
  expect(describeTimeLeft(bytesLeft, speed)).toBe(words)
})

test.each([
  [5000, 'just now'],
  [-3_600_000, 'just now'],
  [300_000, '5 minutes ago'],
])('an age of %i ms reads "%s"', (ageMs, words) => {
  const now = Date.UTC(2026, 0, 1)

  expect(describeAge(now - ageMs, now)).toBe(words)
})
