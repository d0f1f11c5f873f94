import { sumBy } from 'es-toolkit'
import { StyleSheet, View } from 'react-native'

import AppText from '@/components/common/AppText'
import Glyph from '@/components/common/Glyph'
import { describeSpeed } from '@/lib/format'
import type { TaskListing } from '@/queries/useTaskLists'
import { GUTTER, READABLE_COLUMN } from '@/theme/metrics'

interface Props {
  listings: TaskListing[]
}

export default function TotalSpeeds({ listings }: Props) {
  const current = listings.filter(({ tasks, error }) => tasks && !error)
  const total = (field: 'speed' | 'uploadSpeed') =>
    current.length > 0
      ? describeSpeed(sumBy(current, ({ tasks = [] }) => sumBy(tasks, (task) => task[field])))
      : '—'
  const down = total('speed')
  const up = total('uploadSpeed')

  return (
    <View accessible aria-label={`In total ${down} down and ${up} up`} style={styles.speeds}>
      <View style={styles.speed}>
        <Glyph name="arrowDown" size={18} tone="accent" />
        <AppText variant="section" style={styles.figure}>
          {down}
        </AppText>
      </View>
      <View style={styles.speed}>
        <Glyph name="arrowUp" size={18} tone="ok" />
        <AppText variant="section" style={styles.figure}>
          {up}
        </AppText>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  speeds: {
    ...READABLE_COLUMN,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 18,
    paddingHorizontal: GUTTER,
    paddingTop: 4,
  },
  speed: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  figure: { fontVariant: ['tabular-nums'] },
})
