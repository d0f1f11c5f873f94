import { StyleSheet, View } from 'react-native'

import LabelWithHint from '@/components/common/LabelWithHint'
import { describeCount, describeSpeed, joinDetails } from '@/lib/format'
import { GUTTER } from '@/theme/metrics'
import type { Peer, Tracker } from '@/types/taskDetails'

interface Props {
  source: Tracker | Peer
}

export default function SourceRow({ source }: Props) {
  const hint = 'client' in source ? describePeer(source) : describeTracker(source)
  return (
    <View accessible style={styles.row}>
      <LabelWithHint label={source.address} hint={hint} />
    </View>
  )
}

function describeTracker({ status, seeders, peers }: Tracker): string {
  return joinDetails(
    status || 'Not asked yet',
    seeders + peers > 0 && `${describeCount(seeders, 'seeder')}, ${describeCount(peers, 'peer')}`,
  )
}

function describePeer({ client, progress, speed, uploadSpeed }: Peer): string {
  return joinDetails(
    client,
    `has ${Math.floor(progress * 100)}%`,
    speed > 0 && `${describeSpeed(speed)} down`,
    uploadSpeed > 0 && `${describeSpeed(uploadSpeed)} up`,
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingHorizontal: GUTTER, paddingVertical: 10 },
})
