import { useCore } from '@/context/useCore'
import { useRootNavigation } from '@/context/useRootNavigation'
import { describeTransfers, describeTransfersWithPlace } from '@/lib/transfers/describeTransfer'
import type { Transfer } from '@/types/transfers'

/** Shows which transfers were queued, with a button that opens the Transfers screen. */
export function useQueuedToast(): (verb: string, transfers: Transfer[]) => void {
  const { toasts, transfers } = useCore()
  const navigation = useRootNavigation()
  const view = { label: 'View', onPress: () => navigation.navigate('Transfers') }
  return (verb, rows) => {
    const pause = rows.map(transfers.gate.pauseReasonOf).find(Boolean)
    const reason = pause && (pause === 'paused' ? 'Transfers are paused.' : 'Waiting for Wi-Fi.')
    const message = reason
      ? `Queued ${describeTransfers(rows)}. ${reason}`
      : `${verb} ${describeTransfersWithPlace(rows)}`
    toasts.show(message, view)
  }
}
