import type { Services } from '@/types/services'

import { panelStore } from './panelStore'

export function toggleAirplaneMode(): void {
  panelStore.setState(({ isAirplaneMode }) => ({ isAirplaneMode: !isAirplaneMode }))
}

export function failInAirplaneMode(): void {
  if (panelStore.getState().isAirplaneMode) throw new Error('Airplane mode is on')
}

export function withAirplaneMode(services: Services): Services {
  return {
    ...services,
    http: unlessInAirplaneMode(services.http),
    fileTransport: {
      ...services.fileTransport,
      upload: unlessInAirplaneMode(services.fileTransport.upload),
      download: unlessInAirplaneMode(services.fileTransport.download),
    },
    network: {
      ...services.network,
      onChange(listener) {
        const stopReal = services.network.onChange(listener)
        const stopSimulated = panelStore.subscribe(({ isAirplaneMode }, before) => {
          if (isAirplaneMode !== before.isAirplaneMode) listener(!isAirplaneMode)
        })
        return () => {
          stopReal()
          stopSimulated()
        }
      },
    },
  }
}

function unlessInAirplaneMode<Input, Result>(send: (input: Input) => Promise<Result>): typeof send {
  return async (input) => {
    failInAirplaneMode()
    return send(input)
  }
}
