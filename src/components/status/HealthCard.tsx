import { capitalize } from 'es-toolkit'
import { StyleSheet, View } from 'react-native'

import AppText from '@/components/common/AppText'
import Badge from '@/components/common/Badge'
import GroupCard from '@/components/common/GroupCard'
import LabelWithHint from '@/components/common/LabelWithHint'
import ProgressTrack from '@/components/common/ProgressTrack'
import SettingRow from '@/components/common/SettingRow'
import { useSpaceAction } from '@/components/space/useSpaceAction'
import { useLocale } from '@/context/useLocale'
import { describeError } from '@/lib/errors'
import { ROOT } from '@/lib/files/paths'
import { describeCount, describeSize, describeUnreadable, joinDetails } from '@/lib/format'
import { describeCheckTime, describeSystem } from '@/lib/status/describeStatus'
import { describeCondition, severityOfStatus } from '@/lib/status/judgeStorage'
import { isTrouble, toneOf } from '@/lib/status/severity'
import { usageSeverity, usedFraction } from '@/lib/status/usage'
import type { StatusReadings } from '@/queries/useStatus'
import type { StorageHealth, StoragePart, Volume } from '@/types/status'

import FactRow from './FactRow'
import { SEVERITY_GLYPHS } from './severityGlyphs'
import UsageRing from './UsageRing'

interface Props {
  serverId: string
  readings: StatusReadings
}

export default function HealthCard({ serverId, readings }: Props) {
  const locale = useLocale()
  const load = readings.load.data
  const info = readings.info.data
  const storage = readings.storage.data
  const error = readings.storage.error ?? readings.load.error ?? readings.info.error
  const gap = describeUnreadable(storage?.unreadableCount ?? 0, 'storage reading')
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
        <VolumeUsage key={volume.name} serverId={serverId} volume={volume} />
      ))}
      {storage && <PartsReport storage={storage} />}
      {gap && <AppText tone="caution">{gap}.</AppText>}
      {load === null && (
        <AppText tone="inkSoft">Only an administrator can see CPU, memory and drives.</AppText>
      )}
      {error && <AppText tone="caution">Some readings are missing. {describeError(error)}</AppText>}
      {storage && (
        <AppText variant="detail" tone="inkFaint">
          Storage checked {describeCheckTime(readings.storage.checkedAt, locale)}
        </AppText>
      )}
    </GroupCard>
  )
}

interface VolumeUsageProps {
  serverId: string
  volume: Volume
}

function VolumeUsage({ serverId, volume }: VolumeUsageProps) {
  const spaceActionFor = useSpaceAction(serverId)
  const { name, usedBytes, totalBytes } = volume
  const fraction = usedFraction([volume])
  const space = `${describeSize(totalBytes - usedBytes)} free of ${describeSize(totalBytes)}`
  return (
    <View style={styles.volume}>
      <PartRow part={volume} detail={space} />
      <ProgressTrack
        label={`${name} used`}
        fraction={fraction}
        tone={usageSeverity(fraction) ?? 'accent'}
      />
      <SettingRow {...spaceActionFor(ROOT, name)} />
    </View>
  )
}

interface PartsReportProps {
  storage: StorageHealth
}

/** Names each drive, pool and cache that has something to report, and counts the healthy drives. */
function PartsReport({ storage }: PartsReportProps) {
  const disks = storage.disks ?? []
  const healthyCount = disks.filter((disk) => describeCondition(disk) === null).length
  return (
    <>
      {[...storage.poolsAndCaches, ...disks].map(
        (part, index) => describeCondition(part) !== null && <PartRow key={index} part={part} />,
      )}
      {healthyCount > 0 && (
        <FactRow
          glyph="done"
          name={describeCount(healthyCount, 'drive')}
          value="Healthy"
          tone="ok"
        />
      )}
    </>
  )
}

interface PartRowProps {
  part: StoragePart
  detail?: string
}

function PartRow({ part, detail }: PartRowProps) {
  const severity = severityOfStatus(part.status)
  const condition = describeCondition(part)
  const hasTrouble = isTrouble({ severity })
  return (
    <FactRow
      glyph={hasTrouble ? SEVERITY_GLYPHS[severity] : 'disk'}
      name={part.name}
      value={joinDetails(condition && capitalize(condition), detail)}
      tone={hasTrouble ? toneOf(severity) : 'inkSoft'}
    />
  )
}

const styles = StyleSheet.create({
  card: { gap: 16 },
  system: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  rings: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-around', gap: 8 },
  volume: { gap: 8 },
})
