import { throttle } from 'es-toolkit'
import { useEffect, useState } from 'react'
import { useStore } from 'zustand'
import { useShallow } from 'zustand/react/shallow'

import type { Transfer, TransferState } from '@/types/transfers'

import { useCore } from './useCore'

const REGROUP_MS = 300

export function useTransfer(id: string): Transfer | undefined {
  const { transfers } = useCore()
  return useStore(
    transfers.store,
    useShallow(() => transfers.find(id)),
  )
}

/** The caller renders again after every change to the transfers, except for their progress. */
export function useTransferCounts(): Record<TransferState, number> {
  return useStore(useCore().transfers.store, (state) => state.counts)
}

/** Small files finish faster than a long list can be regrouped, or read, so this lags a little. */
export function useAllTransfers(): Transfer[] {
  const { transfers } = useCore()
  const [all, setAll] = useState(transfers.all)

  useEffect(() => {
    const refresh = throttle(() => setAll(transfers.all()), REGROUP_MS)
    const unsubscribe = transfers.store.subscribe((state, before) => {
      if (state.counts !== before.counts) refresh()
    })
    refresh()
    return () => {
      unsubscribe()
      refresh.cancel()
    }
  }, [transfers])

  return all
}
