import { useCore } from '@/context/useCore'
import { useRootNavigation } from '@/context/useRootNavigation'
import { fileKindOf } from '@/lib/files/fileKinds'
import type { FileEntry } from '@/types/files'

/** Opens a downloaded item in the app's own viewer for its kind, or else in the system's. */
export function useOpenOnPhone(): (entry: FileEntry) => void {
  const { services, phoneFiles, music, toasts } = useCore()
  const navigation = useRootNavigation()

  return (entry) => {
    switch (fileKindOf(entry)) {
      case 'folder':
        return navigation.navigate('PhoneFolder', { path: entry.path })
      case 'video':
        return navigation.navigate('Player', { serverId: null, entry })
      case 'audio':
        return music.playFolder(phoneFiles.source, entry)
      case 'image':
      case 'text':
        return navigation.navigate('PhonePreview', { entry })
      default:
        return services.fileDialogs.view(entry.path).catch(toasts.showError)
    }
  }
}
