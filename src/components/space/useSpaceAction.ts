import type { Action } from '@/components/common/ActionSheet'
import { useRootNavigation } from '@/context/useRootNavigation'

export function useSpaceAction(serverId: string): (path: string, volumeName?: string) => Action {
  const navigation = useRootNavigation()
  return (path, volumeName) => ({
    glyph: 'space',
    label: 'What takes the space?',
    isUnderMore: true,
    onPress: () => navigation.navigate('Space', { serverId, path, volumeName }),
  })
}
