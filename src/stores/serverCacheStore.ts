import { omit } from 'es-toolkit'
import * as v from 'valibot'
import { createStore, type StoreApi } from 'zustand/vanilla'

import type { Shelf } from '@/lib/storage/shelf'
import type { Memory } from '@/types/memory'

import type { Servers } from './serversStore'
import type { Toasts } from './toastStore'

type ByServer<Value> = Record<string, Value | undefined>

/** One remembered value for each server, which saves a request at the next launch. */
export interface ServerCache<Value> {
  store: StoreApi<ByServer<Value>>
  memoryOf: (serverId: string) => Memory<Value>
}

interface Parts {
  shelf: Shelf
  servers: Servers
  toasts: Toasts
}

export function createServerCache<Value>(
  { shelf, servers, toasts }: Parts,
  key: string,
  schema: v.GenericSchema<unknown, Value>,
): ServerCache<Value> {
  const store = createStore<ByServer<Value>>()(() => ({}))
  const stored = shelf.add<ByServer<Value>>({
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
    memoryOf: (serverId) => ({
      read: () => store.getState()[serverId] ?? null,
      write: (value) => replaceAll({ ...store.getState(), [serverId]: value }),
    }),
  }
}
