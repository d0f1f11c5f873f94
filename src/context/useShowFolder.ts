import { trailTo } from '@/lib/files/paths'
import type { Place } from '@/types/files'

import { useCore } from './useCore'
import { useRootNavigation } from './useRootNavigation'

/** Opens a folder of any server from anywhere, with its parents behind it for Back. */
export function useShowFolder(): (folder: Place) => void {
  const core = useCore()
  const navigation = useRootNavigation()

  return ({ serverId, path }) => {
    const routes = trailTo(path).map((step) => ({
      name: 'Folder' as const,
      params: { serverId, path: step },
    }))
    core.activateServer(serverId)
    navigation.navigate('Main', { screen: 'Files', params: { state: { routes } } }, { pop: true })
  }
}
