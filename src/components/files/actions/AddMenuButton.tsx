import AddButton from '@/components/common/AddButton'
import { useDialogs } from '@/components/common/useDialogs'
import { useIsSelecting } from '@/components/files/selection/useSelection'
import { useUploadActions } from '@/components/transfers/useUploadActions'
import { useSheets } from '@/context/useSheets'
import { quoteName } from '@/lib/files/describeEntry'
import { ROOT } from '@/lib/files/paths'
import type { Selection } from '@/stores/files/selectionStore'
import type { ServerPath } from '@/types/files'

import NewFolderSheet from './NewFolderSheet'

interface Props {
  folder: ServerPath
  selection: Selection
}

export default function AddMenuButton({ folder, selection }: Props) {
  const sheets = useSheets()
  const { showMenu } = useDialogs()
  const isSelecting = useIsSelecting(selection)
  const uploadActions = useUploadActions(folder)
  if (folder.path === ROOT || isSelecting) return null

  const addFolder = () =>
    sheets.open<string>((close) => <NewFolderSheet parent={folder} onClose={close} />)

  function openMenu(): void {
    showMenu({
      title: `Add to ${quoteName(folder.path)}`,
      actions: [{ glyph: 'newFolder', label: 'New folder', onPress: addFolder }, ...uploadActions],
    })
  }

  return <AddButton label="Add" onPress={openMenu} />
}
