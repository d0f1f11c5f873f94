import { sumBy } from 'es-toolkit'
import { StyleSheet, View } from 'react-native'

import AppText from '@/components/common/AppText'
import Glyph from '@/components/common/Glyph'
import Touchable from '@/components/common/Touchable'
import { useSheets } from '@/context/useSheets'
import { describeSpeed } from '@/lib/format'
import type { TaskListing } from '@/queries/useTaskLists'
import { GUTTER, READABLE_COLUMN } from '@/theme/metrics'
import type { ServerTask } from '@/types/downloadStation'

import SpeedSheet from './SpeedSheet'

interface Props {
  listings: TaskListing[]
  tasks: ServerTask[]
}

export default function TotalSpeeds({ listings, tasks }: Props) {
  const sheets = useSheets()
  const current = listings.filter((listing) => listing.tasks && !listing.error)
  const total = (field: 'speed' | 'uploadSpeed') =>
    current.length > 0
      ? describeSpeed(
          sumBy(current, (listing) => sumBy(listing.tasks ?? [], (task) => task[field])),
        )
      : '—'
  const down = total('speed')
  const up = total('uploadSpeed')

  function openSheet(): void {
    const serverIds = current.map(({ serverId }) => serverId)
    void sheets.open((close) => <SpeedSheet serverIds={serverIds} tasks={tasks} onClose={close} />)
  }

  return (
    <Touchable
      onPress={openSheet}
      aria-label={`In total ${down} down and ${up} up`}
      style={styles.speeds}
    >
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
      <Glyph name="chevronDown" size={18} tone="inkFaint" />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  speeds: {
    ...READABLE_COLUMN,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: 14,
    paddingHorizontal: GUTTER,
  },
  speed: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  figure: { fontVariant: ['tabular-nums'] },
})
