import type { Action } from '@/components/common/ActionSheet'
import { useOpenFile } from '@/components/files/actions/useOpenFile'
import { useShowInFolder } from '@/components/files/useShowInFolder'
import { useRootNavigation } from '@/context/useRootNavigation'
import type { FileEntry } from '@/types/files'

interface HitActions {
  open: (entry: FileEntry) => void
  showActionFor: (entry: FileEntry) => Action
}

/** Folders open over the results, so that Back returns to them. */
export function useHitActions(serverId: string): HitActions {
  const navigation = useRootNavigation()
  const openFile = useOpenFile(serverId)
  const showInFolder = useShowInFolder()
  return {
    open(entry) {
      if (entry.isDir) navigation.navigate('ShownFolder', { serverId, path: entry.path })
      else openFile(entry)
    },
    showActionFor: ({ path }) => ({
      glyph: 'folderOpen',
      label: 'Show in folder',
      group: 'organise',
      onPress: () => showInFolder({ serverId, path }),
    }),
  }
}
