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

// A whole article can be pasted by mistake. Its lines all stay in the box.
const MAX_SKIPPED_ROWS = 20

/** Lists each line that was entered, with whether it was added and why not. Trouble comes first. */
export default function LineResults({ results, skipped = [] }: Props) {
  const rowsFor = (wanted: LinkResult['outcome']) =>
    results
      .filter(({ outcome }) => outcome === wanted)
      .map(({ link, reason }) => ({
        line: link,
        reason,
        label: OUTCOME_LABELS[wanted],
        tone: OUTCOME_TONES[wanted],
      }))
  const skippedRows = skipped
    .slice(0, MAX_SKIPPED_ROWS)
    .map((row) => ({ ...row, label: 'Skipped', tone: 'caution' as const }))
  const rows = [
    ...rowsFor('failed'),
    ...rowsFor('unknown'),
    ...skippedRows,
    ...rowsFor('queued'),
    ...rowsFor('added'),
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
