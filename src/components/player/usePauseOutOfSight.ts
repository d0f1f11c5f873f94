import { useEffect, useRef } from 'react'
import { Platform } from 'react-native'

import { useCore } from '@/context/useCore'
import { useIsInForeground } from '@/context/useIsInForeground'
import { useIsLocked } from '@/context/useIsLocked'
import type { Player } from '@/types/player'

// On its way into or out of the floating window, a video is in neither place for a moment.
const HANDOVER_MS = 2000

/**
 * On Android, expo-video never pauses a video that may float. Its sound would go on after the
 * phone is locked or the floating window is closed.
 */
export function usePauseOutOfSight(player: Player, isFloating: boolean): void {
  const { clock } = useCore().services
  const isInForeground = useIsInForeground()
  const isLocked = useIsLocked()
  const isInSight = (isInForeground || isFloating) && !isLocked
  const interruptedAt = useRef(0)

  useEffect(() => {
    if (Platform.OS !== 'android') return
    if (!isInSight) {
      interruptedAt.current = player.playing ? clock.now() : 0
      player.pause()
    } else if (clock.now() - interruptedAt.current < HANDOVER_MS) {
      player.play()
    }
  }, [isInSight, player, clock])
}
