import { compact, noop } from 'es-toolkit'
import { Platform } from 'react-native'

import type { Action } from '@/components/common/ActionSheet'
import { useFavouriteAction } from '@/components/favourites/useFavouriteAction'
import { useDetailsAction } from '@/components/files/details/useDetailsAction'
import { useViewerAction } from '@/components/preview/useViewerAction'
import { useShareLinkAction } from '@/components/sharedLinks/useShareLinkAction'
import { fileKindOf } from '@/lib/files/fileKinds'
import { isProtected } from '@/lib/files/guards'
import { parentOf, ROOT } from '@/lib/files/paths'
import { isInRecycleBin } from '@/lib/files/recycleBin'
import type { FileEntry } from '@/types/files'

import { useDownloadActions } from './useDownloadActions'
import { useOperationActions } from './useOperationActions'

/** The entries may lie in different folders. `onBegin` runs when an action goes ahead. */
type ActionsFor = (entries: FileEntry[], onBegin?: () => void) => Action[]

/** All that can be done with some entries, for a row's menu and for the selection bar alike. */
export function useEntryActions(serverId: string): ActionsFor {
  const operationsFor = useOperationActions(serverId)
  const downloadsFor = useDownloadActions(serverId)
  const viewerActionFor = useViewerAction(serverId)
  const shareLinkActionFor = useShareLinkAction(serverId)
  const favouriteActionFor = useFavouriteAction(serverId)
  const detailsActionFor = useDetailsAction(serverId)

  return (entries, onBegin = noop) => {
    const paths = entries.map(({ path }) => path)
    const actions = { ...operationsFor(paths, onBegin), ...downloadsFor(entries, onBegin) }
    const only = entries.length === 1 ? entries[0] : undefined
    const areChangeable = !paths.some(isProtected)

    return compact([
      paths.every(isInRecycleBin) && actions.restore,
      areChangeable && actions.cut,
      actions.copy,
      areChangeable && only && actions.rename,
      areChangeable && actions.delete,
      paths.every((path) => parentOf(path) !== ROOT) && actions.download,
      entries.every((entry) => fileKindOf(entry) === 'archive') && actions.extract,
      areChangeable && actions.compress,
      only && viewerActionFor(only),
      only && !only.isDir && actions.openIn,
      // On iOS, Open in… is the share sheet.
      only && !only.isDir && Platform.OS === 'android' && actions.share,
      only && areChangeable && !isInRecycleBin(only.path) && shareLinkActionFor(only),
      only?.isDir && favouriteActionFor(only.path),
      only && detailsActionFor(only),
    ])
  }
}
