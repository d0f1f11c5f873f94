import { retry } from 'es-toolkit'

/** Repeats a check until it passes, for 20 s at least. Screen tests have `waitFor` for this. */
export function eventually<Result>(check: () => Result | Promise<Result>): Promise<Result> {
  return retry(async () => check(), { retries: 2000, delay: 10 })
}
