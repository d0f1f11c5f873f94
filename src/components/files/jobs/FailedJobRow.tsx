import { StyleSheet, View } from 'react-native'

import AppText from '@/components/common/AppText'
import Glyph from '@/components/common/Glyph'
import GlyphButton from '@/components/common/GlyphButton'
import Touchable from '@/components/common/Touchable'
import { useCore } from '@/context/useCore'
import { useSheets } from '@/context/useSheets'
import { summarise } from '@/lib/files/jobs/describeJob'
import { GUTTER } from '@/theme/metrics'
import type { FinishedJob } from '@/types/jobs'

import FinishedJobSheet from './FinishedJobSheet'

interface Props {
  finishedJob: FinishedJob
}

/** It stays until it is dismissed, since a toast is easy to miss. */
export default function FailedJobRow({ finishedJob }: Props) {
  const { files } = useCore()
  const sheets = useSheets()
  const showItems = () =>
    sheets.open((close) => <FinishedJobSheet finishedJob={finishedJob} onClose={close} />)
  return (
    <View style={styles.row}>
      <Touchable onPress={showItems} style={styles.summary}>
        <Glyph name="alert" size={20} tone="error" />
        <View style={styles.text}>
          <AppText variant="label" tone="error" numberOfLines={2}>
            {summarise(finishedJob)}
          </AppText>
          <AppText variant="detail" tone="inkSoft">
            Tap to see why
          </AppText>
        </View>
      </Touchable>
      <GlyphButton glyph="close" label="Dismiss" onPress={() => files.dismissJob(finishedJob.id)} />
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: 4 },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GUTTER,
    paddingLeft: GUTTER,
  },
  text: { flex: 1, gap: 2, paddingVertical: 10 },
})
