import { StyleSheet, View } from 'react-native'

import AppText from '@/components/common/AppText'
import Button from '@/components/common/Button'
import ProgressTrack from '@/components/common/ProgressTrack'
import { useSheets } from '@/context/useSheets'
import { describeStatus, fractionDone, hasKeptOriginals } from '@/lib/transfers/describeTransfer'
import { isPending, nameOfTransfer } from '@/lib/transfers/transfer'
import type { StatusTone } from '@/theme/palettes'
import type { Transfer, TransferState } from '@/types/transfers'
import type { Tree } from '@/types/trees'

import TreeFailuresSheet from './TreeFailuresSheet'

const TONES: Record<TransferState, StatusTone> = {
  queued: 'inkSoft',
  running: 'inkSoft',
  done: 'ok',
  failed: 'error',
  cancelled: 'inkSoft',
}

interface Props {
  transfer: Transfer
}

export default function TransferProgress({ transfer }: Props) {
  const sheets = useSheets()
  const { state, remotePath, tree } = transfer
  const tone = hasKeptOriginals(transfer) ? 'caution' : TONES[state]
  const showFailures = (shown: Tree) =>
    sheets.open((close) => <TreeFailuresSheet folder={remotePath} tree={shown} onClose={close} />)

  return (
    <View style={styles.column}>
      {isPending(transfer) && (
        <ProgressTrack label={nameOfTransfer(transfer)} fraction={fractionDone(transfer)} />
      )}
      <AppText variant="detail" tone={tone} style={styles.status}>
        {describeStatus(transfer)}
      </AppText>
      {tree && tree.failures.length > 0 && (
        <Button look="plain" label="Show what failed" onPress={() => showFailures(tree)} />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  column: { gap: 6 },
  status: { fontVariant: ['tabular-nums'] },
})
