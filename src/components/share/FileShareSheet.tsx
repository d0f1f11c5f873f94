import { useState } from 'react'

import BottomSheet from '@/components/common/BottomSheet'
import EmptyState from '@/components/common/EmptyState'
import LoadingState from '@/components/common/LoadingState'
import { useCore } from '@/context/useCore'
import { describeCount } from '@/lib/format'
import type { FileShare } from '@/stores/transfers/sharedFiles'

import NoServerSheet from './NoServerSheet'
import TorrentForm from './TorrentForm'
import UploadForm from './UploadForm'

interface Props {
  share: FileShare
}

export default function FileShareSheet({ share }: Props) {
  const { sharedFiles, downloadStation } = useCore()
  const [destination] = useState(downloadStation.shares.defaultDestination)
  const onDismiss = () => sharedFiles.dismiss(share.id)

  if (share.kind === 'arriving') {
    return (
      <BottomSheet
        title={`Getting ${describeCount(share.files.length, 'file')}`}
        onDismiss={onDismiss}
      >
        <LoadingState />
      </BottomSheet>
    )
  }
  const title = share.kind === 'torrent' ? 'Download on your NAS' : 'Upload to your NAS'
  if (share.files.length === 0) {
    return (
      <BottomSheet title={title} onDismiss={onDismiss}>
        <EmptyState
          glyph="alert"
          title="No file arrived"
          hint="The other app did not hand it over, or this phone is out of space. Open a folder in Files, tap + and upload it from there."
        />
      </BottomSheet>
    )
  }
  if (!destination) return <NoServerSheet title={title} shared="file" onDismiss={onDismiss} />
  const form = { title, share, onDismiss }
  if (share.kind === 'torrent') return <TorrentForm {...form} initialDestination={destination} />
  return <UploadForm {...form} initialServerId={destination.serverId} />
}
