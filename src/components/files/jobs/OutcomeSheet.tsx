import { FlashList } from '@shopify/flash-list'
import { StyleSheet, View } from 'react-native'

import AppText from '@/components/common/AppText'
import BottomSheet from '@/components/common/BottomSheet'
import { summarise } from '@/lib/files/jobs/describeJob'
import { problemsOf, resultsWith } from '@/lib/files/jobs/work'
import { nameOf } from '@/lib/files/paths'
import { describeCount } from '@/lib/wording'
import { GUTTER } from '@/theme/metrics'
import type { Outcome, Result } from '@/types/operations'

import OutcomeRow from './OutcomeRow'

interface Props {
  outcome: Outcome
  onClose: () => void
}

const SHORT_LIST_ROWS = 10

/** Lists every item that a job did not do, each with its reason. */
export default function OutcomeSheet({ outcome, onClose }: Props) {
  const notDone = [...problemsOf(outcome), ...resultsWith(outcome, 'skipped', 'cancelled')]
  const rows = notDone.flatMap((result) => labelsFor(result).map((label) => ({ label, result })))
  const isLong = rows.length > SHORT_LIST_ROWS
  return (
    <BottomSheet
      isTall={isLong}
      title={summarise(outcome)}
      onDismiss={onClose}
      footer={outcome.note && <AppText tone="inkSoft">{outcome.note}</AppText>}
    >
      {isLong ? (
        <FlashList
          data={rows}
          renderItem={({ item }) => <OutcomeRow {...item} />}
          contentContainerStyle={styles.list}
        />
      ) : (
        <View>
          {rows.map((row, index) => (
            <OutcomeRow key={index} {...row} />
          ))}
        </View>
      )}
    </BottomSheet>
  )
}

function labelsFor({ paths, count }: Result): string[] {
  return paths.length > 0 ? paths.map(nameOf) : [describeCount(count, 'item')]
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: GUTTER },
})
