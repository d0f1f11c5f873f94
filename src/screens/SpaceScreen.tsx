import type { NativeStackScreenProps } from '@react-navigation/native-stack'

import Screen from '@/components/common/Screen'
import TopBar from '@/components/common/TopBar'
import ServerContent from '@/components/shell/ServerContent'
import SpaceList from '@/components/space/SpaceList'
import { describeScope } from '@/lib/search/describeSearch'
import type { RootRoutes } from '@/types/navigation'

type Props = NativeStackScreenProps<RootRoutes, 'Space'>

export default function SpaceScreen({ route, navigation }: Props) {
  const { serverId, path, volumeName } = route.params
  const title = volumeName ? `Space on ${volumeName}` : `Space in ${describeScope(path)}`
  return (
    <Screen>
      <TopBar title={title} onBack={navigation.goBack} />
      <ServerContent serverId={serverId}>
        <SpaceList
          place={route.params}
          onOpenFolder={(child) => navigation.push('Space', { serverId, path: child })}
        />
      </ServerContent>
    </Screen>
  )
}
