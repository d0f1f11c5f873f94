import type { NativeStackScreenProps } from '@react-navigation/native-stack'

import NasPhotos from '@/components/preview/NasPhotos'
import NasText from '@/components/preview/NasText'
import { fileKindOf } from '@/lib/files/fileKinds'
import type { RootRoutes } from '@/types/navigation'

type Props = NativeStackScreenProps<RootRoutes, 'Preview'>

export default function PreviewScreen({ route }: Props) {
  const { serverId, entry } = route.params
  if (fileKindOf(entry) === 'image') return <NasPhotos serverId={serverId} opened={entry} />
  return <NasText serverId={serverId} entry={entry} />
}
