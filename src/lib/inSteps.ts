import { cancelledError } from '@/lib/api/nasError'
import type { Clock } from '@/types/device'

/** Like `Array.map`, but it lets the screen draw and take taps in between. */
export type MapInSteps = <Item, Result>(
  items: Item[],
  transform: (item: Item, index: number) => Result,
) => Promise<Result[]>

/** Both share one time budget, and reject as `cancelled` once the signal has aborted. */
export interface Pacer {
  mapInSteps: MapInSteps
  /** Gives the screen a turn if one is due. It goes between two passes over a long list. */
  pause: () => Promise<void>
}

const STEP_MS = 10

export function createPacer(clock: Clock, signal: AbortSignal): Pacer {
  let stepEnd = clock.now() + STEP_MS
  const isTurnDue = () => clock.now() > stepEnd

  async function pause(): Promise<void> {
    if (!isTurnDue()) return
    await clock.wait(0, signal)
    if (signal.aborted) throw cancelledError()
    stepEnd = clock.now() + STEP_MS
  }

  return {
    pause,
    async mapInSteps(items, transform) {
      const results = []
      for (const item of items) {
        // Asked here too, since an await for each item would cost more than its work.
        if (isTurnDue()) await pause()
        results.push(transform(item, results.length))
      }
      return results
    },
  }
}
