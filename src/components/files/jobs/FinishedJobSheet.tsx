import { FlashList } from '@shopify/flash-list'
import { StyleSheet, View } from 'react-native'

import AppText from '@/components/common/AppText'
import BottomSheet from '@/components/common/BottomSheet'
import { describeNote, summarise } from '@/lib/files/jobs/describeJob'
import { problemsOf, resultsWith } from '@/lib/files/jobs/work'
import { nameOf } from '@/lib/files/paths'
import { describeCount } from '@/lib/format'
import { GUTTER } from '@/theme/metrics'
import type { FinishedJob, ItemsResult } from '@/types/jobs'

import ItemsResultRow from './ItemsResultRow'

interface Props {
  finishedJob: FinishedJob
  onClose: () => void
}

const SHORT_LIST_ROWS = 10

/** Lists every item that a job did not do, each with its reason. */
export default function FinishedJobSheet({ finishedJob, onClose }: Props) {
  const notDone = [...problemsOf(finishedJob), ...resultsWith(finishedJob, 'skipped', 'cancelled')]
  const rows = notDone.flatMap((result) => labelsFor(result).map((label) => ({ label, result })))
  const isLong = rows.length > SHORT_LIST_ROWS
  return (
    <BottomSheet
      isTall={isLong}
      title={summarise(finishedJob)}
      onDismiss={onClose}
      footer={
        finishedJob.note && <AppText tone="inkSoft">{describeNote(finishedJob.note)}</AppText>
      }
    >
      {isLong ? (
        <FlashList
          data={rows}
          renderItem={({ item }) => <ItemsResultRow {...item} />}
          contentContainerStyle={styles.list}
        />
      ) : (
        <View>
          {rows.map((row, index) => (
            <ItemsResultRow key={index} {...row} />
          ))}
        </View>
      )}
    </BottomSheet>
  )
}

function labelsFor({ paths, count }: ItemsResult): string[] {
  return paths.length > 0 ? paths.map(nameOf) : [describeCount(count, 'item')]
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: GUTTER },
})
