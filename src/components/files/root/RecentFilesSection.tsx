import { useDialogs } from '@/components/common/useDialogs'
import { useOpenFile } from '@/components/files/actions/useOpenFile'
import FileGlyph from '@/components/files/FileGlyph'
import { useShowInFolder } from '@/components/files/useShowInFolder'
import { useCore } from '@/context/useCore'
import { useRecentFiles } from '@/context/usePlaces'
import { shortNameOf } from '@/lib/files/describeEntry'
import { fileKindOf } from '@/lib/files/fileKinds'
import { parentOf } from '@/lib/files/paths'
import type { FileEntry } from '@/types/files'

import PlaceRow from './PlaceRow'
import ShortList from './ShortList'

interface Props {
  serverId: string
}

export default function RecentFilesSection({ serverId }: Props) {
  const { places } = useCore()
  const { showMenu } = useDialogs()
  const files = useRecentFiles(serverId)
  const openFile = useOpenFile(serverId)
  const showInFolder = useShowInFolder()

  function openMenu({ path }: FileEntry): void {
    const file = { serverId, path }
    showMenu({
      title: shortNameOf(path),
      actions: [
        { glyph: 'folderOpen', label: 'Show in folder', onPress: () => showInFolder(file) },
        {
          glyph: 'subtract',
          label: 'Remove from this list',
          onPress: () => places.forgetFile(file),
        },
        {
          glyph: 'close',
          label: 'Clear this list',
          onPress: () => places.forgetAllFiles(serverId),
        },
      ],
    })
  }

  return (
    <ShortList title="Recent files" shownAtFirst={2}>
      {files.map((file) => (
        <PlaceRow
          key={file.path}
          kind="recent file"
          name={file.name}
          path={parentOf(file.path)}
          picture={<FileGlyph kind={fileKindOf(file)} size={24} />}
          onOpen={() => openFile(file)}
          onMore={() => openMenu(file)}
        />
      ))}
    </ShortList>
  )
}
