import { StyleSheet, View } from 'react-native'

import ServerContent from '@/components/shell/ServerContent'
import type { FileEntry, ServerPath } from '@/types/files'

import AddMenuButton from './actions/AddMenuButton'
import { useOpenFile } from './actions/useOpenFile'
import FolderBars from './FolderBars'
import FolderContent from './FolderContent'
import FolderToolbar from './FolderToolbar'
import { useSelection } from './selection/useSelection'

interface Props {
  folder: ServerPath
  /** An entry to scroll to and mark. */
  markedPath?: string
  onOpenFolder: (path: string) => void
  onGoUp: (ancestor: string) => void
}

/** All of a folder's screen that lies below the header. */
export default function FolderView({ folder, markedPath, onOpenFolder, onGoUp }: Props) {
  const selection = useSelection(folder.serverId)
  const openFile = useOpenFile(folder.serverId)

  function open(entry: FileEntry): void {
    if (entry.isDir) onOpenFolder(entry.path)
    else openFile(entry)
  }

  function chooseStep(step: string): void {
    if (step !== folder.path) onGoUp(step)
  }

  return (
    <ServerContent serverId={folder.serverId}>
      <FolderToolbar folder={folder} onChoose={chooseStep} />
      <View style={styles.rows}>
        <FolderContent
          folder={folder}
          markedPath={markedPath}
          selection={selection}
          onOpen={open}
        />
        <AddMenuButton folder={folder} selection={selection} />
      </View>
      <FolderBars folder={folder} selection={selection} />
    </ServerContent>
  )
}

const styles = StyleSheet.create({
  rows: { flex: 1 },
})
