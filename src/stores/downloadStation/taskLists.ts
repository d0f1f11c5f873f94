import { attemptAsync } from 'es-toolkit'

import { createEmitter, type Emitter } from '@/lib/emitter'
import type { CoreDeps } from '@/stores/coreDeps'
import type { DownloadTask } from '@/types/downloadStation'

interface TaskList {
  serverId: string
  tasks: DownloadTask[]
}

/** The lists that actions read between polls. The screen shows each one at once. */
export interface TaskLists {
  read: (serverId: string) => Promise<DownloadTask[]>
  /** For after a write, whose result stands even if the list cannot be had. It is then null. */
  tryRead: (serverId: string) => Promise<DownloadTask[] | null>
  onRead: Emitter<TaskList>['subscribe']
}

export function createTaskLists({ connections, lifecycle }: CoreDeps): TaskLists {
  const lists = createEmitter<TaskList>()

  async function read(serverId: string): Promise<DownloadTask[]> {
    const tasks = await connections.clientFor(serverId).listTasks(lifecycle.signal)
    lists.emit({ serverId, tasks })
    return tasks
  }

  return {
    read,
    async tryRead(serverId) {
      const [, tasks] = await attemptAsync(() => read(serverId))
      return tasks
    },
    onRead: lists.subscribe,
  }
}
