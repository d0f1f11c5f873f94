import { type ReactNode, useEffect, useRef } from 'react'
import { ScrollView, StyleSheet, TextInput, View } from 'react-native'
import { KeyboardEvents } from 'react-native-keyboard-controller'

import { GUTTER } from '@/theme/metrics'

const ROOM_FOR_LABEL = 28

interface Props {
  children: ReactNode
}

/** A sheet shrinks above the keyboard, and iOS would then leave a low field out of view. */
export default function SheetScroller({ children }: Props) {
  const scroller = useRef<ScrollView>(null)
  const content = useRef<View>(null)

  useEffect(() => {
    const subscription = KeyboardEvents.addListener('keyboardDidShow', () => {
      if (!content.current) return
      TextInput.State.currentlyFocusedInput()?.measureLayout(content.current, (_left, top) =>
        scroller.current?.scrollTo({ y: Math.max(0, top - ROOM_FOR_LABEL) }),
      )
    })
    return () => subscription.remove()
  }, [])

  return (
    <ScrollView ref={scroller} alwaysBounceVertical={false} keyboardShouldPersistTaps="handled">
      <View ref={content} style={styles.content}>
        {children}
      </View>
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  content: { gap: 12, paddingHorizontal: GUTTER },
})
