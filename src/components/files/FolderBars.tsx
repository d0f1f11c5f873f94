import { useFocusEffect } from '@react-navigation/native'
import { useCallback, useState } from 'react'
import { View } from 'react-native'

import { useCore } from '@/context/useCore'
import { MAX_SELECTED_ITEMS } from '@/lib/files/guards'
import { isRecycleBin } from '@/lib/files/recycleBin'
import type { Selection } from '@/stores/files/selectionStore'
import { useIsShortWindow } from '@/theme/useWindowClass'
import type { FileEntry, ServerPath } from '@/types/files'

import JobStrip from './jobs/JobStrip'
import EntrySelectionBar from './selection/EntrySelectionBar'
import PasteBar from './selection/PasteBar'
import { useIsSelecting } from './selection/useSelection'

interface Props {
  folder: ServerPath
  selection: Selection
}

/** The bars below a folder's rows: its server's jobs, then the selection or the clipboard. */
export default function FolderBars({ folder, selection }: Props) {
  const { connections, hiddenFolders, toasts } = useCore()
  const isSelecting = useIsSelecting(selection)
  const isShort = useIsShortWindow()
  const [height, setHeight] = useState(0)
  useFocusEffect(
    useCallback(() => {
      toasts.barsHeight.setState(height)
      return () => toasts.barsHeight.setState(0)
    }, [toasts, height]),
  )

  /** The recycle bin is left out, since it would rule out Cut and Delete for all the rest. */
  async function loadAll(): Promise<FileEntry[]> {
    const client = connections.clientFor(folder.serverId)
    const entries = await client.list(folder.path, { atMost: MAX_SELECTED_ITEMS })
    return hiddenFolders.leaveOut(entries).filter(({ path }) => !isRecycleBin(path))
  }

  return (
    <View onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
      {/* Without the strip, the header's count still leads to the jobs. */}
      {!isShort && <JobStrip serverId={folder.serverId} />}
      <EntrySelectionBar serverId={folder.serverId} selection={selection} loadAll={loadAll} />
      {!isSelecting && <PasteBar folder={folder} />}
    </View>
  )
}
