import { StyleSheet, View } from 'react-native'

import type { Action } from '@/components/common/ActionSheet'
import AppText from '@/components/common/AppText'
import Glyph from '@/components/common/Glyph'
import Touchable from '@/components/common/Touchable'
import { useDownloadActions } from '@/components/files/actions/useDownloadActions'
import { READABLE_COLUMN } from '@/theme/metrics'
import type { FileEntry } from '@/types/files'

interface Props {
  serverId: string
  entry: FileEntry
  /** The viewer's own buttons. */
  more?: Action[]
}

/** Download and Open in…, which every viewer offers for the file that it shows. */
export default function ViewerButtons({ serverId, entry, more = [] }: Props) {
  const { download, openIn } = useDownloadActions(serverId)([entry])
  return (
    <View role="toolbar" style={styles.row}>
      {[download, openIn, ...more].map(({ glyph, label, isDestructive, onPress }) => (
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
    minWidth: 64,
    minHeight: 56,
  },
})
