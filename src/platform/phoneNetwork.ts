import { debounce } from 'es-toolkit'
import { addNetworkStateListener } from 'expo-network'

import type { Network } from '@/types/device'

// One change of network comes as a burst of events.
const SETTLE_MS = 500

export const phoneNetwork: Network = {
  onChange(listener) {
    const tell = debounce(listener, SETTLE_MS)
    let lastState: string | null = null
    const subscription = addNetworkStateListener(({ type, isConnected = false }) => {
      // Android also sends an event whenever the signal strength changes.
      const state = `${type} ${isConnected}`
      if (state !== lastState) tell(isConnected)
      lastState = state
    })
    return () => {
      subscription.remove()
      tell.cancel()
    }
  },
}
