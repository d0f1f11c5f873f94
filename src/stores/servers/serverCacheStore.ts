import { omit } from 'es-toolkit'
import * as v from 'valibot'
import { createStore, type StoreApi } from 'zustand/vanilla'

import type { CoreDeps } from '@/stores/coreDeps'
import type { CachedValue } from '@/types/cachedValue'

type ByServer<Value> = Record<string, Value | undefined>

/** One remembered value for each server, which saves a request at the next launch. */
export interface ServerCache<Value> {
  store: StoreApi<ByServer<Value>>
  valueFor: (serverId: string) => CachedValue<Value>
}

type Deps = Pick<CoreDeps, 'storageRegistry' | 'servers' | 'identities' | 'toasts'>

/** Hides a server's value for as long as that server may be another NAS or account. */
export function createServerCache<Value>(
  deps: Deps,
  key: string,
  schema: v.GenericSchema<unknown, Value>,
): ServerCache<Value> {
  const { identities } = deps
  const all = createUnguardedCache(deps, key, schema)
  const store = createStore<ByServer<Value>>()(() => ({}))

  function show(): void {
    const changedIds = Object.keys(identities.store.getState().changes)
    store.setState(omit(all.store.getState(), changedIds), true)
  }

  all.store.subscribe(show)
  identities.store.subscribe(show)
  identities.onAccepted(all.remove)

  return {
    store,
    valueFor: (serverId) => ({
      read: () => store.getState()[serverId] ?? null,
      write(value) {
        if (!identities.changeOf(serverId)) all.valueFor(serverId).write(value)
      },
    }),
  }
}

/** Only for what it takes to reach a server and ask which NAS it is. */
export function createUnguardedCache<Value>(
  { storageRegistry, servers, toasts }: Deps,
  key: string,
  schema: v.GenericSchema<unknown, Value>,
): ServerCache<Value> & { remove: (serverId: string) => Promise<void> } {
  const store = createStore<ByServer<Value>>()(() => ({}))
  const stored = storageRegistry.register<ByServer<Value>>({
    key,
    label: 'connection details',
    version: 1,
    schema: v.record(v.string(), schema),
    isCache: true,
    onLoad: (values) => store.setState(values),
  })

  function replaceAll(values: ByServer<Value>): Promise<void> {
    store.setState(values, true)
    return stored.save(values).catch(toasts.showError)
  }

  const remove = (serverId: string) => replaceAll(omit(store.getState(), [serverId]))
  servers.onDiscardWork(remove)

  return {
    store,
    remove,
    valueFor: (serverId) => ({
      read: () => store.getState()[serverId] ?? null,
      write: (value) => void replaceAll({ ...store.getState(), [serverId]: value }),
    }),
  }
}
