import { StyleSheet, View } from 'react-native'

import AppText from '@/components/common/AppText'
import Glyph from '@/components/common/Glyph'
import type { GlyphName } from '@/icons/glyphs'
import type { StatusTone } from '@/theme/palettes'

interface Props {
  glyph: GlyphName
  name: string
  value: string
  tone?: StatusTone
}

export default function FactRow({ glyph, name, value, tone = 'inkSoft' }: Props) {
  return (
    <View accessible style={styles.row}>
      <Glyph name={glyph} size={18} tone={tone} />
      <View style={styles.text}>
        <AppText variant="label">{name}</AppText>
        <AppText variant="hint" tone={tone}>
          {value}
        </AppText>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  text: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
  },
})
