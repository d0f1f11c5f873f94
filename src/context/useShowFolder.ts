import { pathWithAncestors } from '@/lib/files/paths'
import type { ServerPath } from '@/types/files'

import { useCore } from './useCore'
import { useRootNavigation } from './useRootNavigation'

/** Opens a folder of any server from anywhere, with its parents behind it for Back. */
export function useShowFolder(): (folder: ServerPath) => void {
  const core = useCore()
  const navigation = useRootNavigation()

  return ({ serverId, path }) => {
    const routes = pathWithAncestors(path).map((step) => ({
      name: 'Folder' as const,
      params: { serverId, path: step },
    }))
    core.activateServer(serverId)
    navigation.navigate('Main', { screen: 'Files', params: { state: { routes } } }, { pop: true })
  }
}
