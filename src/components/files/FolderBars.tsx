import { useCore } from '@/context/useCore'
import { MAX_SELECTED_ITEMS } from '@/lib/files/guards'
import { isRecycleBin } from '@/lib/files/recycleBin'
import type { Selection } from '@/stores/files/selectionStore'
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
  const { connections, hiddenFolders } = useCore()
  const isSelecting = useIsSelecting(selection)

  /** The recycle bin is left out, since it would rule out Cut and Delete for all the rest. */
  async function loadAll(): Promise<FileEntry[]> {
    const client = connections.clientFor(folder.serverId)
    const entries = await client.list(folder.path, { atMost: MAX_SELECTED_ITEMS })
    return hiddenFolders.leaveOut(entries).filter(({ path }) => !isRecycleBin(path))
  }

  return (
    <>
      <JobStrip serverId={folder.serverId} />
      <EntrySelectionBar serverId={folder.serverId} selection={selection} loadAll={loadAll} />
      {!isSelecting && <PasteBar folder={folder} />}
    </>
  )
}
