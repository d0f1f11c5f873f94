import type { Action } from '@/components/common/ActionSheet'
import { useRootNavigation } from '@/context/useRootNavigation'
import { fileKindOf } from '@/lib/files/fileKinds'
import { hasPreview } from '@/lib/preview/previewLimits'
import type { FileEntry } from '@/types/files'

/** Gives the way to see a file inside the app, if its kind has one. */
export function useViewerAction(serverId: string): (entry: FileEntry) => Action | undefined {
  const navigation = useRootNavigation()
  return (entry) => {
    const params = { serverId, entry }
    if (fileKindOf(entry) === 'video') {
      return { glyph: 'play', label: 'Play', onPress: () => navigation.navigate('Player', params) }
    }
    if (!hasPreview(entry)) return undefined
    return {
      glyph: 'show',
      label: 'Preview',
      onPress: () => navigation.navigate('Preview', params),
    }
  }
}
