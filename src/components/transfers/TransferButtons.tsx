import GlyphButton from '@/components/common/GlyphButton'
import { useClashPrompt } from '@/components/files/clash/useClashPrompt'
import { useCore } from '@/context/useCore'
import { canCancel, canRetry, nameOfTransfer } from '@/lib/transfers/transfer'
import type { Transfer } from '@/types/transfers'

import FinishedButtons from './FinishedButtons'

interface Props {
  transfer: Transfer
}

export default function TransferButtons({ transfer }: Props) {
  const { transfers, toasts } = useCore()
  const askAboutClash = useClashPrompt()
  const { id, state, error } = transfer
  const name = nameOfTransfer(transfer)

  const retry = () =>
    error === 'uploadNameTaken' ? transfers.decideAgain(id, askAboutClash) : transfers.retry([id])

  if (state === 'done') return <FinishedButtons transfer={transfer} />
  if (!canRetry(transfer)) {
    return (
      <GlyphButton
        glyph="close"
        label={`Cancel ${name}`}
        disabled={!canCancel(transfer)}
        onPress={() => transfers.cancel([id]).catch(toasts.showError)}
      />
    )
  }
  return (
    <>
      <GlyphButton
        glyph="retry"
        label={`Retry ${name}`}
        tone="accent"
        onPress={() => retry().catch(toasts.showError)}
      />
      <GlyphButton
        glyph="close"
        label={`Remove ${name} from the list`}
        onPress={() => transfers.remove([id]).catch(toasts.showError)}
      />
    </>
  )
}
