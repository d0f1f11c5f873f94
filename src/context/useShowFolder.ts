import { pathWithAncestors } from '@/lib/files/paths'
import type { ServerPath } from '@/types/files'

import { useCore } from './useCore'
import { useRootNavigation } from './useRootNavigation'

/** Opens a folder of any server from anywhere, with its parents behind it for Back. */
export function useShowFolder(): (folder: ServerPath) => void {
  const core = useCore()
  const navigation = useRootNavigation()

  return (folder) => {
    const routes = routesDownTo(folder)
    core.activateServer(folder.serverId)
    navigation.navigate('Main', { screen: 'Files', params: { state: { routes } } }, { pop: true })
  }
}

/** The routes of the Files tab, from the shared folders to this one. */
export function routesDownTo({
  serverId,
  path,
}: ServerPath): { name: 'Folder'; params: ServerPath }[] {
  return pathWithAncestors(path).map((step) => ({
    name: 'Folder',
    params: { serverId, path: step },
  }))
}
