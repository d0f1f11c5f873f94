import { systemClock } from '@/lib/clock'
import type { Clock } from '@/types/device'

const SPEED = 250

/** The one clock of the phone and both servers. A wait of a second takes 4 ms and moves it on by a second. */
export function createAcceleratedClock(): Clock {
  let nowMs = Date.UTC(2025, 0, 1)
  return {
    now: () => nowMs,
    async wait(durationMs, signal) {
      const endMs = nowMs + durationMs
      await systemClock.wait(durationMs / SPEED, signal)
      if (!signal.aborted) nowMs = Math.max(nowMs, endMs)
    },
  }
}
