import { timeoutManager } from '@tanstack/react-query'
import { act } from '@testing-library/react-native'

/**
 * Puts the polls' timers in the hands of a file's tests, so that nothing has to wait for them.
 * Gives a function that fires those of one interval.
 */
export function holdPollTimers() {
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
