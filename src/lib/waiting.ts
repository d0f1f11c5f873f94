import { cancelledError } from '@/lib/api/nasError'
import type { Clock, Unsubscribe } from '@/types/device'
import type { Services } from '@/types/services'

export const JOB_POLL_MS = 1000

type Device = Pick<Services, 'clock' | 'activity'>

interface Rest {
  durationMs: number
  signal: AbortSignal
  /** Subscribes to whatever ends the rest early. */
  wakeOn: (wake: () => void) => Unsubscribe
}

/** The pause between two polls of a job. Rejects as `cancelled` once the signal has aborted. */
export async function waitForNextPoll(device: Device, signal: AbortSignal): Promise<void> {
  await device.clock.wait(JOB_POLL_MS, signal)
  await waitForForeground(device, signal)
  if (signal.aborted) throw cancelledError()
}

export async function waitForForeground(
  { clock, activity }: Device,
  signal: AbortSignal,
): Promise<void> {
  while (!activity.isActive() && !signal.aborted) await clock.wait(JOB_POLL_MS, signal)
}

export async function waitUnlessWoken(
  clock: Clock,
  { durationMs, signal, wakeOn }: Rest,
): Promise<void> {
  const wakeUp = new AbortController()
  const unsubscribe = wakeOn(() => wakeUp.abort())
  await clock.wait(durationMs, AbortSignal.any([signal, wakeUp.signal]))
  unsubscribe()
  // On a phone, the joined signal is let go only once one of the two has aborted.
  wakeUp.abort()
}

/** For native work that cannot be stopped, or never says that it has: it is left to end unheard. */
export function unlessAborted<Result>(signal: AbortSignal, work: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    if (signal.aborted) reject(cancelledError())
    signal.addEventListener('abort', () => reject(cancelledError()))
    work.then(resolve, reject)
  })
}
