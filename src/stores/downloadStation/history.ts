import { omit } from 'es-toolkit'
import * as v from 'valibot'
import { createStore, type StoreApi } from 'zustand/vanilla'

import { latestCompletion } from '@/lib/downloadStation/taskRules'
import type { CoreDeps } from '@/stores/coreDeps'
import type { DownloadTask } from '@/types/downloadStation'

const serverHistorySchema = v.object({
  /** When the last task that the user has seen finished did so, by the NAS's clock. */
  seenUpTo: v.optional(v.number()),
})

type ServerHistory = v.InferOutput<typeof serverHistorySchema>

/** What the user has seen of each server's downloads. */
export interface DownloadHistory {
  /** By server id. */
  store: StoreApi<Record<string, ServerHistory | undefined>>
  markSeen: (serverId: string, tasks: DownloadTask[]) => void
}

export function createDownloadHistory(deps: CoreDeps): DownloadHistory {
  const { storageRegistry, toasts, servers, identities } = deps
  const store: DownloadHistory['store'] = createStore(() => ({}))
  const stored = storageRegistry.register({
    key: 'downloadHistory',
    label: 'record of seen downloads',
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

  servers.onDiscardWork(forget)
  identities.onChanged(forget)

  return {
    store,

    markSeen(serverId, tasks) {
      const seenUpTo = latestCompletion(tasks)
      if (seenUpTo > (store.getState()[serverId]?.seenUpTo ?? -1)) change(serverId, { seenUpTo })
    },
  }
}
