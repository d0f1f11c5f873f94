import { isEqual } from 'es-toolkit'

import AppText from '@/components/common/AppText'
import BottomSheet from '@/components/common/BottomSheet'
import Button from '@/components/common/Button'
import SegmentedControl from '@/components/common/SegmentedControl'
import { useCore } from '@/context/useCore'
import { useViewOptions } from '@/context/usePlaces'
import { usePrefs } from '@/context/usePrefs'
import type { ServerPath } from '@/types/files'
import type { ViewMode } from '@/types/prefs'

import SortControls from './SortControls'

interface Props {
  folder: ServerPath
  onClose: () => void
}

const MODES: { value: ViewMode; label: string }[] = [
  { value: 'list', label: 'List' },
  { value: 'grid', label: 'Grid' },
  { value: 'photos', label: 'Photos' },
]

export default function ViewSheet({ folder, onClose }: Props) {
  const { places, prefs, toasts } = useCore()
  const { sortOrder, viewMode } = useViewOptions(folder)
  const isDefault = usePrefs(
    (defaults) => defaults.viewMode === viewMode && isEqual(defaults.sortOrder, sortOrder),
  )

  function makeDefault(): void {
    if (viewMode === 'photos') return
    prefs.set({ sortOrder, viewMode })
    onClose()
    toasts.show('Folders without a choice of their own now look like this.')
  }

  return (
    <BottomSheet
      title="Show this folder as"
      onDismiss={onClose}
      footer={<Button label="Done" look="tinted" onPress={onClose} />}
    >
      <SegmentedControl
        label="View"
        choices={MODES}
        value={viewMode}
        onChange={(chosen) => places.rememberView(folder, { sortOrder, viewMode: chosen })}
      />
      <AppText role="heading" variant="note" tone="inkSoft">
        Sort by
      </AppText>
      <SortControls folder={folder} />
      <Button
        look="plain"
        label="Make this the default"
        disabled={isDefault || viewMode === 'photos'}
        onPress={makeDefault}
      />
    </BottomSheet>
  )
}
