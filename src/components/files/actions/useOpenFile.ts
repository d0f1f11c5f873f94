import { compact } from 'es-toolkit'

import { useDialogs } from '@/components/common/useDialogs'
import { useViewerAction } from '@/components/preview/useViewerAction'
import { describeEntry } from '@/lib/files/describeEntry'
import { fileKindOf } from '@/lib/files/fileKinds'
import type { FileEntry } from '@/types/files'

import { useDownloadActions } from './useDownloadActions'
import { useOperationActions } from './useOperationActions'

/** What a tap on a file does: a video plays, and any other file offers the ways to open it. */
export function useOpenFile(serverId: string): (file: FileEntry) => void {
  const { showMenu } = useDialogs()
  const viewerActionFor = useViewerAction(serverId)
  const downloadsFor = useDownloadActions(serverId)
  const operationsFor = useOperationActions(serverId)

  function openMenu(file: FileEntry): void {
    const { download, openIn } = downloadsFor([file])
    const extract = fileKindOf(file) === 'archive' && operationsFor([file.path]).extract
    const actions = compact([viewerActionFor(file), download, openIn, extract])
    showMenu({ title: file.name, message: describeEntry(file), actions })
  }

  return (file) => {
    if (fileKindOf(file) === 'video') viewerActionFor(file)?.onPress()
    else openMenu(file)
  }
}
