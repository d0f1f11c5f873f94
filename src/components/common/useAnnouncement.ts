import { useEffect } from 'react'
import { AccessibilityInfo } from 'react-native'

import { useIsLocked } from '@/context/useIsLocked'

/** Has a screen reader speak the message when it appears or changes. */
export function useAnnouncement(message: string | null | undefined): void {
  const isLocked = useIsLocked()
  useEffect(() => {
    if (message && !isLocked) AccessibilityInfo.announceForAccessibility(message)
  }, [message, isLocked])
}
