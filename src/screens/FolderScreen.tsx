import { useFocusEffect } from '@react-navigation/native'
import type { NativeStackScreenProps } from '@react-navigation/native-stack'
import { useCallback } from 'react'

import GlyphButton from '@/components/common/GlyphButton'
import Screen from '@/components/common/Screen'
import FolderView from '@/components/files/FolderView'
import RootShortcuts from '@/components/files/root/RootShortcuts'
import ServerBar from '@/components/shell/ServerBar'
import { useCore } from '@/context/useCore'
import { useRootNavigation } from '@/context/useRootNavigation'
import { quoteName } from '@/lib/files/describeEntry'
import { parentOf, ROOT, segmentsOf } from '@/lib/files/paths'
import type { FilesRoutes } from '@/types/navigation'

type Props = NativeStackScreenProps<FilesRoutes, 'Folder'>

/** One folder. Its parents lie under it in the stack, each at its own scroll position. */
export default function FolderScreen({ route, navigation }: Props) {
  const folder = route.params
  const { places, folderChanges, toasts } = useCore()
  const rootNavigation = useRootNavigation()
  useFocusEffect(useCallback(() => places.rememberFolder(folder), [places, folder]))

  function goUpTo(ancestor: string): void {
    navigation.pop(segmentsOf(folder.path).length - segmentsOf(ancestor).length)
  }

  function leaveMissingFolder(): void {
    toasts.show(`${quoteName(folder.path)} is no longer there.`)
    navigation.pop()
    folderChanges.emit({ ...folder, path: parentOf(folder.path) })
  }

  const isRoot = folder.path === ROOT
  const search = () => rootNavigation.navigate('Search', folder)
  return (
    <Screen>
      <FolderView
        folder={folder}
        renderHeader={(toolbar) => (
          <>
            <ServerBar onBack={isRoot ? undefined : navigation.goBack}>
              {toolbar}
              <GlyphButton glyph="search" label="Search" onPress={search} />
            </ServerBar>
            {isRoot && <RootShortcuts serverId={folder.serverId} />}
          </>
        )}
        onOpenFolder={(path) => navigation.navigate('Folder', { ...folder, path })}
        onGoUp={goUpTo}
        onMissing={isRoot ? undefined : leaveMissingFolder}
      />
    </Screen>
  )
}
