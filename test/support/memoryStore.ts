import type { KeyValueStore } from '@/types/device'

export interface MemoryStore extends KeyValueStore {
  items: Map<string, string>
  /** Every value ever written, oldest first. */
  writes: { key: string; value: string }[]
  failsToRead: boolean
  failsToWrite: boolean
}

/** Stands in for plain storage, or for the keychain, which allows only some keys. */
export function createMemoryStore(allowedKeys = /./): MemoryStore {
  function check(key: string, fails: boolean) {
    if (!allowedKeys.test(key)) throw new Error(`Invalid key: ${key}`)
    if (fails) throw new Error('The store is not available')
  }

  const store: MemoryStore = {
    items: new Map(),
    writes: [],
    failsToRead: false,
    failsToWrite: false,
    async getItem(key) {
      check(key, store.failsToRead)
      return store.items.get(key) ?? null
    },
    async setItem(key, value) {
      check(key, store.failsToWrite)
      store.items.set(key, value)
      store.writes.push({ key, value })
    },
    async removeItem(key) {
      check(key, store.failsToWrite)
      store.items.delete(key)
    },
  }
  return store
}
