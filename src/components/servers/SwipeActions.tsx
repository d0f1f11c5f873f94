import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable'

import Button from '@/components/common/Button'

interface Props {
  onEdit: () => void
  onDelete: () => void
  children: ReactNode
}

export default function SwipeActions({ onEdit, onDelete, children }: Props) {
  function renderActions(_progress: unknown, _distance: unknown, swipeable: SwipeableMethods) {
    const closeAnd = (action: () => void) => () => {
      swipeable.close()
      action()
    }
    // A screen reader reaches the same two through the card's More button.
    return (
      <View aria-hidden style={styles.actions}>
        <Button
          look="tinted"
          glyph="edit"
          label="Edit"
          onPress={closeAnd(onEdit)}
          style={styles.action}
        />
        <Button
          look="danger"
          glyph="delete"
          label="Delete"
          onPress={closeAnd(onDelete)}
          style={styles.action}
        />
      </View>
    )
  }

  return (
    <Swipeable overshootRight={false} renderRightActions={renderActions}>
      {children}
    </Swipeable>
  )
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: 8, paddingLeft: 8 },
  action: { flexDirection: 'column', gap: 4, minWidth: 80, borderRadius: 14 },
})
