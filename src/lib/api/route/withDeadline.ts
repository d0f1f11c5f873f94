import { cancelledError } from '@/lib/api/nasError'
import { unlessAborted } from '@/lib/waiting'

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
