import { useEffect } from 'react'
import type { ViewStyle } from 'react-native'
import { Gesture, type PanGesture } from 'react-native-gesture-handler'
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated'

const RISE = 80
const DISMISS_AFTER = 80
const SETTLE = { duration: 200 }

interface SheetMotion {
  style: ReturnType<typeof useAnimatedStyle<ViewStyle>>
  drag: PanGesture
}

/** A sheet rises into place, follows a drag, and is dismissed when it is let go low enough. */
export function useSheetMotion(onDismiss: () => void): SheetMotion {
  const offset = useSharedValue(RISE)
  useEffect(() => offset.set(withTiming(0, SETTLE)), [offset])

  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(10)
    .onChange(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      offset.set(withTiming(0, SETTLE))
      if (translationY > DISMISS_AFTER) onDismiss()
    })

  const style = useAnimatedStyle<ViewStyle>(() => ({ transform: [{ translateY: offset.get() }] }))
  return { style, drag }
}
