import { StyleSheet, View } from 'react-native'

import type { Action } from '@/components/common/ActionSheet'
import AppText from '@/components/common/AppText'
import Glyph from '@/components/common/Glyph'
import Touchable from '@/components/common/Touchable'
import { READABLE_COLUMN } from '@/theme/metrics'

interface Props {
  actions: Action[]
}

/** The row of labelled buttons at the foot of a viewer. */
export default function ViewerToolbar({ actions }: Props) {
  return (
    <View role="toolbar" style={styles.row}>
      {actions.map(({ glyph, label, isDestructive, onPress }) => (
        <Touchable key={label} onPress={() => onPress()} style={styles.button}>
          <Glyph name={glyph} size={22} tone={isDestructive ? 'error' : 'accent'} />
          <AppText variant="detail">{label}</AppText>
        </Touchable>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  // Large text takes a second row, so that no label is cut short.
  row: { ...READABLE_COLUMN, flexDirection: 'row', flexWrap: 'wrap' },
  button: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    minWidth: 56,
    minHeight: 56,
    padding: 4,
  },
})
