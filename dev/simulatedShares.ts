import type { IncomingShares } from '@/types/incomingShares'

export interface SimulatedShares extends IncomingShares {
  /** Shares the text as another app would. It waits for the app if that has not started yet. */
  share: (text: string) => void
}

export function createSimulatedShares(): SimulatedShares {
  const pendingTexts: string[] = []
  let listener: ((text: string) => void) | null = null

  return {
    share(text) {
      if (listener) listener(text)
      else pendingTexts.push(text)
    },
    onShare(newListener) {
      listener = newListener
      pendingTexts.splice(0).forEach((text) => newListener(text))
      return () => {
        listener = null
      }
    },
  }
}
