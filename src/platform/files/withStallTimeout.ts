import { cancelledError } from '@/lib/api/nasError'
import { unlessAborted } from '@/lib/waiting'
import type { FileRequest } from '@/types/localFiles'

// Silence is counted in ticks, so that the time for which the app was suspended counts as one.
const TICK_MS = 10_000
const MAX_SILENT_TICKS = 12

/** The options that an upload task and a download task share. */
export interface TaskControls {
  headers: Record<string, string>
  sessionType: 'foreground' | 'background'
  signal: AbortSignal
  report: (bytesDone: number) => void
}

let isAllowedWhileSuspended = true

export function allowWhileSuspended(isAllowed: boolean): void {
  isAllowedWhileSuspended = isAllowed
}

/**
 * Makes sure that a task ends. Android leaves a cancelled download unsettled, and an iOS background
 * session waits for an absent server for days.
 */
export async function withStallTimeout<Result>(
  { target, tunnelled, signal, onProgress }: FileRequest,
  runTask: (controls: TaskControls) => Promise<Result>,
): Promise<Result> {
  if (signal.aborted) throw cancelledError()
  const controller = new AbortController()
  const stop = () => controller.abort()

  let silentTicks = 0
  const ticker = setInterval(() => {
    silentTicks += 1
    if (silentTicks >= MAX_SILENT_TICKS) stop()
  }, TICK_MS)
  signal.addEventListener('abort', stop)

  try {
    const task = runTask({
      headers: target.headers,
      // A background session runs in another process, and goes on when the tunnel has gone.
      sessionType: tunnelled || !isAllowedWhileSuspended ? 'foreground' : 'background',
      signal: controller.signal,
      report(bytesDone) {
        silentTicks = 0
        onProgress?.(bytesDone)
      },
    })
    return await unlessAborted(controller.signal, task)
  } finally {
    clearInterval(ticker)
    signal.removeEventListener('abort', stop)
  }
}
