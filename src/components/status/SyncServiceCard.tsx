import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native'

import AppText from '@/components/common/AppText'
import Badge from '@/components/common/Badge'
import GroupCard from '@/components/common/GroupCard'
import LabelWithHint from '@/components/common/LabelWithHint'
import StatusDot from '@/components/common/StatusDot'
import { useLocale } from '@/context/useLocale'
import { isConnectionError } from '@/lib/api/nasError'
import { describeError } from '@/lib/errors'
import {
  describeCheckTime,
  describeRuns,
  SERVICE_NAMES,
  STATE_NAMES,
} from '@/lib/status/describeStatus'
import { judgeBackup } from '@/lib/status/judgeBackup'
import { serviceConcerns } from '@/lib/status/judgeServer'
import { toneOf } from '@/lib/status/severity'
import type { Reading } from '@/queries/useStatus'
import type { BackupTask, Finding, Severity, SyncService, SyncServiceStatus } from '@/types/status'

import FactRow from './FactRow'
import { SEVERITY_GLYPHS } from './severityGlyphs'

// On Hyper Backup's card, "Running" would read as a backup that is under way.
const BACKUP_BADGES: Record<Severity, string> = {
  error: 'Failed',
  caution: 'Check tasks',
  unknown: 'Installed',
  ok: 'Up to date',
}

// With less room than this for the name, the badge goes under it.
const NAME_WIDTH = 130

interface Props {
  service: SyncService
  reading: Reading<SyncServiceStatus>
}

export default function SyncServiceCard({ service, reading }: Props) {
  const locale = useLocale()
  const { fontScale } = useWindowDimensions()
  const { data: status, error, checkedAt } = reading
  const isChecking = checkedAt === 0
  const badge = badgeFor(reading)
  const tone = toneOf(badge.severity)

  return (
    <GroupCard>
      <View accessible testID={`${service}-state`} style={styles.heading}>
        <View style={[styles.name, { flexBasis: NAME_WIDTH * fontScale }]}>
          <StatusDot tone={tone} />
          <LabelWithHint
            variant="action"
            label={SERVICE_NAMES[service]}
            hint={isChecking ? 'Checking…' : `Checked ${describeCheckTime(checkedAt, locale)}`}
          />
        </View>
        {isChecking ? <ActivityIndicator /> : <Badge label={badge.text} tone={tone} />}
      </View>
      {/* The banner above the cards already explains a server that cannot be reached. */}
      {error && !isConnectionError(error) && (
        <AppText tone="inkSoft">{describeError(error)}</AppText>
      )}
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
      {status?.backups.map((task, index) => (
        <BackupRow key={index} task={task} checkedAt={checkedAt} />
      ))}
    </GroupCard>
  )
}

function badgeFor({ data: status, checkedAt }: Reading<SyncServiceStatus>): Finding {
  if (!status) return { severity: 'unknown', text: STATE_NAMES.unknown }
  if (!status.installed) return { severity: 'unknown', text: STATE_NAMES.notInstalled }
  const [worst] = serviceConcerns(status, checkedAt)
  if (status.service !== 'hyperBackup' || !status.running) {
    return { severity: worst?.severity ?? 'ok', text: STATE_NAMES[status.state] }
  }
  const severity = worst?.severity ?? (status.backups.length > 0 ? 'ok' : 'unknown')
  return { severity, text: BACKUP_BADGES[severity] }
}

interface BackupRowProps {
  task: BackupTask
  checkedAt: number
}

function BackupRow({ task, checkedAt }: BackupRowProps) {
  const locale = useLocale()
  const { severity, text } = judgeBackup(task, checkedAt)
  return (
    <View style={styles.backup}>
      <FactRow
        glyph={SEVERITY_GLYPHS[severity]}
        name={task.name}
        value={text}
        tone={toneOf(severity)}
      />
      <AppText variant="hint" tone="inkSoft" style={styles.runs}>
        {describeRuns(task, checkedAt, locale)}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 12 },
  name: { flexDirection: 'row', flexGrow: 1, alignItems: 'center', gap: 12 },
  backup: { gap: 2 },
  runs: { paddingLeft: 26 },
})
