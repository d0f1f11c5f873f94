import { createContext, useContext } from 'react'

import type { Core } from '@/stores/createCore'

export const CoreContext = createContext<Core | null>(null)

export function useCore(): Core {
  const core = useContext(CoreContext)
  if (!core) throw new Error('useCore was called outside App')
  return core
}
