import { cancelledError } from '@/lib/api/nasError'
import type { Clock, Unsubscribe } from '@/types/device'
import type { Services } from '@/types/services'

import { createTimer } from './timer'

export const JOB_POLL_MS = 1000
const FIRST_QUICK_POLL_MS = 20

type Device = Pick<Services, 'clock' | 'foreground' | 'backgroundWork'>

/** Subscribes to something that ends a wait. */
export type Trigger = (endWait: () => void) => Unsubscribe

/** The pause between two polls of a job. Rejects as `cancelled` once the signal has aborted. */
export async function waitForNextPoll(device: Device, signal: AbortSignal): Promise<void> {
  await device.clock.wait(JOB_POLL_MS, signal)
  await waitUntilAwake(device, signal)
  if (signal.aborted) throw cancelledError()
}

/** The pauses for a job that may end at once. Each is twice the one before, up to the usual one. */
export function createQuickPolls(clock: Clock, signal: AbortSignal): () => Promise<void> {
  let delayMs = FIRST_QUICK_POLL_MS
  return async () => {
    await clock.wait(delayMs, signal)
    delayMs = Math.min(delayMs * 2, JOB_POLL_MS)
    if (signal.aborted) throw cancelledError()
  }
}

/** In the background the app rests, unless a service keeps it running for transfers. */
export function isAwake({ foreground, backgroundWork }: Device): boolean {
  return foreground.isActive() || !!backgroundWork?.isRunning()
}

export async function waitUntilAwake(device: Device, signal: AbortSignal): Promise<void> {
  while (!isAwake(device) && !signal.aborted) await device.clock.wait(JOB_POLL_MS, signal)
}

/** Resolves when one of the triggers fires, or when the signal aborts. */
export async function waitForAny(triggers: Trigger[], signal: AbortSignal): Promise<void> {
  if (signal.aborted) return
  const subscriptions: Unsubscribe[] = []
  await new Promise<void>((resolve) => {
    const endWait = () => resolve()
    signal.addEventListener('abort', endWait)
    subscriptions.push(() => signal.removeEventListener('abort', endWait))
    subscriptions.push(...triggers.map((trigger) => trigger(endWait)))
  })
  subscriptions.forEach((unsubscribe) => unsubscribe())
}

export function afterDelay(clock: Clock, delayMs: number): Trigger {
  return (endWait) => {
    const timer = createTimer(clock, delayMs, endWait)
    timer.set()
    return timer.clear
  }
}

/** Rejects as soon as the signal aborts, for native work that cannot be stopped or never settles. */
export function unlessAborted<Result>(signal: AbortSignal, work: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    if (signal.aborted) reject(cancelledError())
    signal.addEventListener('abort', () => reject(cancelledError()))
    work.then(resolve, reject)
  })
}

/**
 * Rejects as cancelled when the time is up or `parent` aborts, even if `work` never ends.
 * Whatever `work` has left running is aborted afterwards.
 */
export async function withDeadline<Result>(
  limitMs: number,
  parent: AbortSignal,
  work: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  if (parent.aborted) throw cancelledError()

  const controller = new AbortController()
  const abort = () => controller.abort()
  const timer = setTimeout(abort, limitMs)
  parent.addEventListener('abort', abort)
  try {
    return await unlessAborted(controller.signal, work(controller.signal))
  } finally {
    clearTimeout(timer)
    parent.removeEventListener('abort', abort)
    abort()
  }
}
