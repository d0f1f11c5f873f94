import {
  type NavigationContainerRef,
  NavigationContainerRefContext,
} from '@react-navigation/native'
import { useContext } from 'react'

import type { RootRoutes } from '@/types/navigation'

/** It works in a sheet, and in a toast that outlives the screen which raised it. */
export function useRootNavigation(): NavigationContainerRef<RootRoutes> {
  return useContext(NavigationContainerRefContext) as NavigationContainerRef<RootRoutes>
}
