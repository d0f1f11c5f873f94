import type { PressableProps } from 'react-native'
import type { SharedValue } from 'react-native-reanimated'
import { useStore } from 'zustand'

import { useCore } from '@/context/useCore'
import type { Selection } from '@/stores/files/selectionStore'
import type { FileEntry } from '@/types/files'

/** The props of both `FileRow` and `FileTile`. */
export interface EntryProps {
  serverId: string
  entry: FileEntry
  /** The line under the name. */
  detail: string
  /** It is the entry that the user asked to be shown. */
  isMarked?: boolean
  selection: Selection
  checkboxReveal: SharedValue<number>
  onOpen: (entry: FileEntry) => void
  onMore: (entry: FileEntry) => void
}

interface EntryTouch {
  isSelected: boolean
  touchProps: Omit<PressableProps, 'style'>
}

// A screen reader offers this in place of the long press.
const SELECT_ACTION = [{ name: 'select', label: 'Select' }]

/** A long press starts selecting. From then on a tap selects one row, and a long press a range. */
export function useEntryTouch({ entry, selection, onOpen }: EntryProps): EntryTouch {
  const { haptics } = useCore().services
  const isSelected = useStore(selection.store, ({ entries }) => entries.has(entry.path))

  function toggle(): void {
    haptics.tick()
    selection.toggle(entry)
  }

  function extend(): void {
    haptics.tick()
    selection.extendTo(entry)
  }

  return {
    isSelected,
    touchProps: {
      'aria-selected': isSelected,
      accessibilityActions: SELECT_ACTION,
      onAccessibilityAction: toggle,
      onLongPress: extend,
      onPress: () => (selection.isActive() ? toggle() : onOpen(entry)),
    },
  }
}
