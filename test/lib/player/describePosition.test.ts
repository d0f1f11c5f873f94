import { describePosition } from '@/lib/player/describePosition'

test.each([
  [5, '0:05'],
  [59.9, '0:59'],
  [725, '12:05'],
  [3600, '1:00:00'],
  [3723, '1:02:03'],
])('second %d of a video reads %s', (position, text) => {
  expect(describePosition(position)).toBe(text)
})
