import { type ReactElement, useState } from 'react'
import { StyleSheet, View } from 'react-native'

import AppText from '@/components/common/AppText'
import Touchable from '@/components/common/Touchable'
import { describeNumber } from '@/lib/format'
import { GUTTER } from '@/theme/metrics'

interface Props {
  title: string
  note?: string | null
  /** More rows would push the shared folders off a small screen. */
  shownAtFirst: number
  children: ReactElement[]
}

/** A few rows under a heading, with a button for the rest. */
export default function ShortList({ title, note, shownAtFirst, children: rows }: Props) {
  const [showsAll, setShowsAll] = useState(false)
  if (rows.length === 0 && !note) return null
  return (
    <View>
      <View style={styles.heading}>
        <AppText role="heading" variant="label" style={styles.title}>
          {title}
        </AppText>
        {rows.length > shownAtFirst && (
          <Touchable onPress={() => setShowsAll(!showsAll)} style={styles.toggle}>
            <AppText variant="note" tone="accent">
              {showsAll ? 'Show fewer' : `Show all ${describeNumber(rows.length)}`}
            </AppText>
          </Touchable>
        )}
      </View>
      {!!note && (
        <AppText variant="hint" tone="inkSoft" style={styles.note}>
          {note}
        </AppText>
      )}
      {showsAll ? rows : rows.slice(0, shownAtFirst)}
    </View>
  )
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', minHeight: 40 },
  title: { flex: 1, paddingLeft: GUTTER },
  toggle: { justifyContent: 'center', paddingHorizontal: GUTTER },
  note: { paddingHorizontal: GUTTER, paddingBottom: 4 },
})
