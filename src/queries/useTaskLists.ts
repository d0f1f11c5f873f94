import { type QueryKey, queryOptions, useQueries, useQueryClient } from '@tanstack/react-query'
import { useEffect } from 'react'
import { useShallow } from 'zustand/react/shallow'

import { useCore } from '@/context/useCore'
import { hasKind } from '@/lib/api/nasError'
import { mergeTasks } from '@/lib/downloadStation/taskView'
import type { Connections } from '@/stores/servers/connectionsStore'
import type { ServerTask } from '@/types/downloadStation'

const POLL_INTERVAL_MS = 3000

/** One server's tasks. It has neither tasks nor an error while the first poll is under way. */
export interface TaskListing {
  serverId: string
  /** From the last poll that worked. */
  tasks?: ServerTask[]
  error?: unknown
}

interface TaskListings {
  /** The same array until a poll ends, so that nothing is sorted again in between. */
  listings: TaskListing[]
  refresh: () => Promise<unknown>
}

/** Each server is polled by itself, so that an unreachable one does not delay the others. */
export function useTaskLists(serverIds: string[], isVisible: boolean): TaskListings {
  const { connections, downloadStation } = useCore()
  const client = useQueryClient()
  const results = useQueries({
    queries: serverIds.map((id) => ({ ...taskQuery(connections, id), enabled: isVisible })),
  })
  const listingsOf = useShallow((all: typeof results) => all.flatMap(({ data }) => data ?? []))

  useEffect(
    () =>
      downloadStation.lists.onRead(({ serverId, tasks }) => {
        // A poll that began before the action would bring the old list back.
        void client.cancelQueries({ queryKey: tasksKey(serverId) })
        client.setQueryData<TaskListing>(tasksKey(serverId), (known) => ({
          serverId,
          tasks: mergeTasks(serverId, tasks, known?.tasks),
        }))
      }),
    [client, downloadStation],
  )

  const refreshOne = (serverId: string) =>
    client.refetchQueries({ queryKey: tasksKey(serverId) }, { cancelRefetch: false })
  return { listings: listingsOf(results), refresh: () => Promise.race(serverIds.map(refreshOne)) }
}

function taskQuery(connections: Connections, serverId: string) {
  return queryOptions<TaskListing>({
    queryKey: tasksKey(serverId),
    initialData: { serverId },
    // A failure is part of the listing, since it decides whether the old tasks stay in view.
    async queryFn({ client, queryKey, signal }) {
      const known = client.getQueryData<TaskListing>(queryKey)?.tasks
      try {
        const tasks = await connections.clientFor(serverId).listTasks(signal)
        return { serverId, tasks: mergeTasks(serverId, tasks, known) }
      } catch (error) {
        const isGone = hasKind(error, 'unavailable', 'noPermission')
        return { serverId, tasks: isGone ? undefined : known, error }
      }
    },
    // React Query's own merge goes by position, and takes far longer on a long list.
    structuralSharing: false,
    refetchInterval: ({ state }) =>
      hasKind(state.data?.error, 'noPermission', 'signInFailed') ? false : POLL_INTERVAL_MS,
  })
}

function tasksKey(serverId: string): QueryKey {
  return [serverId, 'tasks']
}
