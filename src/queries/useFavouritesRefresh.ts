import { useQuery } from '@tanstack/react-query'

import { useCore } from '@/context/useCore'

/** Reads the favourites again whenever they come into view. Returns why that failed. */
export function useFavouritesRefresh(serverId: string, isVisible: boolean): Error | null {
  const { favourites } = useCore()
  const { error } = useQuery({
    queryKey: [serverId, 'favourites'],
    queryFn: () => favourites.refresh(serverId),
    enabled: isVisible,
  })
  return error
}
