import { usageSeverity } from '@/lib/status/usage'

test.each([
  [0.75, null],
  [0.76, 'caution'],
  [0.9, 'caution'],
  [0.91, 'error'],
])('the severity for a usage of %d is %s', (fraction, severity) => {
  expect(usageSeverity(fraction)).toBe(severity)
})
