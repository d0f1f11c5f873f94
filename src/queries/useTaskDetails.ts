import {
  keepPreviousData,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query'
import { useEffect } from 'react'

import { useCore } from '@/context/useCore'
import { hasKind } from '@/lib/api/nasError'
import { isActive } from '@/lib/downloadStation/taskRules'
import type { DetailedTask, ServerTask } from '@/types/downloadStation'
import type { TorrentFileList } from '@/types/taskDetails'

import { POLL_INTERVAL_MS } from './useTaskLists'

// A longer list of files is asked for less often, so that it costs no more a minute than this many.
const FILES_PER_POLL = 500

export function useTaskDetails(
  serverId: string,
  id: string,
  isVisible: boolean,
): UseQueryResult<DetailedTask> {
  const { connections, downloadStation } = useCore()
  const client = useQueryClient()

  // The list that an action reads is newer than the last poll.
  useEffect(
    () =>
      downloadStation.lists.onRead((list) => {
        const listed = list.serverId === serverId && list.tasks.find((task) => task.id === id)
        if (!listed) return
        client.setQueryData<DetailedTask>(
          [serverId, 'task', id],
          (known) => known && { ...known, ...listed },
        )
      }),
    [client, downloadStation, serverId, id],
  )

  return useQuery({
    queryKey: [serverId, 'task', id],
    queryFn: ({ signal }) => connections.clientFor(serverId).readTask(id, signal),
    enabled: isVisible,
    gcTime: 0,
    refetchInterval: ({ state }) =>
      !hasKind(state.error, 'notFound', 'noPermission', 'signInFailed') && POLL_INTERVAL_MS,
  })
}

export function useTorrentFiles(
  task: ServerTask,
  isVisible: boolean,
): UseQueryResult<TorrentFileList> {
  const { connections } = useCore()
  const { serverId, id, status } = task
  return useQuery({
    queryKey: [serverId, 'torrentFiles', id, status],
    queryFn: ({ signal }) => connections.clientFor(serverId).listTorrentFiles(id, signal),
    enabled: isVisible,
    gcTime: 0,
    placeholderData: keepPreviousData,
    refetchInterval: ({ state }) =>
      isActive(task) &&
      POLL_INTERVAL_MS * Math.max((state.data?.files.length ?? 0) / FILES_PER_POLL, 1),
  })
}

/** False until the NAS has said so. Only a waiting task gives a reason to ask. */
export function useLacksDefaultFolder({ serverId, status }: ServerTask): boolean {
  const { connections } = useCore()
  const { data } = useQuery({
    queryKey: [serverId, 'defaultTaskFolder'],
    queryFn: () => connections.clientFor(serverId).defaultTaskFolder(),
    enabled: status === 'waiting',
    gcTime: 0,
    refetchInterval: ({ state }) => state.data === null && POLL_INTERVAL_MS,
  })
  return data === null
}
