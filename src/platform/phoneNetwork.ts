import { debounce } from 'es-toolkit'
import { addNetworkStateListener } from 'expo-network'

import type { Network } from '@/types/device'

// One change of network comes as a burst of events.
const SETTLE_MS = 500

export const phoneNetwork: Network = {
  onChange(listener) {
    const tell = debounce(listener, SETTLE_MS)
    const subscription = addNetworkStateListener(({ isConnected }) => tell(isConnected === true))
    return () => {
      subscription.remove()
      tell.cancel()
    }
  },
}
