import BottomSheet from '@/components/common/BottomSheet'
import Button from '@/components/common/Button'
import ErrorText from '@/components/common/ErrorText'
import { useCopyText } from '@/components/common/useCopyText'
import { useLocale } from '@/context/useLocale'
import { describeDate } from '@/lib/dates'
import { describeError } from '@/lib/errors'
import { describeCount, describeSize } from '@/lib/format'
import { useEntryDetails, useFolderSize } from '@/queries/useEntryDetails'
import type { FileEntry } from '@/types/files'
import type { FolderSize } from '@/types/nasJobs'

import FactList from './FactList'

interface Props {
  serverId: string
  entry: FileEntry
  onClose: () => void
}

export default function DetailsSheet({ serverId, entry, onClose }: Props) {
  const locale = useLocale()
  const copyText = useCopyText()
  const details = useEntryDetails({ serverId, path: entry.path })
  const folderSize = useFolderSize({ serverId, path: entry.path })
  const bytes = entry.isDir ? folderSize.data?.bytes : entry.size
  const createdAt = details.data?.createdAt
  const pending = details.isPending && '…'
  const error = folderSize.error ?? details.error

  function copyPath(): void {
    copyText(entry.path, 'Path copied')
  }

  const buttons = (
    <>
      {bytes === undefined && (
        <Button
          look="tinted"
          label="Count size"
          isBusy={folderSize.isFetching}
          onPress={folderSize.refetch}
        />
      )}
      <Button look="plain" label="Copy path" onPress={copyPath} />
    </>
  )
  return (
    <BottomSheet title={entry.name} onDismiss={onClose} footer={buttons}>
      <FactList
        facts={[
          { label: 'Path', value: entry.path },
          { label: 'Size', value: bytes !== undefined && describeExactSize(bytes) },
          { label: 'Contains', value: folderSize.data && describeContent(folderSize.data) },
          { label: 'Modified', value: entry.mtime !== 0 && describeDate(entry.mtime, locale) },
          { label: 'Created', value: createdAt ? describeDate(createdAt, locale) : pending },
          { label: 'Owner', value: details.data?.owner ?? pending },
        ]}
      />
      <ErrorText message={error && describeError(error)} />
    </BottomSheet>
  )
}

function describeExactSize(bytes: number): string {
  const exact = describeCount(bytes, 'byte')
  return bytes < 1024 ? exact : `${describeSize(bytes)} (${exact})`
}

function describeContent({ files, folders }: FolderSize): string {
  return `${describeCount(files, 'file')}, ${describeCount(folders, 'folder')}`
}
