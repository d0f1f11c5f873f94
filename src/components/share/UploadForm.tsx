import { useState } from 'react'

import Banner from '@/components/common/Banner'
import BottomSheet from '@/components/common/BottomSheet'
import Button from '@/components/common/Button'
import GroupCard from '@/components/common/GroupCard'
import SettingRow from '@/components/common/SettingRow'
import RecentFolderChips from '@/components/downloadStation/adding/RecentFolderChips'
import { useDestinationPicker } from '@/components/files/picker/useDestinationPicker'
import ServerChoiceRow from '@/components/shell/ServerChoiceRow'
import { useUpload } from '@/components/transfers/useUpload'
import { useCore } from '@/context/useCore'
import { useNeedsPassword, useServer } from '@/context/useServers'
import { defaultDestinationOn } from '@/lib/downloadStation/quickShare'
import { ROOT } from '@/lib/files/paths'
import { describeCount } from '@/lib/format'
import type { FileShare } from '@/stores/transfers/sharedFiles'
import type { ServerPath } from '@/types/files'

import SharedFileList from './SharedFileList'

interface Props {
  title: string
  share: FileShare
  initialServerId: string
  onDismiss: () => void
}

export default function UploadForm({ title, share, initialServerId, onDismiss }: Props) {
  const { sharedFiles, recentFolders, servers, toasts } = useCore()
  const pickFolder = useDestinationPicker()
  const [folder, setFolder] = useState(() => suggestedFolderOn(initialServerId))
  const upload = useUpload(folder)
  const server = useServer(folder.serverId)
  const needsPassword = useNeedsPassword(server)
  const isChosen = folder.path !== ROOT

  function suggestedFolderOn(serverId: string): ServerPath {
    const { files } = recentFolders.store.getState()
    const lastUsed = files.find((recent) => recent.serverId === serverId)
    return lastUsed ?? defaultDestinationOn(serverId, servers.store.getState().quickShare)
  }

  async function browse(): Promise<void> {
    const path = await pickFolder({ serverId: folder.serverId, startAt: folder.path })
    if (path) setFolder({ ...folder, path })
  }

  function send(): void {
    recentFolders.add('files', folder)
    sharedFiles.handOver(share.id, upload).catch(toasts.showError)
  }

  return (
    <BottomSheet
      title={title}
      onDismiss={onDismiss}
      footer={<Button label="Upload" disabled={!server || !isChosen} onPress={send} />}
    >
      <SharedFileList files={share.files} />
      {share.lostCount > 0 && (
        <Banner
          message={`${describeCount(share.lostCount, 'other file')} could not be read. Use + in Files for what is missing.`}
        />
      )}
      <GroupCard>
        <ServerChoiceRow
          serverId={folder.serverId}
          onChoose={(serverId) => setFolder(suggestedFolderOn(serverId))}
        />
        <SettingRow
          glyph="folder"
          label="Folder"
          hint={isChosen ? folder.path : 'Choose a folder'}
          disabled={!server}
          onPress={browse}
        />
        <RecentFolderChips
          list="files"
          destination={folder}
          disabled={!server}
          onChange={setFolder}
        />
      </GroupCard>
      {needsPassword && (
        <Banner
          glyph="key"
          message="Password needed. Uploads wait in Transfers until you sign in to this server."
        />
      )}
    </BottomSheet>
  )
}
