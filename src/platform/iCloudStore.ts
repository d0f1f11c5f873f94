import {
  CloudKVChangeReason,
  type CloudKVExternalChangeEvent,
  CloudKVStorage,
} from 'react-native-cloud-storage'

import type { CloudEvent, SyncStore } from '@/types/cloud'

const EVENTS: Partial<Record<CloudKVChangeReason, CloudEvent>> = {
  [CloudKVChangeReason.InitialSync]: 'firstSync',
  [CloudKVChangeReason.AccountChange]: 'accountChanged',
}

/** Every call reaches only the copy on this device. iOS exchanges that with iCloud by itself. */
export const iCloudStore: SyncStore = {
  kind: 'iCloud',

  async readAll() {
    // A build without the iCloud entitlement gets false here, and no error anywhere else.
    if (!(await CloudKVStorage.sync())) throw new Error('The key-value store is not available')
    return CloudKVStorage.getAllItems()
  },

  write: (items) => CloudKVStorage.multiSet(Object.entries(items)),

  onChange(listener) {
    const tell = ({ reason }: CloudKVExternalChangeEvent) =>
      listener(EVENTS[reason] ?? 'itemsChanged')
    CloudKVStorage.subscribeToExternalChanges(tell)
    return () => CloudKVStorage.unsubscribeFromExternalChanges(tell)
  },
}
