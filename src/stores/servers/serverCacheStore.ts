import { omit } from 'es-toolkit'
import * as v from 'valibot'
import { createStore, type StoreApi } from 'zustand/vanilla'

import type { StorageRegistry } from '@/lib/storage/storageRegistry'
import type { Toasts } from '@/stores/toastStore'
import type { CachedValue } from '@/types/cachedValue'

import type { Servers } from './serversStore'

type ByServer<Value> = Record<string, Value | undefined>

/** One remembered value for each server, which saves a request at the next launch. */
export interface ServerCache<Value> {
  store: StoreApi<ByServer<Value>>
  valueFor: (serverId: string) => CachedValue<Value>
}

interface Parts {
  storageRegistry: StorageRegistry
  servers: Servers
  toasts: Toasts
}

export function createServerCache<Value>(
  { storageRegistry, servers, toasts }: Parts,
  key: string,
  schema: v.GenericSchema<unknown, Value>,
): ServerCache<Value> {
  const store = createStore<ByServer<Value>>()(() => ({}))
  const stored = storageRegistry.register<ByServer<Value>>({
    key,
    label: 'connection details',
    version: 1,
    schema: v.record(v.string(), schema),
    isCache: true,
    onLoad: (values) => store.setState(values),
  })

  function replaceAll(values: ByServer<Value>): void {
    store.setState(values, true)
    stored.save(values).catch(toasts.showError)
  }

  servers.onRemoved((serverId) => replaceAll(omit(store.getState(), [serverId])))

  return {
    store,
    valueFor: (serverId) => ({
      read: () => store.getState()[serverId] ?? null,
      write: (value) => replaceAll({ ...store.getState(), [serverId]: value }),
    }),
  }
}
