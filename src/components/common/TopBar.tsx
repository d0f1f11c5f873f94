import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { MAX_BAR_TEXT_SCALE, GUTTER } from '@/theme/metrics'

import AppText from './AppText'
import GlyphButton from './GlyphButton'

interface Props {
  /** Text is drawn as a heading: large on a top-level screen, and smaller beside Back. */
  title: ReactNode
  onBack?: () => void
  /** Buttons at the far end. */
  children?: ReactNode
}

export default function TopBar({ title, onBack, children }: Props) {
  return (
    <View style={styles.bar}>
      {onBack && <GlyphButton glyph="back" label="Back" tone="ink" onPress={onBack} />}
      <View style={[styles.title, !onBack && styles.firstTitle]}>
        {typeof title === 'string' ? (
          <AppText
            role="heading"
            variant={onBack ? 'header' : 'pageTitle'}
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_BAR_TEXT_SCALE}
          >
            {title}
          </AppText>
        ) : (
          title
        )}
      </View>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', minHeight: 56, paddingHorizontal: 4 },
  title: { flex: 1 },
  firstTitle: { paddingLeft: GUTTER - 4 },
})
