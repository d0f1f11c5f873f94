import BottomSheet from '@/components/common/BottomSheet'
import Button from '@/components/common/Button'
import SortControls from '@/components/files/SortControls'
import type { ServerPath } from '@/types/files'

interface Props {
  folder: ServerPath
  onClose: () => void
}

export default function SortSheet({ folder, onClose }: Props) {
  return (
    <BottomSheet
      title="Sort by"
      onDismiss={onClose}
      footer={<Button label="Done" look="tinted" onPress={onClose} />}
    >
      <SortControls folder={folder} />
    </BottomSheet>
  )
}
