import { noop } from 'es-toolkit'
import { useEffect } from 'react'
import { useStore } from 'zustand'

import { useCore } from '@/context/useCore'
import { useSheets } from '@/context/useSheets'

/** Keeps a sheet open for as long as shared files wait to be sent or dismissed. */
export function useFileShareSheet(): void {
  const sheets = useSheets()
  const { sharedFiles, appLock } = useCore()
  const isWaiting = useStore(sharedFiles.store, ({ waiting }) => waiting.length > 0)

  useEffect(() => {
    if (!isWaiting) return
    let closeSheet = noop
    appLock.whenUnlocked(() => {
      closeSheet = sheets.show(() => <OldestShare />)
    })
    return () => closeSheet()
  }, [isWaiting, sheets, appLock])
}

function OldestShare() {
  const share = useStore(useCore().sharedFiles.store, ({ waiting }) => waiting.at(0))
  const { default: FileShareSheet } = loadFileShareSheet()
  return share ? <FileShareSheet key={share.id} share={share} /> : null
}

function loadFileShareSheet(): typeof import('./FileShareSheet') {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- An import would load its forms at launch.
  return require('./FileShareSheet')
}
