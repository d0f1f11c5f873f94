import AppText from '@/components/common/AppText'
import BottomSheet from '@/components/common/BottomSheet'
import Button from '@/components/common/Button'
import FactList from '@/components/files/details/FactList'
import { describeItems } from '@/lib/files/describeEntry'
import { parentOf, ROOT } from '@/lib/files/paths'
import { describeSize } from '@/lib/format'
import { useTotalSize } from '@/queries/useTotalSize'
import type { FileEntry } from '@/types/files'
import type { FolderSizes } from '@/types/trees'

import { describeTotalSize } from './describeTotalSize'

export interface FolderDownloadChoice {
  form: 'tree' | 'zip'
  sizes: FolderSizes
}

interface Props {
  serverId: string
  entries: FileEntry[]
  freeBytes: number
  onClose: (choice?: FolderDownloadChoice) => void
}

/** A folder that is too large can still be started, since the phone may have most of it already. */
export default function DownloadFolderSheet({ serverId, entries, freeBytes, onClose }: Props) {
  const size = useTotalSize(serverId, entries)
  const paths = entries.map(({ path }) => path)
  // DSM makes no zip of a whole shared folder.
  const canZip = paths.every((path) => parentOf(path) !== ROOT)
  const choose = (form: FolderDownloadChoice['form']) => onClose({ form, sizes: size.folderSizes })

  const buttons = (
    <>
      <Button label="Download" onPress={() => choose('tree')} />
      {canZip && <Button label="As a zip" look="tinted" onPress={() => choose('zip')} />}
      <Button label="Cancel" look="plain" onPress={onClose} />
    </>
  )
  return (
    <BottomSheet title={`Download ${describeItems(paths)}?`} onDismiss={onClose} footer={buttons}>
      <FactList
        facts={[
          { label: 'Size', value: describeTotalSize(size) },
          { label: 'Free', value: `${describeSize(freeBytes)} on this phone` },
        ]}
      />
      {size.total && size.total.bytes > freeBytes && (
        <AppText tone="error">
          That is more than this phone has free. Files that do not fit will fail.
        </AppText>
      )}
      <AppText tone="inkSoft">
        Downloading a folder again fetches only what is new or changed.
      </AppText>
    </BottomSheet>
  )
}
