import type { UseQueryResult } from '@tanstack/react-query'
import { ActivityIndicator, StyleSheet, View } from 'react-native'

import AppText from '@/components/common/AppText'
import Badge from '@/components/common/Badge'
import GroupCard from '@/components/common/GroupCard'
import LabelWithHint from '@/components/common/LabelWithHint'
import StatusDot from '@/components/common/StatusDot'
import { isConnectionError } from '@/lib/api/nasError'
import { describeError } from '@/lib/errors'
import { describeCheckTime, SERVICE_NAMES, STATE_NAMES } from '@/lib/status/describeStatus'
import type { StatusTone } from '@/theme/palettes'
import type { ServiceReport, ServiceState, SyncService, SyncServiceStatus } from '@/types/status'

import FactRow from './FactRow'

const TONES: Record<ServiceState, StatusTone> = {
  running: 'ok',
  starting: 'accent',
  stopped: 'error',
  unknown: 'caution',
  notInstalled: 'inkSoft',
}

interface Props {
  service: SyncService
  reading: UseQueryResult<SyncServiceStatus>
}

export default function SyncServiceCard({ service, reading }: Props) {
  // A failed check replaces the last answer, which may no longer be true.
  const status = reading.error ? unknownAfter(reading.error) : reading.data
  const checkedAt = Math.max(reading.dataUpdatedAt, reading.errorUpdatedAt)
  const isChecking = reading.isFetching || !status
  const stateTone = status ? TONES[status.state] : 'inkSoft'
  const tone = status?.needsAttention ? 'caution' : stateTone

  return (
    <GroupCard>
      <View accessible testID={`${service}-state`} style={styles.heading}>
        <View style={styles.name}>
          <StatusDot tone={tone} />
          <LabelWithHint
            variant="action"
            label={SERVICE_NAMES[service]}
            hint={isChecking ? 'Checking…' : `Checked ${describeCheckTime(checkedAt)}`}
          />
        </View>
        {status ? <Badge label={STATE_NAMES[status.state]} tone={tone} /> : <ActivityIndicator />}
      </View>
      {!!status?.detail && (
        <AppText tone={status.needsAttention ? 'caution' : 'inkSoft'}>{status.detail}</AppText>
      )}
      {status?.links.map(({ id, name, condition, needsAttention }) => (
        <FactRow
          key={id}
          glyph="cloud"
          name={name}
          value={condition}
          tone={needsAttention ? 'caution' : 'inkSoft'}
        />
      ))}
    </GroupCard>
  )
}

function unknownAfter(error: Error): ServiceReport & { state: ServiceState } {
  // The banner above the cards already explains a server that cannot be reached.
  const detail = isConnectionError(error) ? null : describeError(error)
  return { state: 'unknown', detail, needsAttention: false, links: [] }
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 12 },
  name: { flexDirection: 'row', flexGrow: 1, flexBasis: 160, alignItems: 'center', gap: 12 },
})
