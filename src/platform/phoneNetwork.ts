import { debounce, noop } from 'es-toolkit'
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network'

import type { Network, NetworkKind } from '@/types/device'

// One change of network comes as a burst of events.
const SETTLE_MS = 500

const KINDS: Record<string, NetworkKind | undefined> = {
  WIFI: 'wifi',
  ETHERNET: 'wifi',
  CELLULAR: 'mobile',
}

export const phoneNetwork: Network = {
  watchKind(listener) {
    let lastKind: NetworkKind | null = null
    function tell({ type }: NetworkState): void {
      const kind = (type && KINDS[type]) ?? 'other'
      if (kind !== lastKind) listener(kind)
      lastKind = kind
    }
    const subscription = addNetworkStateListener(tell)
    // An event that has come meanwhile is newer than this answer.
    getNetworkStateAsync().then((state) => lastKind ?? tell(state), noop)
    return () => subscription.remove()
  },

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
