import type { NativeStackScreenProps } from '@react-navigation/native-stack'

import Screen from '@/components/common/Screen'
import FolderContent from '@/components/files/FolderContent'
import FolderToolbar from '@/components/files/FolderToolbar'
import ServerBar from '@/components/shell/ServerBar'
import ServerContent from '@/components/shell/ServerContent'
import { ROOT, segmentsOf } from '@/lib/files/paths'
import type { FileEntry } from '@/types/files'
import type { FilesRoutes } from '@/types/routes'

type Props = NativeStackScreenProps<FilesRoutes, 'Folder'>

/** One folder. Its parents lie under it in the stack, each at its own scroll position. */
export default function FolderScreen({ route, navigation }: Props) {
  const folder = route.params

  function open(entry: FileEntry): void {
    if (entry.isDir) navigation.navigate('Folder', { ...folder, path: entry.path })
  }

  function goUpTo(ancestor: string): void {
    const levels = segmentsOf(folder.path).length - segmentsOf(ancestor).length
    if (levels > 0) navigation.pop(levels)
  }

  return (
    <Screen>
      <ServerBar onBack={folder.path === ROOT ? undefined : navigation.goBack} />
      <ServerContent serverId={folder.serverId}>
        <FolderToolbar path={folder.path} onChoose={goUpTo} />
        <FolderContent folder={folder} onOpen={open} />
      </ServerContent>
    </Screen>
  )
}
