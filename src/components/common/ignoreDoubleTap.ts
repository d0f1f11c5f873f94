import type { GestureResponderEvent } from 'react-native'

import { isSecondTap, type Tap } from '@/lib/doubleTap'

type PressHandler = (event: GestureResponderEvent) => void

/** One for the whole app, since the two taps often land on different controls or screens. */
let lastTap: Tap | null = null

export function ignoreDoubleTap(onPress: PressHandler, isRepeatable = false): PressHandler {
  return (event) => {
    // A press by TalkBack or by a keyboard has no position.
    if (event?.nativeEvent?.pageX === undefined) return onPress(event)

    // This is the time of the touch itself, however long the first tap kept the app busy.
    const timeMs = event.timeStamp
    const tap = { x: event.nativeEvent.pageX, y: event.nativeEvent.pageY, timeMs, isRepeatable }
    if (lastTap && isSecondTap(lastTap, tap)) return
    lastTap = tap
    onPress(event)
  }
}
