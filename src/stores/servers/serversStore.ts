import pLimit from 'p-limit'
import * as v from 'valibot'
import { createStore, type StoreApi } from 'zustand/vanilla'

import { UserFacingError } from '@/lib/errors'
import {
  MAX_SERVERS,
  quickShareSchema,
  serverSchema,
  stampAfter,
  toTombstone,
} from '@/lib/servers/serverRecord'
import type { StorageRegistry } from '@/lib/storage/storageRegistry'
import type { Clock, Unsubscribe } from '@/types/device'
import type { QuickShareSettings, Server, ServerList, ServerSettings } from '@/types/server'

interface ServersState extends ServerList {
  /** The records without their tombstones. */
  servers: Server[]
}

/** A change shows only once it is stored, and rejects if it could not be. */
export interface Servers {
  store: StoreApi<ServersState>
  find: (serverId: string | null) => Server | undefined
  /** Adds the server, or edits it if the id is known. */
  save: (serverId: string, settings: ServerSettings) => Promise<void>
  remove: (serverId: string) => Promise<void>
  markUsed: (serverId: string) => Promise<void>
  setQuickShare: (choice: Omit<QuickShareSettings, 'updatedAt'>) => Promise<void>
  /** Any other change, such as a merge. Returning the list as it came changes nothing. */
  update: (change: (list: ServerList) => ServerList) => Promise<void>
  /**
   * Tells of a server whose work and caches have to go. Either it was deleted, here or on another
   * device, or it is still in the list and `discardWork` was called.
   */
  onDiscardWork: (listener: DiscardListener) => Unsubscribe
  /** Resolves when every `onDiscardWork` listener has finished. */
  discardWork: (serverId: string) => Promise<void>
}

type DiscardListener = (serverId: string) => unknown

const EMPTY_LIST: ServerList = {
  records: [],
  quickShare: { defaultServerId: null, defaultFolder: '/', updatedAt: 0 },
}

export function createServers(storageRegistry: StorageRegistry, clock: Clock): Servers {
  const store = createStore<ServersState>()(() => toState(EMPTY_LIST))
  const discardListeners = new Set<DiscardListener>()
  const oneAtATime = pLimit(1)
  const stored = storageRegistry.register({
    key: 'servers',
    label: 'server list',
    version: 1,
    schema: v.object({ records: v.array(serverSchema), quickShare: quickShareSchema }),
    keepsCopy: true,
    onLoad: (list) => store.setState(toState(list)),
  })

  const find: Servers['find'] = (serverId) =>
    store.getState().servers.find((server) => server.id === serverId)

  async function discardWork(serverId: string): Promise<void> {
    await Promise.all([...discardListeners].map((listener) => listener(serverId)))
  }

  const update: Servers['update'] = (change) =>
    oneAtATime(async () => {
      const { servers, ...before } = store.getState()
      const after = change(before)
      if (after === before) return
      await stored.save(after)
      store.setState(toState(after))
      servers.filter(({ id }) => !find(id)).forEach(({ id }) => void discardWork(id))
    })

  function patch(serverId: string, changes: (server: Server) => Partial<Server>): Promise<void> {
    const patched = (server: Server) =>
      server.id === serverId ? { ...server, ...changes(server) } : server
    return update((list) => ({ ...list, records: list.records.map(patched) }))
  }

  function add(serverId: string, settings: ServerSettings): Promise<void> {
    const now = clock.now()
    const record = {
      id: serverId,
      createdAt: now,
      updatedAt: now,
      lastUsedAt: null,
      deleted: false,
    }
    return update((list) => {
      assertRoomFor(serverId, list)
      return { ...list, records: [...list.records, { ...settings, ...record }] }
    })
  }

  const restamp = ({ updatedAt }: { updatedAt: number }) => stampAfter(updatedAt, clock.now())

  return {
    store,
    find,
    update,
    discardWork,
    onDiscardWork(listener) {
      discardListeners.add(listener)
      return () => discardListeners.delete(listener)
    },
    save: (serverId, settings) =>
      find(serverId)
        ? patch(serverId, (server) => ({ ...settings, updatedAt: restamp(server) }))
        : add(serverId, settings),
    remove: (serverId) =>
      patch(serverId, (server) => toTombstone({ id: serverId, updatedAt: restamp(server) })),
    markUsed: (serverId) => patch(serverId, () => ({ lastUsedAt: clock.now() })),
    setQuickShare: (choice) =>
      update((list) => ({
        ...list,
        quickShare: { ...choice, updatedAt: restamp(list.quickShare) },
      })),
  }
}

function toState(list: ServerList): ServersState {
  return { ...list, servers: list.records.filter((record) => !record.deleted) }
}

function assertRoomFor(serverId: string, list: ServerList): void {
  if (list.records.some((record) => record.id === serverId)) {
    throw new UserFacingError('This server has been deleted. Add it again as a new one.')
  }
  if (toState(list).servers.length >= MAX_SERVERS) {
    throw new UserFacingError(`Farbay holds up to ${MAX_SERVERS} servers. Delete one first.`)
  }
}
