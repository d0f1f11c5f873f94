import { useCore } from '@/context/useCore'
import { useRootNavigation } from '@/context/useRootNavigation'
import { describeTransfers } from '@/lib/transfers/describeTransfer'
import type { Transfer } from '@/types/transfers'

/** Shows which transfers were queued, with a button that opens the Transfers screen. */
export function useQueuedToast(): (verb: string, transfers: Transfer[]) => void {
  const { toasts } = useCore()
  const navigation = useRootNavigation()
  const view = { label: 'View', onPress: () => navigation.navigate('Transfers') }
  return (verb, transfers) => toasts.show(`${verb} ${describeTransfers(transfers)}`, view)
}
