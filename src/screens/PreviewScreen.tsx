import type { NativeStackScreenProps } from '@react-navigation/native-stack'

import Screen from '@/components/common/Screen'
import ViewerBar from '@/components/player/ViewerBar'
import PhotoViewer from '@/components/preview/PhotoViewer'
import TextPreview from '@/components/preview/TextPreview'
import ServerContent from '@/components/shell/ServerContent'
import { fileKindOf } from '@/lib/files/fileKinds'
import type { RootRoutes } from '@/types/navigation'

type Props = NativeStackScreenProps<RootRoutes, 'Preview'>

export default function PreviewScreen({ route }: Props) {
  const { serverId, entry } = route.params
  if (fileKindOf(entry) === 'image') return <PhotoViewer serverId={serverId} opened={entry} />
  return (
    <Screen>
      <ViewerBar serverId={serverId} entry={entry} />
      <ServerContent serverId={serverId}>
        <TextPreview serverId={serverId} entry={entry} />
      </ServerContent>
    </Screen>
  )
}
