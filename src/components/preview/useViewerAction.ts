import type { Action } from '@/components/common/ActionSheet'
import { usePlayMusic } from '@/components/music/usePlayMusic'
import { useCore } from '@/context/useCore'
import { useRootNavigation } from '@/context/useRootNavigation'
import { fileKindOf } from '@/lib/files/fileKinds'
import type { FileEntry } from '@/types/files'

import { useDocumentSheet } from './useDocumentSheet'

/** Gives the way to see a file inside the app, if its kind has one. That makes it a recent file. */
export function useViewerAction(serverId: string): (entry: FileEntry) => Action | undefined {
  const { previews, places } = useCore()
  const navigation = useRootNavigation()
  const playMusic = usePlayMusic(previews.sourceFor(serverId))
  const openDocument = useDocumentSheet(serverId)

  return (entry) => {
    const remembering = (open: () => void) => () => {
      places.rememberFile(serverId, entry)
      open()
    }
    const play = (open: () => void): Action => ({
      glyph: 'play',
      label: 'Play',
      onPress: remembering(open),
    })
    const preview = (open: () => void): Action => ({
      glyph: 'show',
      label: 'Preview',
      onPress: remembering(open),
    })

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
