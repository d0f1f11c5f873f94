import {
  type QueryClient,
  type QueryKey,
  queryOptions,
  useQueries,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query'
import { useEffect } from 'react'
import { useStore } from 'zustand'
import { useShallow } from 'zustand/react/shallow'

import { useCore } from '@/context/useCore'
import { hasKind, needsUser } from '@/lib/api/nasError'
import { isActive, isComplete } from '@/lib/downloadStation/taskRules'
import { mergeTasks } from '@/lib/downloadStation/taskView'
import type { CoreDeps } from '@/stores/coreDeps'
import type { TaskLists } from '@/stores/downloadStation/taskLists'
import type { ServerTask } from '@/types/downloadStation'

export const POLL_INTERVAL_MS = 3000
const HIDDEN_POLL_INTERVAL_MS = 60_000

/** One server's tasks. It has neither tasks nor an error while the first poll is under way. */
export interface TaskListing {
  serverId: string
  /** From the last poll that worked. */
  tasks?: ServerTask[]
  unreadableCount?: number
  error?: unknown
}

interface TaskListings {
  /** The same array until a poll ends, so that nothing is sorted again in between. */
  listings: TaskListing[]
  refresh: () => Promise<unknown>
}

/** Each server is polled by itself, so that an unreachable one does not delay the others. */
export function useTaskLists(serverIds: string[], isVisible: boolean): TaskListings {
  const core = useCore()
  const { downloadStation } = core
  const client = useQueryClient()
  const results = useQueries({
    queries: serverIds.map((id) => ({ ...taskQuery(core, id), enabled: isVisible })),
  })
  const listingsOf = useShallow((all: typeof results) => all.flatMap(({ data }) => data ?? []))
  const listings = listingsOf(results)

  useEffect(() => {
    if (!isVisible) return
    listings.forEach(
      ({ serverId, tasks }) => tasks && downloadStation.seenTasks.markSeen(serverId, tasks),
    )
  }, [downloadStation, isVisible, listings])

  // The poll that follows a failure is what shows its error.
  const refreshOne = (serverId: string) =>
    downloadStation.lists
      .readAfresh(serverId)
      .catch(
        () =>
          void client.refetchQueries({ queryKey: tasksKey(serverId) }, { cancelRefetch: false }),
      )
  return { listings, refresh: () => Promise.race(serverIds.map(refreshOne)) }
}

/**
 * How many of a server's tasks have finished since the user last saw its list. It asks once a
 * minute while a task is active, and never asks a server whose list the user has not opened.
 */
export function useNewlyFinishedCount(serverId: string): number {
  const core = useCore()
  const { downloadStation } = core
  const seenUpTo = useStore(downloadStation.seenTasks.store, (all) => all[serverId]?.seenUpTo)
  const { data: count = 0 } = useQuery({
    ...taskQuery(core, serverId),
    enabled: seenUpTo !== undefined,
    staleTime: HIDDEN_POLL_INTERVAL_MS,
    refetchInterval: ({ state: { data } }) =>
      !!data?.tasks?.some(isActive) && !needsUser(data.error) && HIDDEN_POLL_INTERVAL_MS,
    select: ({ tasks = [] }) =>
      tasks.filter((task) => isComplete(task) && task.completedAt > (seenUpTo ?? Infinity)).length,
  })
  return count
}

/** Puts each list that an action reads into the cache, so that it shows before the next poll. */
export function cacheTaskLists(client: QueryClient, lists: TaskLists): () => void {
  return lists.onRead(({ serverId, tasks, unreadableCount }) => {
    // A poll that began before the action would bring the old list back.
    void client.cancelQueries({ queryKey: tasksKey(serverId) })
    client.setQueryData<TaskListing>(tasksKey(serverId), (known) => ({
      serverId,
      unreadableCount,
      tasks: mergeTasks(serverId, tasks, known?.tasks),
    }))
  })
}

function taskQuery({ connections, diagnostics }: CoreDeps, serverId: string) {
  return queryOptions<TaskListing>({
    queryKey: tasksKey(serverId),
    initialData: { serverId },
    initialDataUpdatedAt: 0,
    // A failure is part of the listing, since it decides whether the old tasks stay in view.
    async queryFn({ client, queryKey, signal }) {
      const known = client.getQueryData<TaskListing>(queryKey)?.tasks
      try {
        const { tasks, unreadableCount } = await connections
          .clientFor(serverId)
          .readTaskList({ signal })
        return { serverId, unreadableCount, tasks: mergeTasks(serverId, tasks, known) }
      } catch (error) {
        diagnostics.recordUnexpected(error)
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
