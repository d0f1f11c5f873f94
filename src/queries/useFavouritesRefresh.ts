import { useQuery } from '@tanstack/react-query'

import { useCore } from '@/context/useCore'
import { isConnectionError } from '@/lib/api/nasError'
import { describeError } from '@/lib/errors'
import { describeUnreadable } from '@/lib/format'

/** Reads the favourites again whenever they come into view. Returns what went wrong, in words. */
export function useFavouritesRefresh(serverId: string, isVisible: boolean): string | null {
  const { favourites } = useCore()
  const { data, error } = useQuery({
    queryKey: [serverId, 'favourites'],
    queryFn: () => favourites.refresh(serverId),
    enabled: isVisible,
  })
  // The banner already explains a server that cannot be reached.
  if (isConnectionError(error)) return null
  if (error) return `Could not read the favourites. ${describeError(error)}`
  return describeUnreadable(data?.unreadableCount ?? 0, 'favourite')
}
