import { cancelledError } from '@/lib/api/nasError'
import { type Trigger, waitForAny } from '@/lib/waiting'
import type { Transfer } from '@/types/transfers'

/** The files of a tree have no rows, and take the queue's slots through this. */
export interface FileSlots {
  holders: () => Transfer[]
  /** Resolves once the file has a slot. Call `release` afterwards, even if it rejects. */
  take: (file: Transfer, signal: AbortSignal) => Promise<void>
  release: (file: Transfer) => void
  /** Gives the free slots to the files that have waited longest. */
  fill: () => void
}

export function createFileSlots(hasSlot: (file: Transfer) => boolean): FileSlots {
  const holders = new Set<Transfer>()
  const waiting = new Map<Transfer, () => void>()

  function fill(): void {
    for (const [file, start] of waiting) {
      if (!hasSlot(file)) continue
      waiting.delete(file)
      holders.add(file)
      start()
    }
  }

  return {
    holders: () => [...holders],
    release: (file) => void holders.delete(file),
    fill,

    async take(file, signal) {
      const given: Trigger = (endWait) => {
        waiting.set(file, endWait)
        return () => waiting.delete(file)
      }
      const wait = waitForAny([given], signal)
      fill()
      await wait
      if (signal.aborted) throw cancelledError()
    },
  }
}
