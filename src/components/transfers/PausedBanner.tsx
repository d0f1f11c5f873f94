import { useStore } from 'zustand'
import { useShallow } from 'zustand/react/shallow'

import Banner from '@/components/common/Banner'
import Button from '@/components/common/Button'
import { useCore } from '@/context/useCore'
import type { Transfer } from '@/types/transfers'

interface Props {
  transfers: Transfer[]
}

/** Says that transfers are paused or wait for Wi-Fi, and offers to go on. */
export default function PausedBanner({ transfers }: Props) {
  const { gate } = useCore().transfers
  const { isPaused, isWifiOnly } = useStore(gate.store)
  const paused = useStore(
    gate.store,
    useShallow(() => transfers.filter(gate.pauseReasonOf)),
  )
  if (paused.length === 0) return null

  if (isPaused) {
    return (
      <Banner glyph="pause" tone="accent" message="Transfers are paused.">
        <Button look="plain" label="Resume all" onPress={() => gate.setPaused(false)} />
      </Banner>
    )
  }
  const message = isWifiOnly ? 'Waiting for Wi-Fi.' : 'Large transfers are waiting for Wi-Fi.'
  return (
    <Banner glyph="offline" message={message}>
      <Button look="plain" label="Transfer anyway" onPress={() => gate.allowAnyNetwork(paused)} />
    </Banner>
  )
}
