import { attemptAsync } from 'es-toolkit'

import { createEmitter, type Emitter } from '@/lib/emitter'
import type { CoreDeps } from '@/stores/coreDeps'
import type { TaskList } from '@/types/downloadStation'

type ServerTaskList = TaskList & { serverId: string }

/** The lists that actions read between polls. The screen shows each one at once. */
export interface TaskLists {
  read: (serverId: string) => Promise<TaskList>
  /** For after a write, whose result stands even if the list cannot be had. It is then null. */
  tryRead: (serverId: string) => Promise<TaskList | null>
  /** Also picks up what a poll does not ask for, such as a destination that was changed in DSM. */
  readAfresh: (serverId: string) => Promise<TaskList>
  onRead: Emitter<ServerTaskList>['subscribe']
}

export function createTaskLists({ connections, lifecycle }: CoreDeps): TaskLists {
  const lists = createEmitter<ServerTaskList>()

  async function read(serverId: string, afresh = false): Promise<TaskList> {
    const client = connections.clientFor(serverId)
    const list = await client.readTaskList({ afresh, signal: lifecycle.signal })
    lists.emit({ ...list, serverId })
    return list
  }

  return {
    read,
    readAfresh: (serverId) => read(serverId, true),
    async tryRead(serverId) {
      const [, list] = await attemptAsync(() => read(serverId))
      return list
    },
    onRead: lists.subscribe,
  }
}
