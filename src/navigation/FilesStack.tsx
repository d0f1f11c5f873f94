import { CommonActions } from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'

import Screen from '@/components/common/Screen'
import ServerBar from '@/components/shell/ServerBar'
import ServerContent from '@/components/shell/ServerContent'
import { useCore } from '@/context/useCore'
import { useActiveServer } from '@/context/useServers'
import { routesDownTo } from '@/context/useShowFolder'
import FolderScreen from '@/screens/FolderScreen'
import type { FilesRoutes } from '@/types/navigation'

import { guardScreen } from './guardScreen'

const Stack = createNativeStackNavigator<FilesRoutes>()

export default function FilesStack() {
  const { places } = useCore()
  const serverId = useActiveServer()?.id
  if (!serverId) {
    return (
      <Screen>
        <ServerBar />
        <ServerContent serverId={serverId} />
      </Screen>
    )
  }

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={guardScreen}>
      <Stack.Screen
        name="Folder"
        component={FolderScreen}
        getId={({ params }) => params.path}
        // A new key empties the stack, so no folder of one server stays open under another's name.
        navigationKey={serverId}
        initialParams={places.lastFolderOn(serverId)}
        listeners={({ navigation, route }) => ({
          // The stack then holds only that server's last folder, and Back needs its parents under it.
          state({ data }) {
            const parents = routesDownTo(route.params).slice(0, -1)
            if (data.state.routes.length > 1 || parents.length === 0) return
            navigation.dispatch(CommonActions.reset({ routes: [...parents, route] }))
          },
        })}
      />
    </Stack.Navigator>
  )
}
