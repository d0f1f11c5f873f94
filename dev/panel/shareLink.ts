import type { Services } from '@/types/services'

import { createSimulatedShares } from '../simulatedShares'

const panelShares = createSimulatedShares()

/** Shares a link behind a page title, as a browser does. */
export function shareLink(): void {
  panelShares.share('Sintel, the open film: https://mirror.example/films/Sintel_(2010).mkv')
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
