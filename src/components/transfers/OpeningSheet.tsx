import { useEffect } from 'react'

import BottomSheet from '@/components/common/BottomSheet'
import Button from '@/components/common/Button'
import { useClashPrompt } from '@/components/files/clash/useClashPrompt'
import { useCore } from '@/context/useCore'
import { useServer } from '@/context/useServers'
import { useTransfer } from '@/context/useTransfers'
import { downloadedFileOf } from '@/lib/transfers/transfer'
import type { LocalPath } from '@/types/localFiles'

import TransferProgress from './TransferProgress'
import WaitingBanner from './WaitingBanner'

interface Props {
  title: string
  transferId: string
  /** Gets the file as soon as it has arrived. */
  onClose: (file?: LocalPath) => void
}

/** Shows a download that the user is waiting for. If it is dismissed, the download goes on. */
export default function OpeningSheet({ title, transferId, onClose }: Props) {
  const { transfers, toasts } = useCore()
  const askAboutClash = useClashPrompt()
  const transfer = useTransfer(transferId)
  const server = useServer(transfer?.serverId)
  const file = transfer && downloadedFileOf(transfer)

  useEffect(() => {
    if (file) onClose(file)
  }, [file, onClose])

  function cancel(): void {
    transfers.cancel([transferId]).catch(toasts.showError)
    onClose()
  }

  const buttons = (
    <>
      {transfer?.state === 'failed' ? (
        <Button
          label="Retry"
          onPress={() => transfers.retry([transferId], askAboutClash).catch(toasts.showError)}
        />
      ) : (
        <Button label="Continue in Transfers" look="tinted" onPress={onClose} />
      )}
      <Button label="Cancel" look="plain" onPress={cancel} />
    </>
  )
  return (
    <BottomSheet title={title} onDismiss={onClose} footer={buttons}>
      {server && <WaitingBanner server={server} />}
      {transfer && <TransferProgress transfer={transfer} />}
    </BottomSheet>
  )
}
