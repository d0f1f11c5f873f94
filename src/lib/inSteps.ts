import { cancelledError } from '@/lib/api/nasError'
import type { Clock } from '@/types/device'

/** Like `Array.map`, but it lets the screen draw and take taps in between. */
export type MapInSteps = <Item, Result>(
  items: Item[],
  transform: (item: Item, index: number) => Result,
) => Promise<Result[]>

const STEP_MS = 10

/** Its maps share one time budget, and reject as `cancelled` once the signal has aborted. */
export function createMapInSteps(clock: Clock, signal: AbortSignal): MapInSteps {
  let stepEnd = clock.now() + STEP_MS
  return async (items, transform) => {
    const results = []
    for (const item of items) {
      if (clock.now() > stepEnd) {
        await clock.wait(0, signal)
        if (signal.aborted) throw cancelledError()
        stepEnd = clock.now() + STEP_MS
      }
      results.push(transform(item, results.length))
    }
    return results
  }
}
