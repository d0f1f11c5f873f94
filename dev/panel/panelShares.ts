import { SCRATCH_FOLDER } from '@/lib/transfers/localPaths'
import type { Services } from '@/types/services'

import { createSimulatedShares } from '../simulatedShares'

const panelShares = createSimulatedShares()

/** Shares a link behind a page title, as a browser does. */
export function shareLink(): void {
  panelShares.share('Sintel, the open film: https://mirror.example/films/Sintel_(2010).mkv')
}

/** Shares a file as an iPhone does, with a copy that is the app's to keep. */
export function shareFile({ localFiles, createId }: Services): void {
  const uri = `${SCRATCH_FOLDER}/${createId()}`
  const text = 'Passport\nCharger\nRain jacket\n'
  localFiles.writeText(uri, text)
  const file = { uri, name: 'Packing list.txt', size: text.length, mtime: 0 }
  panelShares.share({ files: [file], lostCount: 0 })
}

export function withPanelShares(services: Services): Services {
  return {
    ...services,
    incomingShares: {
      onShare(listener) {
        const stops = [services.incomingShares.onShare(listener), panelShares.onShare(listener)]
        return () => stops.forEach((stop) => stop())
      },
    },
  }
}
