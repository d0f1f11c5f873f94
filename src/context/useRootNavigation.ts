import {
  type NavigationContainerRef,
  NavigationContainerRefContext,
} from '@react-navigation/native'
import { useContext } from 'react'

import type { RootRoutes } from '@/types/navigation'

/** Unlike `useNavigation`, this also works in a sheet and in a toast that outlives its screen. */
export function useRootNavigation(): NavigationContainerRef<RootRoutes> {
  return useContext(NavigationContainerRefContext) as NavigationContainerRef<RootRoutes>
}
