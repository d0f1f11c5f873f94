import { capitalize } from 'es-toolkit'
import { StyleSheet, View } from 'react-native'

import AppText from '@/components/common/AppText'
import Badge from '@/components/common/Badge'
import GroupCard from '@/components/common/GroupCard'
import LabelWithHint from '@/components/common/LabelWithHint'
import ProgressTrack from '@/components/common/ProgressTrack'
import { hasCode } from '@/lib/api/nasError'
import { describeError } from '@/lib/errors'
import { describeCount, describeSize, joinDetails } from '@/lib/format'
import { describeSystem } from '@/lib/status/describeStatus'
import { usageSeverity, usedFraction } from '@/lib/status/usage'
import type { StatusReadings } from '@/queries/useStatus'
import type { Disk, Volume } from '@/types/status'

import FactRow from './FactRow'
import UsageRing from './UsageRing'

// DSM now and then fails one load reading with this code, and the next one works.
const READING_MISSED = 1055

interface Props {
  readings: StatusReadings
}

export default function HealthCard({ readings }: Props) {
  const loadError = hasCode(readings.load.error, READING_MISSED) ? null : readings.load.error
  const load = loadError ? undefined : readings.load.data
  const info = readings.info.error ? undefined : readings.info.data
  const storage = readings.storage.error ? undefined : readings.storage.data
  const error = readings.storage.error ?? loadError ?? readings.info.error
  const volumes = storage?.volumes ?? []

  return (
    <GroupCard title="Health" style={styles.card}>
      {info && (
        <View style={styles.system}>
          <LabelWithHint variant="action" label={info.model ?? 'NAS'} hint={describeSystem(info)} />
          {info.isTooHot && <Badge label="Too hot" tone="error" />}
        </View>
      )}
      {load !== null && (
        <View style={styles.rings}>
          <UsageRing label="CPU" fraction={load?.cpu} />
          <UsageRing label="Memory" fraction={load?.memory} />
          <UsageRing
            label="Storage"
            fraction={volumes.length > 0 ? usedFraction(volumes) : undefined}
          />
        </View>
      )}
      {volumes.map((volume) => (
        <VolumeUsage key={volume.name} volume={volume} />
      ))}
      {storage?.disks && <DiskReport disks={storage.disks} />}
      {load === null && (
        <AppText tone="inkSoft">Only an administrator can see CPU, memory and drives.</AppText>
      )}
      {error && <AppText tone="caution">Some readings are missing. {describeError(error)}</AppText>}
    </GroupCard>
  )
}

interface VolumeUsageProps {
  volume: Volume
}

function VolumeUsage({ volume }: VolumeUsageProps) {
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

interface DiskReportProps {
  disks: Disk[]
}

/** Names each failing disk, and counts the rest. */
function DiskReport({ disks }: DiskReportProps) {
  const healthy = disks.filter(({ warning }) => warning === null)
  return (
    <>
      {disks.map(
        ({ name, warning }, index) =>
          warning !== null && (
            <FactRow
              key={index}
              glyph="warning"
              name={name}
              value={capitalize(warning)}
              tone="error"
            />
          ),
      )}
      {healthy.length > 0 && (
        <FactRow
          glyph="done"
          name={describeCount(healthy.length, 'drive')}
          value="Healthy"
          tone="ok"
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  card: { gap: 16 },
  system: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  rings: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-around', gap: 8 },
  volume: { gap: 8 },
})
