import * as SecureStore from 'expo-secure-store'

import type { KeyValueStore } from '@/types/device'

// Readable while the phone is locked, since a transfer may need a login then, and never carried to
// another device by a backup. Overwriting an item does not change its class.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }

export const phoneKeychain: KeyValueStore = {
  getItem: (key) => SecureStore.getItemAsync(key, OPTIONS),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
  removeItem: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
}
