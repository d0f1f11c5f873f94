import { timeoutManager } from '@tanstack/react-query'
import { act } from '@testing-library/react-native'

/**
 * Fakes the polling timers in a test file, so that no test has to wait for them.
 * Returns a function that fires the timers of one interval.
 */
export function fakePollTimers() {
  const timers = new Set()

  beforeEach(() => {
    jest.spyOn(timeoutManager, 'clearInterval').mockImplementation((timer) => timers.delete(timer))
    jest.spyOn(timeoutManager, 'setInterval').mockImplementation((tick, intervalMs) => {
      const timer = { tick, intervalMs }
      timers.add(timer)
      return timer
    })
  })

  return (passedMs: number) => {
    const due = [...timers].filter(({ intervalMs }) => intervalMs === passedMs)
    return act(async () => due.forEach(({ tick }) => tick()))
  }
}
