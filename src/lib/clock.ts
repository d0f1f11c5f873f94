import type { Clock } from '@/types/device'

export const systemClock: Clock = {
  now: () => Date.now(),

  wait(durationMs, signal) {
    if (signal.aborted) return Promise.resolve()
    return new Promise((resolve) => {
      const finish = () => {
        clearTimeout(timer)
        signal.removeEventListener('abort', finish)
        resolve()
      }
      const timer = setTimeout(finish, durationMs)
      signal.addEventListener('abort', finish)
    })
  },
}
