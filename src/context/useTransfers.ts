import { useStore } from 'zustand'

import type { Transfer, TransferState } from '@/types/transfers'

import { useCore } from './useCore'

export function useTransfer(id: string): Transfer | undefined {
  const { transfers } = useCore()
  return useStore(transfers.store, () => transfers.find(id))
}

/** Whoever reads these is drawn again after any change but progress. */
export function useTransferCounts(): Record<TransferState, number> {
  return useStore(useCore().transfers.store, (state) => state.counts)
}
