import { type QueryKey, queryOptions, useQueries, useQueryClient } from '@tanstack/react-query'
import { useEffect } from 'react'

import { useCore } from '@/context/useCore'
import { hasKind } from '@/lib/api/nasError'
import type { Connections } from '@/stores/connectionsStore'
import type { DownloadTask, ServerTask } from '@/types/downloads'

const POLL_INTERVAL_MS = 3000

/** One server's tasks. It has neither tasks nor an error while the first poll is under way. */
export interface TaskListing {
  serverId: string
  /** From the last poll that worked. */
  tasks?: ServerTask[]
  error?: unknown
}

interface TaskListings {
  listings: TaskListing[]
  refresh: () => Promise<unknown>
}

/** Each server is polled by itself, so that a dead one delays no other. */
export function useTaskLists(serverIds: string[], isVisible: boolean): TaskListings {
  const { connections, downloads } = useCore()
  const client = useQueryClient()
  const listings = useQueries({
    queries: serverIds.map((id) => ({ ...taskQuery(connections, id), enabled: isVisible })),
    combine: (results) => results.map(({ data }, index) => data ?? { serverId: serverIds[index] }),
  })

  useEffect(
    () =>
      downloads.lists.onRead(({ serverId, tasks }) => {
        // A poll that began before the action would bring the old list back.
        void client.cancelQueries({ queryKey: tasksKey(serverId) })
        client.setQueryData(tasksKey(serverId), toListing(serverId, tasks))
      }),
    [client, downloads],
  )

  const refreshOne = (serverId: string) =>
    client.refetchQueries({ queryKey: tasksKey(serverId) }, { cancelRefetch: false })
  return { listings, refresh: () => Promise.race(serverIds.map(refreshOne)) }
}

function taskQuery(connections: Connections, serverId: string) {
  return queryOptions({
    queryKey: tasksKey(serverId),
    // A failure is data here. React Query would clear it at each poll, and the screen would blink.
    async queryFn({ client, queryKey, signal }): Promise<TaskListing> {
      try {
        return toListing(serverId, await connections.clientFor(serverId).listTasks(signal))
      } catch (error) {
        const isGone = hasKind(error, 'unavailable', 'noPermission')
        const previous = isGone ? undefined : client.getQueryData<TaskListing>(queryKey)
        return { serverId, tasks: previous?.tasks, error }
      }
    },
    refetchInterval: ({ state }) =>
      hasKind(state.data?.error, 'noPermission', 'signInFailed') ? false : POLL_INTERVAL_MS,
  })
}

function tasksKey(serverId: string): QueryKey {
  return [serverId, 'tasks']
}

function toListing(serverId: string, tasks: DownloadTask[]): TaskListing {
  return { serverId, tasks: tasks.map((task) => ({ ...task, serverId })) }
}
