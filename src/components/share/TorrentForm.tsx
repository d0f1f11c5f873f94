import BottomSheet from '@/components/common/BottomSheet'
import Button from '@/components/common/Button'
import ErrorText from '@/components/common/ErrorText'
import DestinationCard from '@/components/downloadStation/adding/DestinationCard'
import LineResults from '@/components/downloadStation/adding/LineResults'
import { useSending } from '@/components/downloadStation/adding/useSending'
import { useTorrentPicker } from '@/components/downloadStation/adding/useTorrentPicker'
import { useCore } from '@/context/useCore'
import type { FileShare } from '@/stores/transfers/sharedFiles'
import type { ServerPath } from '@/types/files'

import SharedFileList from './SharedFileList'

interface Props {
  title: string
  share: FileShare
  initialDestination: ServerPath
  onDismiss: () => void
}

/** Makes a task of a shared .torrent file. If that fails, the sheet keeps the file for another try. */
export default function TorrentForm({ title, share, initialDestination, onDismiss }: Props) {
  const { sharedFiles, toasts } = useCore()
  const sending = useSending(initialDestination)
  const { add } = useTorrentPicker(sending)

  async function send(): Promise<void> {
    if (await add(share.files[0])) onDismiss()
  }

  const buttons = (
    <>
      <Button label="Send" isBusy={sending.isBusy} onPress={() => send().catch(toasts.showError)} />
      <Button
        look="plain"
        label="Upload as a file"
        disabled={sending.isBusy}
        onPress={() => sharedFiles.uploadInstead(share.id)}
      />
    </>
  )
  return (
    <BottomSheet title={title} onDismiss={onDismiss} footer={buttons}>
      <SharedFileList files={share.files} />
      <LineResults results={sending.results} />
      <ErrorText message={sending.error} />
      <DestinationCard
        destination={sending.destination}
        disabled={sending.isBusy}
        onChange={sending.setDestination}
      />
    </BottomSheet>
  )
}
