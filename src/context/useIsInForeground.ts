import { useSyncExternalStore } from 'react'

import { useCore } from './useCore'

export function useIsInForeground(): boolean {
  const { foreground } = useCore().services
  return useSyncExternalStore(foreground.onChange, foreground.isActive)
}
