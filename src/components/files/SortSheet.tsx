import BottomSheet from '@/components/common/BottomSheet'
import Button from '@/components/common/Button'
import SegmentedControl from '@/components/common/SegmentedControl'
import { useCore } from '@/context/useCore'
import { usePrefs } from '@/context/usePrefs'
import type { SortKey, SortOrder } from '@/types/files'

interface Props {
  onClose: () => void
}

const KEYS: { value: SortKey; label: string }[] = [
  { value: 'name', label: 'Name' },
  { value: 'date', label: 'Date' },
  { value: 'size', label: 'Size' },
]

const DIRECTIONS: Record<SortKey, Record<SortOrder['direction'], string>> = {
  name: { asc: 'A to Z', desc: 'Z to A' },
  date: { asc: 'Oldest first', desc: 'Newest first' },
  size: { asc: 'Smallest first', desc: 'Largest first' },
}

export default function SortSheet({ onClose }: Props) {
  const { prefs } = useCore()
  const order = usePrefs((state) => state.sortOrder)
  const change = (part: Partial<SortOrder>) => prefs.set({ sortOrder: { ...order, ...part } })
  return (
    <BottomSheet
      title="Sort by"
      onDismiss={onClose}
      footer={<Button label="Done" look="tinted" onPress={onClose} />}
    >
      <SegmentedControl
        label="Sort by"
        choices={KEYS}
        value={order.key}
        onChange={(key) => change({ key })}
      />
      <SegmentedControl<SortOrder['direction']>
        label="Direction"
        choices={[
          { value: 'asc', label: DIRECTIONS[order.key].asc },
          { value: 'desc', label: DIRECTIONS[order.key].desc },
        ]}
        value={order.direction}
        onChange={(direction) => change({ direction })}
      />
    </BottomSheet>
  )
}
