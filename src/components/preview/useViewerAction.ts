import type { Action } from '@/components/common/ActionSheet'
import { usePlayMusic } from '@/components/music/usePlayMusic'
import { useCore } from '@/context/useCore'
import { useRootNavigation } from '@/context/useRootNavigation'
import { fileKindOf } from '@/lib/files/fileKinds'
import type { FileEntry } from '@/types/files'

import { useDocumentSheet } from './useDocumentSheet'

const play = (onPress: () => void): Action => ({ glyph: 'play', label: 'Play', onPress })
const preview = (onPress: () => void): Action => ({ glyph: 'show', label: 'Preview', onPress })

/** Gives the way to see a file inside the app, if its kind has one. */
export function useViewerAction(serverId: string): (entry: FileEntry) => Action | undefined {
  const { previews } = useCore()
  const navigation = useRootNavigation()
  const playMusic = usePlayMusic(previews.sourceFor(serverId))
  const openDocument = useDocumentSheet(serverId)

  return (entry) => {
    switch (fileKindOf(entry)) {
      case 'video':
        return play(() => navigation.navigate('Player', { serverId, entry }))
      case 'audio':
        return play(() => playMusic(entry))
      case 'image':
      case 'text':
        return preview(() => navigation.navigate('Preview', { serverId, entry }))
      case 'document':
        return preview(() => openDocument(entry))
      default:
        return undefined
    }
  }
}
