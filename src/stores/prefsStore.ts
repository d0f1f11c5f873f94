import * as v from 'valibot'
import { createStore, type StoreApi } from 'zustand/vanilla'

import type { StorageRegistry } from '@/lib/storage/storageRegistry'
import type { AppPrefs } from '@/types/prefs'

import type { Toasts } from './toastStore'

export interface Prefs {
  store: StoreApi<AppPrefs>
  set: (changes: Partial<AppPrefs>) => void
}

const DEFAULTS: AppPrefs = {
  activeServerId: null,
  cloudSyncEnabled: true,
  sortOrder: { key: 'name', direction: 'asc' },
  viewMode: 'list',
  appearance: 'system',
}

export const sortOrderSchema = v.object({
  key: v.picklist(['name', 'date', 'size']),
  direction: v.picklist(['asc', 'desc']),
})

const prefsSchema = v.object({
  activeServerId: v.nullable(v.string()),
  cloudSyncEnabled: v.boolean(),
  sortOrder: sortOrderSchema,
  viewMode: v.picklist(['list', 'grid']),
  appearance: v.picklist(['system', 'light', 'dark']),
})

export function createPrefs(storageRegistry: StorageRegistry, toasts: Toasts): Prefs {
  const store = createStore<AppPrefs>()(() => DEFAULTS)
  const stored = storageRegistry.register({
    key: 'prefs',
    label: 'settings',
    version: 1,
    schema: prefsSchema,
    keepsCopy: true,
    onLoad: (prefs) => store.setState(prefs),
  })

  return {
    store,
    set(changes) {
      store.setState(changes)
      stored.save(store.getState()).catch(toasts.showError)
    },
  }
}
