import type { IncomingFiles, IncomingShares } from '@/types/incomingShares'

type Share = string | IncomingFiles

export interface SimulatedShares extends IncomingShares {
  /** Shares text or files as another app would. It waits for the app if that has not started yet. */
  share: (share: Share) => void
}

export function createSimulatedShares(): SimulatedShares {
  const pending: Share[] = []
  let listener: ((share: Share) => void) | null = null

  return {
    share(share) {
      if (listener) listener(share)
      else pending.push(share)
    },
    onShare(newListener) {
      listener = newListener
      pending.splice(0).forEach((share) => newListener(share))
      return () => {
        listener = null
      }
    },
  }
}
