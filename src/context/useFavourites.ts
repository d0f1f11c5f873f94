import { useStore } from 'zustand'

import type { Favourite } from '@/types/favourites'

import { useCore } from './useCore'

/** As last read. It asks the NAS nothing. */
export function useFavourites(serverId: string): Favourite[] {
  return useStore(useCore().favourites.store, (byServer) => byServer[serverId]) ?? []
}
