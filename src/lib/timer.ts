import type { Clock } from '@/types/device'

/** Calls back once, unless it is cleared first. Setting it again restarts its delay. */
export interface Timer {
  set: () => void
  clear: () => void
}

export function createTimer(clock: Clock, delayMs: number, onDue: () => void): Timer {
  let wait = new AbortController()

  async function set(): Promise<void> {
    wait.abort()
    wait = new AbortController()
    const { signal } = wait
    await clock.wait(delayMs, signal)
    if (!signal.aborted) onDue()
  }

  return { set: () => void set(), clear: () => wait.abort() }
}
