import { omit, uniq } from 'es-toolkit'
import * as v from 'valibot'
import { createStore, type StoreApi } from 'zustand/vanilla'

import { latestCompletion } from '@/lib/downloadStation/taskRules'
import { ROOT } from '@/lib/files/paths'
import type { CoreDeps } from '@/stores/coreDeps'
import type { DownloadTask } from '@/types/downloadStation'
import type { ServerPath } from '@/types/files'

const MAX_RECENT_FOLDERS = 4

const serverHistorySchema = v.object({
  /** When the last task that the user has seen finished did so, by the NAS's clock. */
  seenUpTo: v.optional(v.number()),
  /** Newest first. */
  recentFolders: v.optional(v.array(v.string())),
})

type ServerHistory = v.InferOutput<typeof serverHistorySchema>

/** What the user has seen of each server's downloads, and where they last sent some. */
export interface DownloadHistory {
  /** By server id. */
  store: StoreApi<Record<string, ServerHistory | undefined>>
  markSeen: (serverId: string, tasks: DownloadTask[]) => void
  addRecentFolder: (folder: ServerPath) => void
}

export function createDownloadHistory(deps: CoreDeps): DownloadHistory {
  const { storageRegistry, toasts, servers, identities } = deps
  const store: DownloadHistory['store'] = createStore(() => ({}))
  const stored = storageRegistry.register({
    key: 'downloadHistory',
    label: 'recent download folders',
    version: 1,
    schema: v.record(v.string(), v.optional(serverHistorySchema)),
    onLoad: (histories) => store.setState(histories),
  })

  function save(histories: Record<string, ServerHistory | undefined>): void {
    store.setState(histories, true)
    stored.save(histories).catch(toasts.showError)
  }

  function change(serverId: string, changes: ServerHistory): void {
    const histories = store.getState()
    save({ ...histories, [serverId]: { ...histories[serverId], ...changes } })
  }

  function forget(serverId: string): void {
    if (store.getState()[serverId]) save(omit(store.getState(), [serverId]))
  }

  servers.onRemoved(forget)
  identities.onChanged(forget)

  return {
    store,

    markSeen(serverId, tasks) {
      const seenUpTo = latestCompletion(tasks)
      if (seenUpTo > (store.getState()[serverId]?.seenUpTo ?? -1)) change(serverId, { seenUpTo })
    },

    addRecentFolder({ serverId, path }) {
      const earlier = store.getState()[serverId]?.recentFolders ?? []
      if (path === ROOT || path === earlier[0]) return
      change(serverId, { recentFolders: uniq([path, ...earlier]).slice(0, MAX_RECENT_FOLDERS) })
    },
  }
}
