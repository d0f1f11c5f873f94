import { StyleSheet, View } from 'react-native'

import AppText from '@/components/common/AppText'
import BottomSheet from '@/components/common/BottomSheet'
import Button from '@/components/common/Button'
import { describeErrorCode } from '@/lib/errorCodes'
import { nameOf } from '@/lib/files/paths'
import { describeCount } from '@/lib/format'
import { failureCountOf } from '@/lib/transfers/trees/tree'
import type { Tree } from '@/types/trees'

interface Props {
  folder: string
  tree: Tree
  onClose: () => void
}

export default function TreeFailuresSheet({ folder, tree, onClose }: Props) {
  return (
    <BottomSheet
      title={`${describeCount(failureCountOf(tree), 'item')} failed`}
      onDismiss={onClose}
      footer={<Button label="Done" look="plain" onPress={onClose} />}
    >
      {tree.failures.map(({ path, error }) => (
        <View key={path} accessible style={styles.failure}>
          <AppText variant="label">{path.slice(folder.length + 1) || nameOf(folder)}</AppText>
          <AppText variant="hint" tone="inkSoft">
            {describeErrorCode(error)}
          </AppText>
        </View>
      ))}
      {tree.unlistedFailureCount > 0 && (
        <AppText variant="hint" tone="inkSoft">
          {`And ${describeCount(tree.unlistedFailureCount, 'earlier item')}.`}
        </AppText>
      )}
    </BottomSheet>
  )
}

const styles = StyleSheet.create({
  failure: { gap: 2 },
})
