import { cancelledError } from '../sendRequest'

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

/** For work that cannot be stopped, such as a native probe: it is left to end unheard. */
export function unlessAborted<Result>(signal: AbortSignal, work: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    if (signal.aborted) reject(cancelledError())
    signal.addEventListener('abort', () => reject(cancelledError()))
    work.then(resolve, reject)
  })
}
