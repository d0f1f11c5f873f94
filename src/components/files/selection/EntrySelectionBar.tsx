import { useIsFocused } from '@react-navigation/native'
import { useEffect, useState } from 'react'
import { useStore } from 'zustand'

import SelectionBar from '@/components/common/SelectionBar'
import { useAndroidBack } from '@/components/common/useAndroidBack'
import { useEntryActions } from '@/components/files/actions/useEntryActions'
import { useCore } from '@/context/useCore'
import type { Selection } from '@/stores/files/selectionStore'
import type { FileEntry } from '@/types/files'

interface Props {
  serverId: string
  selection: Selection
  /** Every entry of the list, including those that have not been loaded yet. */
  loadAll: () => Promise<FileEntry[]>
}

/** Draws nothing while nothing is selected. */
export default function EntrySelectionBar({ serverId, selection, loadAll }: Props) {
  const { toasts, downloadStation } = useCore()
  const actionsFor = useEntryActions(serverId)
  const entries = useStore(selection.store, (state) => state.entries)
  const [isSelectingAll, setSelectingAll] = useState(false)
  const isFocused = useIsFocused()
  const isSelecting = entries.size > 0
  useAndroidBack(selection.clear, isFocused && isSelecting)
  useEffect(() => {
    if (isSelecting) downloadStation.seeding.prepare(serverId)
  }, [isSelecting, downloadStation, serverId])

  async function selectAll(): Promise<void> {
    setSelectingAll(true)
    try {
      const all = await loadAll()
      // A slow answer must not replace a selection that the user has changed since.
      if (selection.store.getState().entries === entries) selection.selectAll(all)
    } catch (error) {
      toasts.showError(error)
    }
    setSelectingAll(false)
  }

  if (!isSelecting) return null
  return (
    <SelectionBar
      count={entries.size}
      actions={actionsFor([...entries.values()], selection.clear)}
      isSelectingAll={isSelectingAll}
      onSelectAll={selectAll}
      onClose={selection.clear}
    />
  )
}
