import type { ReactNode } from 'react'
import { ScrollView, type ScrollViewProps, StyleSheet, View } from 'react-native'

import type { GlyphName } from '@/icons/glyphs'

import AppText from './AppText'
import Glyph from './Glyph'

interface Props {
  glyph: GlyphName
  title: string
  hint?: string
  refreshControl?: ScrollViewProps['refreshControl']
  /** Buttons for what to do next. */
  children?: ReactNode
}

export default function EmptyState({ glyph, title, hint, refreshControl, children }: Props) {
  return (
    <ScrollView
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
    >
      <Glyph name={glyph} size={56} tone="inkFaint" />
      <AppText variant="action" style={[styles.text, styles.title]}>
        {title}
      </AppText>
      {!!hint && (
        <AppText variant="hint" tone="inkSoft" style={styles.text}>
          {hint}
        </AppText>
      )}
      <View style={styles.actions}>{children}</View>
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 6, padding: 24 },
  text: { maxWidth: 320, textAlign: 'center' },
  title: { marginTop: 8 },
  actions: { minWidth: 160, gap: 4, marginTop: 12 },
})
