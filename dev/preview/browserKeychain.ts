import type { KeyValueStore } from '@/types/device'

const PREFIX = 'keychain/'

/** It survives a reload and hides nothing, which is enough for the demo logins. */
export const browserKeychain: KeyValueStore = {
  getItem: async (key) => localStorage.getItem(PREFIX + key),
  setItem: async (key, value) => localStorage.setItem(PREFIX + key, value),
  removeItem: async (key) => localStorage.removeItem(PREFIX + key),
}
