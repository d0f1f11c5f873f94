import { isEqual, omit } from 'es-toolkit'
import * as v from 'valibot'
import { createStore, type StoreApi } from 'zustand/vanilla'

import { createEmitter, type Emitter } from '@/lib/emitter'
import {
  compareNasIds,
  findChange,
  findIdentity,
  identityOf,
  type IdentityRecord,
  identityRecordSchema,
  type Sameness,
  type ServerChange,
} from '@/lib/servers/identity'
import type { CoreDeps } from '@/stores/coreDeps'
import type { ServerAccess } from '@/types/server'

/** Both are by server id. */
interface IdentitiesState {
  nasIds: Record<string, string | undefined>
  changes: Record<string, ServerChange | undefined>
}

/** Which NAS and account each server is. It is kept on this device alone. */
export interface Identities {
  store: StoreApi<IdentitiesState>
  /** A hash of the NAS's serial number, or null while that is not known. */
  nasIdOf: (serverId: string) => string | null
  compareNas: (serverId: string, otherId: string) => Sameness
  /** While a server has a change, its caches are hidden and its client refuses every call. */
  changeOf: (serverId: string) => ServerChange | null
  /** Tells of a server that may have become another. Whatever memory holds of it has to go. */
  onChanged: Emitter<string>['subscribe']
  /** Tells of a server that the user has accepted as another. Its stored caches have to go. */
  onAccepted: Emitter<string>['subscribe']
  /** Notes which NAS answered with these settings. They need not have been saved yet. */
  learn: (server: ServerAccess & { id: string }, nasId: string | null) => void
  /** Takes the server for the NAS and account that it leads to now. */
  accept: (serverId: string) => void
}

type Deps = Pick<CoreDeps, 'storageRegistry' | 'lifecycle' | 'toasts' | 'servers'>

type Records = Record<string, IdentityRecord | undefined>

export function createIdentities({
  storageRegistry,
  lifecycle,
  toasts,
  servers,
}: Deps): Identities {
  const store = createStore<IdentitiesState>()(() => ({ nasIds: {}, changes: {} }))
  const changed = createEmitter<string>()
  const accepted = createEmitter<string>()
  let records: Records = {}
  const stored = storageRegistry.register<Records>({
    key: 'identities',
    label: 'record of which NAS each server is',
    version: 1,
    schema: v.record(v.string(), identityRecordSchema),
    keepsCopy: true,
    onLoad: (loaded) => (records = loaded),
  })

  const nasIdOf = (serverId: string) => store.getState().nasIds[serverId] ?? null

  function save(next: Records): void {
    if (isEqual(next, records)) return
    records = next
    stored.save(records).catch(toasts.showError)
  }

  /** Holds the records against the server list, and tells of each change that is new. */
  function review(known: Records): void {
    const { servers: live, records: all } = servers.store.getState()
    const deletedIds = all.filter(({ deleted }) => deleted).map(({ id }) => id)
    const next: Records = omit(known, deletedIds)
    const state: IdentitiesState = { nasIds: {}, changes: {} }
    for (const server of live) {
      const record = known[server.id] ?? { accepted: identityOf(server, null), seen: null }
      const current = findIdentity(record, server)
      const change = findChange(record, server)
      next[server.id] = current && !change ? { ...record, accepted: current } : record
      if (current?.nasId) state.nasIds[server.id] = current.nasId
      if (change) state.changes[server.id] = change
    }
    save(next)

    const before = store.getState()
    if (isEqual(state, before)) return
    store.setState(state)
    Object.keys(state.changes)
      .filter((serverId) => !before.changes[serverId])
      .forEach(changed.emit)
  }

  lifecycle.whenReady(() => {
    review(records)
    servers.store.subscribe(() => review(records))
  })

  return {
    store,
    nasIdOf,
    compareNas: (serverId, otherId) =>
      serverId === otherId ? 'same' : compareNasIds(nasIdOf(serverId), nasIdOf(otherId)),
    changeOf: (serverId) => store.getState().changes[serverId] ?? null,
    onChanged: changed.subscribe,
    onAccepted: accepted.subscribe,

    learn(server, nasId) {
      const record = records[server.id]
      const knownNasId = (record && findIdentity(record, server)?.nasId) ?? null
      const seen = identityOf(server, nasId ?? knownNasId)
      review({ ...records, [server.id]: { accepted: record?.accepted ?? seen, seen } })
    },

    accept(serverId) {
      const seen = records[serverId]?.seen
      if (!seen) return
      accepted.emit(serverId)
      review({ ...records, [serverId]: { accepted: seen, seen } })
    },
  }
}
