import { createContext, useContext } from 'react'

export const LockedContext = createContext(false)

/** Whether the lock screen is over this component, which must then not play, speak or time out. */
export function useIsLocked(): boolean {
  return useContext(LockedContext)
}
