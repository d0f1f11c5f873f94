import { createNativeStackNavigator } from '@react-navigation/native-stack'

import { useFinishedJobToasts } from '@/components/files/jobs/useFinishedJobToasts'
import { useCloudAccountQuestion } from '@/components/settings/useCloudAccountQuestion'
import { useFileShareSheet } from '@/components/share/useFileShareSheet'
import { useLinkShareSheet } from '@/components/share/useLinkShareSheet'
import { useCodePrompts } from '@/components/shell/useCodePrompts'
import { useMobileDataQuestion } from '@/components/transfers/useMobileDataQuestion'
import ServerListScreen from '@/screens/ServerListScreen'
import type { RootRoutes } from '@/types/navigation'

import { guardScreen } from './guardScreen'

const Stack = createNativeStackNavigator<RootRoutes>()

/* eslint-disable @typescript-eslint/no-require-imports -- An import would load the screen at launch. */
const loadMainTabs = () => require('./MainTabs').default
const loadAboutScreen = () => require('@/screens/AboutScreen').default
const loadMusicScreen = () => require('@/screens/MusicScreen').default
const loadPhoneFolderScreen = () => require('@/screens/PhoneFolderScreen').default
const loadPhonePreviewScreen = () => require('@/screens/PhonePreviewScreen').default
const loadPlayerScreen = () => require('@/screens/PlayerScreen').default
const loadPreviewScreen = () => require('@/screens/PreviewScreen').default
const loadRenameManyScreen = () => require('@/screens/RenameManyScreen').default
const loadSearchScreen = () => require('@/screens/SearchScreen').default
const loadServerFormScreen = () => require('@/screens/ServerFormScreen').default
const loadSharedLinksScreen = () => require('@/screens/SharedLinksScreen').default
const loadShownFolderScreen = () => require('@/screens/ShownFolderScreen').default
const loadSpaceScreen = () => require('@/screens/SpaceScreen').default
const loadTaskScreen = () => require('@/screens/TaskScreen').default
const loadTidyUpScreen = () => require('@/screens/TidyUpScreen').default
const loadTransfersScreen = () => require('@/screens/TransfersScreen').default
/* eslint-enable @typescript-eslint/no-require-imports */

/** No route is a native modal, which would cover the sheets and the toast. */
export default function RootStack() {
  useCodePrompts()
  useLinkShareSheet()
  useFileShareSheet()
  useFinishedJobToasts()
  useCloudAccountQuestion()
  useMobileDataQuestion()
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={guardScreen}>
      <Stack.Screen name="Servers" component={ServerListScreen} />
      <Stack.Screen name="ServerForm" getComponent={loadServerFormScreen} />
      {/* The back swipe belongs to the folders inside. */}
      <Stack.Screen name="Main" getComponent={loadMainTabs} options={{ gestureEnabled: false }} />
      <Stack.Screen name="Transfers" getComponent={loadTransfersScreen} />
      <Stack.Screen
        name="PhoneFolder"
        getComponent={loadPhoneFolderScreen}
        getId={({ params }) => params.path}
      />
      <Stack.Screen name="Task" getComponent={loadTaskScreen} />
      <Stack.Screen name="Search" getComponent={loadSearchScreen} />
      <Stack.Screen name="ShownFolder" getComponent={loadShownFolderScreen} />
      <Stack.Screen name="Space" getComponent={loadSpaceScreen} />
      <Stack.Screen name="RenameMany" getComponent={loadRenameManyScreen} />
      <Stack.Screen name="TidyUp" getComponent={loadTidyUpScreen} />
      <Stack.Screen name="SharedLinks" getComponent={loadSharedLinksScreen} />
      <Stack.Screen name="About" getComponent={loadAboutScreen} />
      <Stack.Screen
        name="Music"
        getComponent={loadMusicScreen}
        options={{ animation: 'slide_from_bottom', gestureEnabled: false }}
      />
      <Stack.Group screenOptions={{ animation: 'fade', gestureEnabled: false }}>
        <Stack.Screen name="PhonePreview" getComponent={loadPhonePreviewScreen} />
        <Stack.Screen name="Preview" getComponent={loadPreviewScreen} />
        <Stack.Screen
          name="Player"
          getComponent={loadPlayerScreen}
          options={{ autoHideHomeIndicator: true, navigationBarHidden: true }}
        />
      </Stack.Group>
    </Stack.Navigator>
  )
}
