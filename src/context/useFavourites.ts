import { useStore } from 'zustand'

import type { Favourite } from '@/types/favourites'

import { useCore } from './useCore'

/** The favourites as they were last read. This sends no request. */
export function useFavourites(serverId: string): Favourite[] {
  return useStore(useCore().favourites.store, (byServer) => byServer[serverId]) ?? []
}
