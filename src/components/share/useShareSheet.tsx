import { useEffect } from 'react'
import { useStore } from 'zustand'

import { useCore } from '@/context/useCore'
import { useSheets } from '@/context/useSheets'

/** Keeps a sheet open for the oldest share, until that is sent or dismissed. */
export function useShareSheet(): void {
  const sheets = useSheets()
  const { shares } = useCore().downloadStation
  const shareId = useStore(shares.store, (state) => state.waiting.at(0)?.id)

  useEffect(() => {
    if (!shareId) return
    const { default: ShareSheet } = loadShareSheet()
    let closeSheet: () => void
    void sheets.open((close) => {
      closeSheet = close
      return <ShareSheet shareId={shareId} onDismiss={() => shares.dismiss(shareId)} />
    })
    return () => closeSheet()
  }, [shareId, sheets, shares])
}

function loadShareSheet(): typeof import('./ShareSheet') {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- An import would load its forms at launch.
  return require('./ShareSheet')
}
