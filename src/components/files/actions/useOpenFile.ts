import { compact } from 'es-toolkit'

import { useDialogs } from '@/components/common/useDialogs'
import { useViewerAction } from '@/components/preview/useViewerAction'
import { useLocale } from '@/context/useLocale'
import { describeEntry, shortNameOf } from '@/lib/files/describeEntry'
import { fileKindOf } from '@/lib/files/fileKinds'
import type { FileEntry } from '@/types/files'

import { useDownloadActions } from './useDownloadActions'
import { useOperationActions } from './useOperationActions'

/** What a tap on a file does: one that has a viewer opens at once, and any other offers a menu. */
export function useOpenFile(serverId: string): (file: FileEntry) => void {
  const locale = useLocale()
  const { showMenu } = useDialogs()
  const viewerActionFor = useViewerAction(serverId)
  const downloadsFor = useDownloadActions(serverId)
  const operationsFor = useOperationActions(serverId)

  function openMenu(file: FileEntry): void {
    const { download, openIn } = downloadsFor([file])
    const extract = fileKindOf(file) === 'archive' && operationsFor([file]).extract
    const actions = compact([download, openIn, extract])
    showMenu({ title: shortNameOf(file.path), message: describeEntry(file, locale), actions })
  }

  return (file) => {
    const viewerAction = viewerActionFor(file)
    if (viewerAction) viewerAction.onPress()
    else openMenu(file)
  }
}
