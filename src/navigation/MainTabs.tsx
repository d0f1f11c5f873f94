import { createBottomTabNavigator } from '@react-navigation/bottom-tabs'

import MiniPlayerLayout from '@/components/music/MiniPlayerLayout'
import DownloadsScreen from '@/screens/DownloadsScreen'
import PreferencesScreen from '@/screens/PreferencesScreen'
import SyncStatusScreen from '@/screens/SyncStatusScreen'
import { useWindowClass } from '@/theme/useWindowClass'
import type { TabRoutes } from '@/types/navigation'

import FilesStack from './FilesStack'
import { guardScreen } from './guardScreen'
import TabBar from './TabBar'

const Tabs = createBottomTabNavigator<TabRoutes>()

export default function MainTabs() {
  const tabBarPosition = useWindowClass() === 'wide' ? 'left' : 'bottom'
  return (
    <Tabs.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false, tabBarPosition }}
      screenLayout={(props) => <MiniPlayerLayout>{guardScreen(props)}</MiniPlayerLayout>}
    >
      <Tabs.Screen name="Files" component={FilesStack} />
      <Tabs.Screen name="Downloads" component={DownloadsScreen} />
      <Tabs.Screen name="Sync" component={SyncStatusScreen} />
      <Tabs.Screen name="Settings" component={PreferencesScreen} />
    </Tabs.Navigator>
  )
}
