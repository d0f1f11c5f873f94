import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import AppText from '@/components/common/AppText'
import GlyphButton from '@/components/common/GlyphButton'
import { useLocale } from '@/context/useLocale'
import { useRootNavigation } from '@/context/useRootNavigation'
import { describeEntry } from '@/lib/files/describeEntry'
import { MAX_BAR_TEXT_SCALE } from '@/theme/metrics'
import type { FileEntry } from '@/types/files'

interface Props {
  entry: FileEntry
  /** Buttons at the far end. */
  children?: ReactNode
}

/** The top of every viewer: Close, and the file's name. */
export default function ViewerBar({ entry, children }: Props) {
  const locale = useLocale()
  const navigation = useRootNavigation()
  return (
    <View style={styles.bar}>
      <GlyphButton glyph="close" label="Close" tone="ink" onPress={() => navigation.goBack()} />
      <View style={styles.title}>
        <AppText
          role="heading"
          variant="action"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_BAR_TEXT_SCALE}
          ellipsizeMode="middle"
        >
          {entry.name}
        </AppText>
        <AppText
          variant="detail"
          tone="inkSoft"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_BAR_TEXT_SCALE}
        >
          {describeEntry(entry, locale)}
        </AppText>
      </View>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', minHeight: 56, paddingHorizontal: 4 },
  title: { flex: 1, padding: 4 },
})
