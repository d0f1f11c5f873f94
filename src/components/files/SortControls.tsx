import SegmentedControl from '@/components/common/SegmentedControl'
import { useCore } from '@/context/useCore'
import { useViewOptions } from '@/context/usePlaces'
import type { ServerPath, SortKey, SortOrder } from '@/types/files'

import { SORT_LABELS } from './sortLabels'

interface Props {
  folder: ServerPath
}

const KEYS: SortKey[] = ['name', 'date', 'size']
const DIRECTIONS: SortOrder['direction'][] = ['asc', 'desc']

export default function SortControls({ folder }: Props) {
  const { places } = useCore()
  const { sortOrder, viewMode } = useViewOptions(folder)
  const change = (part: Partial<SortOrder>) =>
    places.rememberView(folder, { viewMode, sortOrder: { ...sortOrder, ...part } })
  return (
    <>
      <SegmentedControl
        label="Sort by"
        choices={KEYS.map((value) => ({ value, label: SORT_LABELS[value].name }))}
        value={sortOrder.key}
        onChange={(key) => change({ key })}
      />
      <SegmentedControl
        label="Direction"
        choices={DIRECTIONS.map((value) => ({ value, label: SORT_LABELS[sortOrder.key][value] }))}
        value={sortOrder.direction}
        onChange={(direction) => change({ direction })}
      />
    </>
  )
}
