import { useMutation, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query'

import { useCore } from '@/context/useCore'
import type { SharedLinkList } from '@/types/sharedLinks'

const linksKey = (serverId: string) => [serverId, 'sharedLinks']

export function useSharedLinks(serverId: string): UseQueryResult<SharedLinkList> {
  const { connections } = useCore()
  return useQuery({
    queryKey: linksKey(serverId),
    queryFn: () => connections.clientFor(serverId).listSharedLinks(),
    // An old list would hide a link that has been made public since.
    gcTime: 0,
  })
}

export function useRevokeLink(serverId: string): (id: string) => Promise<void> {
  const { connections } = useCore()
  const queryClient = useQueryClient()
  const { mutateAsync } = useMutation({
    mutationFn: (id: string) => connections.clientFor(serverId).revokeSharedLink(id),
    onSettled: () => queryClient.invalidateQueries({ queryKey: linksKey(serverId) }),
  })
  return mutateAsync
}
