import type { NativeStackScreenProps } from '@react-navigation/native-stack'

import GlyphButton from '@/components/common/GlyphButton'
import Screen from '@/components/common/Screen'
import FolderView from '@/components/files/FolderView'
import OnThisPhoneRow from '@/components/phone/OnThisPhoneRow'
import ServerBar from '@/components/shell/ServerBar'
import { useRootNavigation } from '@/context/useRootNavigation'
import { ROOT, segmentsOf } from '@/lib/files/paths'
import type { ServerPath } from '@/types/files'
import type { FilesRoutes } from '@/types/navigation'

type Props = NativeStackScreenProps<FilesRoutes, 'Folder'>

/** One folder. Its parents lie under it in the stack, each at its own scroll position. */
export default function FolderScreen({ route, navigation }: Props) {
  const folder = route.params

  function goUpTo(ancestor: string): void {
    navigation.pop(segmentsOf(folder.path).length - segmentsOf(ancestor).length)
  }

  return (
    <Screen>
      <ServerBar onBack={folder.path === ROOT ? undefined : navigation.goBack}>
        <FolderButtons folder={folder} />
      </ServerBar>
      {folder.path === ROOT && <OnThisPhoneRow />}
      <FolderView
        folder={folder}
        onOpenFolder={(path) => navigation.navigate('Folder', { ...folder, path })}
        onGoUp={goUpTo}
      />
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
