import { useEffect } from 'react'
import { useStore } from 'zustand'

import { useCore } from '@/context/useCore'
import { useSheets } from '@/context/useSheets'

/** Keeps a sheet open for the oldest shared link, until that is sent or dismissed. */
export function useLinkShareSheet(): void {
  const sheets = useSheets()
  const { shares } = useCore().downloadStation
  const shareId = useStore(shares.store, (state) => state.waiting.at(0)?.id)

  useEffect(() => {
    if (!shareId) return
    const { default: LinkShareSheet } = loadLinkShareSheet()
    return sheets.show(() => (
      <LinkShareSheet shareId={shareId} onDismiss={() => shares.dismiss(shareId)} />
    ))
  }, [shareId, sheets, shares])
}

function loadLinkShareSheet(): typeof import('./LinkShareSheet') {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- An import would load its forms at launch.
  return require('./LinkShareSheet')
}
