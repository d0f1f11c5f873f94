import PromptSheet from '@/components/common/PromptSheet'
import { useCore } from '@/context/useCore'
import type { ServerPath } from '@/types/files'

interface Props {
  parent: ServerPath
  onClose: (createdPath?: string) => void
}

export default function NewFolderSheet({ parent, onClose }: Props) {
  const { files } = useCore()
  return (
    <PromptSheet
      title="New folder"
      field={{ label: 'Name' }}
      submitLabel="Create"
      onSubmit={async (text) => onClose(await files.createFolder(parent, text))}
      onDismiss={onClose}
    />
  )
}
