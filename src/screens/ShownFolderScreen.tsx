import type { NativeStackScreenProps } from '@react-navigation/native-stack'

import Screen from '@/components/common/Screen'
import TopBar from '@/components/common/TopBar'
import FolderView from '@/components/files/FolderView'
import TransfersButton from '@/components/transfers/TransfersButton'
import { useServer } from '@/context/useServers'
import type { RootRoutes } from '@/types/navigation'

type Props = NativeStackScreenProps<RootRoutes, 'ShownFolder'>

/** A folder of any server, outside the Files tab, so that Back returns to what led there. */
export default function ShownFolderScreen({ route, navigation }: Props) {
  const { markedPath, ...folder } = route.params
  const server = useServer(folder.serverId)
  return (
    <Screen>
      <FolderView
        renderHeader={(toolbar) => (
          <TopBar title={server?.name ?? 'No server'} onBack={navigation.goBack}>
            {toolbar}
            <TransfersButton />
          </TopBar>
        )}
        folder={folder}
        markedPath={markedPath}
        onOpenFolder={(path) => navigation.push('ShownFolder', { ...folder, path })}
        onGoUp={(path) => navigation.replace('ShownFolder', { ...folder, path })}
      />
    </Screen>
  )
}
