import { createEmitter, type Emitter } from '@/lib/emitter'
import type { CloudEvent, CloudItems, SyncStore } from '@/types/cloud'

export interface MemorySyncStore extends SyncStore {
  isReachable: boolean
  /** As iCloud does until its first download has reached a device. */
  answersEmpty: boolean
  announce: (event: CloudEvent) => void
}

/** One cloud account. Each device gets its own `SyncStore` from `connect`. */
export function createMemoryCloud(initialItems: CloudItems = {}) {
  const items = new Map(Object.entries(initialItems))
  /** Every value ever written, oldest first. */
  const writes: { key: string; value: string }[] = []
  const devices: Emitter<CloudEvent>[] = []

  function connect(): MemorySyncStore {
    const events = createEmitter<CloudEvent>()
    devices.push(events)

    function assertReachable() {
      if (!store.isReachable) throw new Error('The cloud is out of reach')
    }

    const store: MemorySyncStore = {
      kind: 'iCloud',
      isReachable: true,
      answersEmpty: false,
      announce: events.emit,
      onChange: events.subscribe,
      async readAll() {
        assertReachable()
        return store.answersEmpty ? {} : Object.fromEntries(items)
      },
      async write(changed) {
        assertReachable()
        for (const [key, value] of Object.entries(changed)) {
          items.set(key, value)
          writes.push({ key, value })
        }
        devices.filter((other) => other !== events).forEach((other) => other.emit('itemsChanged'))
      },
    }
    return store
  }

  return { items, writes, connect }
}
