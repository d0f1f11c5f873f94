export interface Clock {
  /** Milliseconds since 1970. */
  now: () => number
  advance: (durationMs: number) => void
  /** The NAS runs no timers. Whatever moves with time catches up in this listener. */
  onTick: (listener: () => void) => void
  /** Runs before each request and after each advance. */
  tick: () => void
}

export function createClock(baseTime: () => number = Date.now): Clock {
  const listeners: (() => void)[] = []
  let advancedMs = 0

  const tick = () => listeners.forEach((listener) => listener())
  return {
    now: () => baseTime() + advancedMs,
    advance(durationMs) {
      advancedMs += durationMs
      tick()
    },
    onTick: (listener) => listeners.push(listener),
    tick,
  }
}

export function toSeconds(timeMs: number): number {
  return Math.floor(timeMs / 1000)
}
