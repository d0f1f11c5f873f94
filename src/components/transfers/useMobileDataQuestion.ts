import { sumBy } from 'es-toolkit'
import { useEffect } from 'react'
import { useStore } from 'zustand'

import { useDialogs } from '@/components/common/useDialogs'
import { useCore } from '@/context/useCore'
import { describeSize } from '@/lib/format'
import { describeTransfers } from '@/lib/transfers/describeTransfer'
import type { Transfer } from '@/types/transfers'

/** Asks once about each large transfer on mobile data. Transfers goes on offering the choice. */
export function useMobileDataQuestion(): void {
  const { gate } = useCore().transfers
  const { confirm } = useDialogs()
  const unasked = useStore(gate.store, (state) => state.unasked)

  useEffect(() => {
    async function ask(transfers: Transfer[]): Promise<void> {
      const size = describeSize(sumBy(transfers, ({ bytesTotal }) => bytesTotal))
      const isAgreed = await confirm({
        title: `Transfer ${size} over mobile data?`,
        message: `You are not on Wi-Fi. If you wait, ${describeTransfers(transfers)} will go on once you are.`,
        confirmLabel: 'Use mobile data',
        cancelLabel: 'Wait for Wi-Fi',
      })
      if (isAgreed) gate.allowAnyNetwork(transfers)
    }
    if (unasked.length > 0) void ask(gate.takeUnasked())
  }, [unasked, confirm, gate])
}
