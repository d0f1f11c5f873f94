import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import ServerContent from '@/components/shell/ServerContent'
import { ROOT } from '@/lib/files/paths'
import { useIsShortWindow } from '@/theme/useWindowClass'
import type { FileEntry, ServerPath } from '@/types/files'

import AddMenuButton from './actions/AddMenuButton'
import { useOpenFile } from './actions/useOpenFile'
import FolderBars from './FolderBars'
import FolderContent from './FolderContent'
import FolderHeading from './FolderHeading'
import FolderToolbar from './FolderToolbar'
import { useSelection } from './selection/useSelection'

interface Props {
  folder: ServerPath
  /** An entry to scroll to and mark. */
  markedPath?: string
  /** Where height is scarce, the header is given the folder's toolbar to hold. */
  renderHeader: (toolbar: ReactNode) => ReactNode
  onOpenFolder: (path: string) => void
  onGoUp: (ancestor: string) => void
  /** The NAS says that there is no such folder. */
  onMissing?: () => void
}

export default function FolderView(props: Props) {
  const { folder, markedPath, renderHeader, onOpenFolder, onGoUp, onMissing } = props
  const isShort = useIsShortWindow()
  const selection = useSelection(folder.serverId)
  const openFile = useOpenFile(folder.serverId)

  function open(entry: FileEntry): void {
    if (entry.isDir) onOpenFolder(entry.path)
    else openFile(entry)
  }

  function chooseStep(step: string): void {
    if (step !== folder.path) onGoUp(step)
  }

  // The shared folders have their heading in the list, under the favourites.
  const hasToolbar = folder.path !== ROOT
  return (
    <>
      {renderHeader(
        hasToolbar && isShort && (
          <FolderToolbar folder={folder} onChoose={chooseStep} style={styles.inHeader} />
        ),
      )}
      <ServerContent serverId={folder.serverId}>
        {hasToolbar && !isShort && <FolderHeading folder={folder} onChoose={chooseStep} />}
        <View style={styles.rows}>
          <FolderContent
            folder={folder}
            markedPath={markedPath}
            selection={selection}
            onOpen={open}
            onMissing={onMissing}
          />
          <AddMenuButton folder={folder} selection={selection} />
        </View>
        <FolderBars folder={folder} selection={selection} />
      </ServerContent>
    </>
  )
}

const styles = StyleSheet.create({
  inHeader: { flex: 1.8 },
  rows: { flex: 1 },
})
