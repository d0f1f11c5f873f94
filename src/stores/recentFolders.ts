import { isEqual, uniqWith } from 'es-toolkit'
import * as v from 'valibot'
import { createStore, type StoreApi } from 'zustand/vanilla'

import { ROOT } from '@/lib/files/paths'
import type { ServerPath } from '@/types/files'

import type { CoreDeps } from './coreDeps'

const MAX_FOR_A_SERVER = 4

const foldersSchema = v.array(v.object({ serverId: v.string(), path: v.string() }))

/** Where files were moved or copied to, and where download tasks were sent. Newest first. */
type RecentState = Record<'files' | 'tasks', ServerPath[]>

export interface RecentFolders {
  store: StoreApi<RecentState>
  add: (list: keyof RecentState, folder: ServerPath) => void
}

type Deps = Pick<CoreDeps, 'storageRegistry' | 'toasts' | 'servers' | 'identities'>

export function createRecentFolders({
  storageRegistry,
  toasts,
  servers,
  identities,
}: Deps): RecentFolders {
  const store = createStore<RecentState>()(() => ({ files: [], tasks: [] }))
  const stored = storageRegistry.register({
    key: 'recentFolders',
    label: 'recent folders',
    version: 1,
    schema: v.object({ files: foldersSchema, tasks: foldersSchema }),
    isCache: true,
    onLoad: (lists) => store.setState(lists),
  })

  function save(lists: RecentState): void {
    if (isEqual(lists, store.getState())) return
    store.setState(lists)
    stored.save(lists).catch(toasts.showError)
  }

  function forget(serverId: string): void {
    const { files, tasks } = store.getState()
    const isElsewhere = (folder: ServerPath) => folder.serverId !== serverId
    save({ files: files.filter(isElsewhere), tasks: tasks.filter(isElsewhere) })
  }

  servers.onDiscardWork(forget)
  identities.onChanged(forget)

  return {
    store,
    add(list, { serverId, path }) {
      if (path === ROOT) return
      const all = uniqWith([{ serverId, path }, ...store.getState()[list]], isEqual)
      const tooOld = all.filter((folder) => folder.serverId === serverId).slice(MAX_FOR_A_SERVER)
      save({ ...store.getState(), [list]: all.filter((folder) => !tooOld.includes(folder)) })
    },
  }
}
