import type { NativeStackScreenProps } from '@react-navigation/native-stack'
import { StyleSheet, View } from 'react-native'

import GlyphButton from '@/components/common/GlyphButton'
import Screen from '@/components/common/Screen'
import AddMenuButton from '@/components/files/actions/AddMenuButton'
import { useOpenFile } from '@/components/files/actions/useOpenFile'
import FolderBars from '@/components/files/FolderBars'
import FolderContent from '@/components/files/FolderContent'
import FolderToolbar from '@/components/files/FolderToolbar'
import { useSelection } from '@/components/files/selection/useSelection'
import ServerBar from '@/components/shell/ServerBar'
import ServerContent from '@/components/shell/ServerContent'
import { useRootNavigation } from '@/context/useRootNavigation'
import { ROOT, segmentsOf } from '@/lib/files/paths'
import type { FileEntry, ServerPath } from '@/types/files'
import type { FilesRoutes } from '@/types/navigation'

type Props = NativeStackScreenProps<FilesRoutes, 'Folder'>

/** One folder. Its parents lie under it in the stack, each at its own scroll position. */
export default function FolderScreen({ route, navigation }: Props) {
  const folder = route.params
  const selection = useSelection(folder.serverId)
  const openFile = useOpenFile(folder.serverId)

  function open(entry: FileEntry): void {
    if (entry.isDir) navigation.navigate('Folder', { ...folder, path: entry.path })
    else openFile(entry)
  }

  function goUpTo(ancestor: string): void {
    const levels = segmentsOf(folder.path).length - segmentsOf(ancestor).length
    if (levels > 0) navigation.pop(levels)
  }

  return (
    <Screen>
      <ServerBar onBack={folder.path === ROOT ? undefined : navigation.goBack}>
        <FolderButtons folder={folder} />
      </ServerBar>
      <ServerContent serverId={folder.serverId}>
        <FolderToolbar path={folder.path} onChoose={goUpTo} />
        <View style={styles.rows}>
          <FolderContent folder={folder} selection={selection} onOpen={open} />
          <AddMenuButton folder={folder} selection={selection} />
        </View>
        <FolderBars folder={folder} selection={selection} />
      </ServerContent>
    </Screen>
  )
}

interface FolderButtonsProps {
  folder: ServerPath
}

/** A folder's buttons in the header. Links belong to the whole server, so only its root has them. */
function FolderButtons({ folder }: FolderButtonsProps) {
  const navigation = useRootNavigation()
  const showLinks = () => navigation.navigate('SharedLinks', { serverId: folder.serverId })
  return (
    <>
      {folder.path === ROOT && (
        <GlyphButton glyph="link" label="Shared links" onPress={showLinks} />
      )}
      <GlyphButton
        glyph="search"
        label="Search"
        onPress={() => navigation.navigate('Search', folder)}
      />
    </>
  )
}

const styles = StyleSheet.create({
  rows: { flex: 1 },
})
