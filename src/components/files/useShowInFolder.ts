import { StackActions } from '@react-navigation/native'
import { useQueryClient } from '@tanstack/react-query'

import { useRootNavigation } from '@/context/useRootNavigation'
import { parentOf } from '@/lib/files/paths'
import { listingsWithin } from '@/queries/useFolder'
import type { ServerPath } from '@/types/files'
import type { RootRoutes } from '@/types/navigation'

/** Opens an item's folder over the current screen, at that item. The active server stays. */
export function useShowInFolder(): (item: ServerPath) => void {
  const navigation = useRootNavigation()
  const queryClient = useQueryClient()

  return ({ serverId, path }) => {
    const folder: RootRoutes['ShownFolder'] = { serverId, path: parentOf(path), markedPath: path }
    // The item may have arrived since its folder was last listed.
    void queryClient.invalidateQueries(listingsWithin(folder))
    navigation.dispatch(StackActions.push('ShownFolder', folder))
  }
}
