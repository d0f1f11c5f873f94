import { omit } from 'es-toolkit'
import * as v from 'valibot'
import { createStore, type StoreApi } from 'zustand/vanilla'

import { latestCompletion } from '@/lib/downloadStation/taskRules'
import type { CoreDeps } from '@/stores/coreDeps'
import type { DownloadTask } from '@/types/downloadStation'

const markSchema = v.object({
  /** When the last task that the user has seen finished did so, by the NAS's clock. */
  seenUpTo: v.optional(v.number()),
})

type SeenMark = v.InferOutput<typeof markSchema>

/** Which of each server's finished tasks the user has seen. The tab's badge counts the others. */
export interface SeenTasks {
  /** By server id. */
  store: StoreApi<Record<string, SeenMark | undefined>>
  markSeen: (serverId: string, tasks: DownloadTask[]) => void
}

export function createSeenTasks(deps: CoreDeps): SeenTasks {
  const { storageRegistry, toasts, servers, identities } = deps
  const store: SeenTasks['store'] = createStore(() => ({}))
  const stored = storageRegistry.register({
    key: 'downloadHistory',
    label: 'record of seen downloads',
    version: 1,
    schema: v.record(v.string(), v.optional(markSchema)),
    onLoad: (marks) => store.setState(marks),
  })

  function save(marks: Record<string, SeenMark | undefined>): void {
    store.setState(marks, true)
    stored.save(marks).catch(toasts.showError)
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
      const before = store.getState()[serverId]?.seenUpTo
      if (before === undefined || seenUpTo > before) {
        save({ ...store.getState(), [serverId]: { seenUpTo } })
      }
    },
  }
}
