import { StyleSheet, View } from 'react-native'

import AppText from '@/components/common/AppText'
import BottomSheet from '@/components/common/BottomSheet'
import Button from '@/components/common/Button'
import { adviseAfterImport, describeImport } from '@/lib/cloud/describeImport'
import type { ImportReport } from '@/types/cloud'

interface Props {
  report: ImportReport
  onClose: () => void
}

export default function ImportReportSheet({ report, onClose }: Props) {
  const advice = adviseAfterImport(report)
  return (
    <BottomSheet
      title="Import finished"
      onDismiss={onClose}
      footer={<Button label="Done" onPress={onClose} />}
    >
      {describeImport(report).map(({ heading, lines }) => (
        <View accessible key={heading} style={styles.section}>
          <AppText variant="note" tone="inkSoft">
            {heading}
          </AppText>
          {lines.map((line, index) => (
            <AppText key={index} variant="row">
              {line}
            </AppText>
          ))}
        </View>
      ))}
      {!!advice && <AppText tone="inkSoft">{advice}</AppText>}
    </BottomSheet>
  )
}

const styles = StyleSheet.create({
  section: { gap: 4 },
})
