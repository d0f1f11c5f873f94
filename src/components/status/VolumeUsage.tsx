import { capitalize } from 'es-toolkit'
import { StyleSheet, View } from 'react-native'

import ProgressTrack from '@/components/common/ProgressTrack'
import { describeSize, joinDetails } from '@/lib/format'
import { usageSeverity, usedFraction } from '@/lib/status/usage'
import type { Volume } from '@/types/status'

import FactRow from './FactRow'

interface Props {
  volume: Volume
}

export default function VolumeUsage({ volume }: Props) {
  const { name, usedBytes, totalBytes, warning } = volume
  const fraction = usedFraction([volume])
  const space = `${describeSize(totalBytes - usedBytes)} free of ${describeSize(totalBytes)}`
  return (
    <View style={styles.volume}>
      <FactRow
        glyph={warning ? 'warning' : 'disk'}
        name={name}
        value={joinDetails(warning && capitalize(warning), space)}
        tone={warning ? 'error' : 'inkSoft'}
      />
      <ProgressTrack
        label={`${name} used`}
        fraction={fraction}
        tone={usageSeverity(fraction) ?? 'accent'}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  volume: { gap: 8 },
})
