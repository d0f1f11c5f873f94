import { readOptions } from './options'

test('the number of runs and the seed are read', () => {
  expect(readOptions(['--runs', '1000', '--seed', '0'])).toEqual({ runs: 1000, seed: 0 })
})

test.each([
  [['--runs', '0'], /--runs takes a whole number from 1/],
  [['--runs', '1,000'], /--runs takes a whole number/],
  [['--seed', ''], /--seed takes a whole number/],
  [['--seed'], /--seed.*missing/],
  [['--rounds', '5'], /Unknown option '--rounds'/],
])('%j is refused with the reason', (args, reason) => {
  expect(() => readOptions(args)).toThrow(reason)
})
