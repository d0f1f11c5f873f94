import type { ReactNode } from 'react'
import { ScrollView, type ScrollViewProps, StyleSheet } from 'react-native'

import { GUTTER, READABLE_COLUMN } from '@/theme/metrics'

interface Props {
  refreshControl?: ScrollViewProps['refreshControl']
  children: ReactNode
}

/** A scrolling column of cards. */
export default function CardPage({ refreshControl, children }: Props) {
  return (
    <ScrollView contentContainerStyle={styles.column} refreshControl={refreshControl}>
      {children}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  column: { ...READABLE_COLUMN, gap: 20, padding: GUTTER, paddingTop: 4, paddingBottom: 24 },
})
