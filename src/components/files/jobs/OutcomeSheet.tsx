import { FlashList } from '@shopify/flash-list'
import { StyleSheet, View } from 'react-native'

import BottomSheet from '@/components/common/BottomSheet'
import Glyph from '@/components/common/Glyph'
import LabelWithHint from '@/components/common/LabelWithHint'
import { summarise } from '@/lib/files/jobs/describeJob'
import { problemsOf, resultsWith } from '@/lib/files/jobs/work'
import { nameOf } from '@/lib/files/paths'
import { describeCount } from '@/lib/wording'
import { GUTTER } from '@/theme/metrics'
import type { Outcome, Result } from '@/types/operations'

interface Props {
  outcome: Outcome
  onClose: () => void
}

/** Lists every item that a job did not do, each with its reason. */
export default function OutcomeSheet({ outcome, onClose }: Props) {
  const notDone = [...problemsOf(outcome), ...resultsWith(outcome, 'skipped', 'cancelled')]
  const rows = notDone.flatMap((result) => labelsFor(result).map((label) => ({ label, result })))
  return (
    <BottomSheet isTall title={summarise(outcome)} onDismiss={onClose}>
      <FlashList
        data={rows}
        renderItem={({ item: { label, result } }) => (
          <View accessible style={styles.row}>
            <Glyph
              name="alert"
              size={20}
              tone={result.verdict === 'failed' ? 'error' : 'caution'}
            />
            <LabelWithHint label={label} hint={result.reason} />
          </View>
        )}
      />
    </BottomSheet>
  )
}

function labelsFor({ paths, count }: Result): string[] {
  return paths.length > 0 ? paths.map(nameOf) : [describeCount(count, 'item')]
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 12, paddingHorizontal: GUTTER, paddingVertical: 10 },
})
