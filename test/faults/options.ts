import { parseArgs } from 'node:util'

export const USAGE = 'Usage: npm run faults -- --runs N --seed S'

export interface Options {
  runs: number
  seed: number
}

export function readOptions(args: string[]): Options {
  const { values } = parseArgs({
    args,
    options: { runs: { type: 'string', default: '100' }, seed: { type: 'string', default: '1' } },
  })
  return {
    runs: wholeNumber('--runs', values.runs, 1, 100_000),
    seed: wholeNumber('--seed', values.seed, 0, Number.MAX_SAFE_INTEGER),
  }
}

function wholeNumber(option: string, text: string, least: number, most: number): number {
  const value = Number(text)
  if (/^\d+$/.test(text) && value >= least && value <= most) return value
  throw new Error(`${option} takes a whole number from ${least} to ${most}, not “${text}”.`)
}
