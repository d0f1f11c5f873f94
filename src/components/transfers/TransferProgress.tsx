import { StyleSheet, View } from 'react-native'

import AppText from '@/components/common/AppText'
import ProgressTrack from '@/components/common/ProgressTrack'
import { describeStatus, fractionDone } from '@/lib/transfers/describeTransfer'
import { isPending, nameOfTransfer } from '@/lib/transfers/transfer'
import type { StatusTone } from '@/theme/palettes'
import type { Transfer, TransferState } from '@/types/transfers'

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
  return (
    <View style={styles.column}>
      {isPending(transfer) && (
        <ProgressTrack label={nameOfTransfer(transfer)} fraction={fractionDone(transfer)} />
      )}
      <AppText variant="detail" tone={TONES[transfer.state]} style={styles.status}>
        {describeStatus(transfer)}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  column: { gap: 6 },
  status: { fontVariant: ['tabular-nums'] },
})
