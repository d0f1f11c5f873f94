import { useQuery, type UseQueryResult } from '@tanstack/react-query'

import { useCore } from '@/context/useCore'
import type { SpeedLimits } from '@/types/downloadStation'

/** Null for an account that may not set them. */
export function useSpeedLimits(serverId: string): UseQueryResult<SpeedLimits | null> {
  const { connections } = useCore()
  return useQuery({
    queryKey: [serverId, 'speedLimits'],
    queryFn: () => connections.clientFor(serverId).readSpeedLimits(),
    gcTime: 0,
  })
}
