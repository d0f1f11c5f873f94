import { StyleSheet, View } from 'react-native'

import AppText from '@/components/common/AppText'
import Badge from '@/components/common/Badge'
import GroupCard from '@/components/common/GroupCard'
import { OUTCOME_TONES } from '@/components/downloadStation/tones'
import type { SkippedLine } from '@/lib/downloadStation/links'
import { OUTCOME_LABELS } from '@/lib/downloadStation/outboxRules'
import type { LinkResult } from '@/types/outbox'

interface Props {
  results: LinkResult[]
  skipped?: SkippedLine[]
}

/** Lists each line that was entered, with whether it was added and why not. */
export default function LineResults({ results, skipped = [] }: Props) {
  const rows = [
    ...skipped.map(({ line, reason }) => ({
      line,
      reason,
      label: 'Skipped',
      tone: 'caution' as const,
    })),
    ...results.map(({ link, reason, outcome }) => ({
      line: link,
      reason,
      label: OUTCOME_LABELS[outcome],
      tone: OUTCOME_TONES[outcome],
    })),
  ]
  if (rows.length === 0) return null

  return (
    <GroupCard>
      {rows.map(({ line, reason, label, tone }) => (
        <View key={line} accessible role="listitem" style={styles.result}>
          <View style={styles.head}>
            <AppText selectable numberOfLines={1} ellipsizeMode="middle" style={styles.line}>
              {line}
            </AppText>
            <Badge label={label} tone={tone} />
          </View>
          {!!reason && (
            <AppText variant="hint" tone="inkSoft">
              {reason}
            </AppText>
          )}
        </View>
      ))}
    </GroupCard>
  )
}

const styles = StyleSheet.create({
  result: { gap: 2 },
  head: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  line: { flex: 1 },
})
