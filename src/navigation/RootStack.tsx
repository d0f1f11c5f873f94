import { createNativeStackNavigator } from '@react-navigation/native-stack'

import { useFinishedJobToasts } from '@/components/files/jobs/useFinishedJobToasts'
import { useCloudAccountQuestion } from '@/components/settings/useCloudAccountQuestion'
import { useFileShareSheet } from '@/components/share/useFileShareSheet'
import { useShareSheet } from '@/components/share/useShareSheet'
import { useCodePrompts } from '@/components/shell/useCodePrompts'
import { useMobileDataQuestion } from '@/components/transfers/useMobileDataQuestion'
import AboutScreen from '@/screens/AboutScreen'
import PhoneFolderScreen from '@/screens/PhoneFolderScreen'
import PhonePreviewScreen from '@/screens/PhonePreviewScreen'
import PreviewScreen from '@/screens/PreviewScreen'
import RenameManyScreen from '@/screens/RenameManyScreen'
import SearchScreen from '@/screens/SearchScreen'
import ServerFormScreen from '@/screens/ServerFormScreen'
import ServerListScreen from '@/screens/ServerListScreen'
import SharedLinksScreen from '@/screens/SharedLinksScreen'
import ShownFolderScreen from '@/screens/ShownFolderScreen'
import SpaceScreen from '@/screens/SpaceScreen'
import TaskScreen from '@/screens/TaskScreen'
import TransfersScreen from '@/screens/TransfersScreen'
import type { RootRoutes } from '@/types/navigation'

import { guardScreen } from './guardScreen'
import MainTabs from './MainTabs'

const Stack = createNativeStackNavigator<RootRoutes>()

// eslint-disable-next-line @typescript-eslint/no-require-imports -- An import would load the slider at launch.
const loadMusicScreen = () => require('@/screens/MusicScreen').default
// eslint-disable-next-line @typescript-eslint/no-require-imports -- The same, and the subtitle parsers.
const loadPlayerScreen = () => require('@/screens/PlayerScreen').default
// eslint-disable-next-line @typescript-eslint/no-require-imports -- An import would load the parser of episode names at launch.
const loadTidyUpScreen = () => require('@/screens/TidyUpScreen').default

/** No route is a native modal, which would cover the sheets and the toast. */
export default function RootStack() {
  useCodePrompts()
  useShareSheet()
  useFileShareSheet()
  useFinishedJobToasts()
  useCloudAccountQuestion()
  useMobileDataQuestion()
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={guardScreen}>
      <Stack.Screen name="Servers" component={ServerListScreen} />
      <Stack.Screen name="ServerForm" component={ServerFormScreen} />
      {/* The back swipe belongs to the folders inside. */}
      <Stack.Screen name="Main" component={MainTabs} options={{ gestureEnabled: false }} />
      <Stack.Screen name="Transfers" component={TransfersScreen} />
      <Stack.Screen
        name="PhoneFolder"
        component={PhoneFolderScreen}
        getId={({ params }) => params.path}
      />
      <Stack.Screen name="Task" component={TaskScreen} />
      <Stack.Screen name="Search" component={SearchScreen} />
      <Stack.Screen name="ShownFolder" component={ShownFolderScreen} />
      <Stack.Screen name="Space" component={SpaceScreen} />
      <Stack.Screen name="RenameMany" component={RenameManyScreen} />
      <Stack.Screen name="TidyUp" getComponent={loadTidyUpScreen} />
      <Stack.Screen name="SharedLinks" component={SharedLinksScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
      <Stack.Screen
        name="Music"
        getComponent={loadMusicScreen}
        options={{ animation: 'slide_from_bottom', gestureEnabled: false }}
      />
      <Stack.Group screenOptions={{ animation: 'fade', gestureEnabled: false }}>
        <Stack.Screen name="PhonePreview" component={PhonePreviewScreen} />
        <Stack.Screen name="Preview" component={PreviewScreen} />
        <Stack.Screen
          name="Player"
          getComponent={loadPlayerScreen}
          options={{ autoHideHomeIndicator: true, navigationBarHidden: true }}
        />
      </Stack.Group>
    </Stack.Navigator>
  )
}
