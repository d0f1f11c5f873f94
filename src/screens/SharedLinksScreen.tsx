import type { NativeStackScreenProps } from '@react-navigation/native-stack'

import Screen from '@/components/common/Screen'
import TopBar from '@/components/common/TopBar'
import LinkList from '@/components/sharedLinks/LinkList'
import ServerContent from '@/components/shell/ServerContent'
import type { RootRoutes } from '@/types/navigation'

type Props = NativeStackScreenProps<RootRoutes, 'SharedLinks'>

export default function SharedLinksScreen({ route, navigation }: Props) {
  const { serverId } = route.params
  return (
    <Screen>
      <TopBar title="Shared links" onBack={navigation.goBack} />
      <ServerContent serverId={serverId}>
        <LinkList serverId={serverId} />
      </ServerContent>
    </Screen>
  )
}
