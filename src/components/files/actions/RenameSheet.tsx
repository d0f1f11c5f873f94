import PromptSheet from '@/components/common/PromptSheet'
import { useCore } from '@/context/useCore'
import { nameOf } from '@/lib/files/paths'
import type { ServerPath } from '@/types/files'

interface Props {
  item: ServerPath
  onClose: (newPath?: string) => void
}

export default function RenameSheet({ item, onClose }: Props) {
  const { files } = useCore()
  return (
    <PromptSheet
      title="Rename"
      field={{ label: 'Name' }}
      initialText={nameOf(item.path)}
      submitLabel="Rename"
      onSubmit={async (text) => onClose(await files.rename(item, text))}
      onDismiss={onClose}
    />
  )
}
