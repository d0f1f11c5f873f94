import { compact, noop } from 'es-toolkit'
import { Platform } from 'react-native'

import type { Action, ActionGroup } from '@/components/common/ActionSheet'
import { useFavouriteAction } from '@/components/favourites/useFavouriteAction'
import { useDetailsAction } from '@/components/files/details/useDetailsAction'
import { useViewerAction } from '@/components/preview/useViewerAction'
import { useEmptyAction } from '@/components/recycleBin/useEmptyAction'
import { useShareLinkAction } from '@/components/sharedLinks/useShareLinkAction'
import { useSpaceAction } from '@/components/space/useSpaceAction'
import { fileKindOf } from '@/lib/files/fileKinds'
import { isProtected } from '@/lib/files/guards'
import { parentOf, ROOT } from '@/lib/files/paths'
import { isInRecycleBin, isShareRecycleBin } from '@/lib/files/recycleBin'
import { isVideo } from '@/lib/files/videoNames'
import type { FileEntry } from '@/types/files'

import { useDownloadActions } from './useDownloadActions'
import { useOperationActions } from './useOperationActions'
import { usePlanActions } from './usePlanActions'

/** The entries may lie in different folders. `onBegin` runs when an action goes ahead. */
type ActionsFor = (entries: FileEntry[], onBegin?: () => void) => Action[]

/** All that can be done with some entries, for a row's menu and for the selection bar alike. */
export function useEntryActions(serverId: string): ActionsFor {
  const operationsFor = useOperationActions(serverId)
  const plansFor = usePlanActions(serverId)
  const downloadsFor = useDownloadActions(serverId)
  const viewerActionFor = useViewerAction(serverId)
  const shareLinkActionFor = useShareLinkAction(serverId)
  const favouriteActionFor = useFavouriteAction(serverId)
  const emptyActionFor = useEmptyAction(serverId)
  const spaceActionFor = useSpaceAction(serverId)
  const detailsActionFor = useDetailsAction(serverId)

  return (entries, onBegin = noop) => {
    const paths = entries.map(({ path }) => path)
    const actions = {
      ...operationsFor(entries, onBegin),
      ...plansFor(entries),
      ...downloadsFor(entries, onBegin),
    }
    const only = entries.length === 1 ? entries[0] : undefined
    const areChangeable = !paths.some(isProtected)

    const onlyFile = only?.isDir ? undefined : only
    const restore = paths.every(isInRecycleBin) && actions.restore
    const extract = entries.every((entry) => fileKindOf(entry) === 'archive') && actions.extract
    const view = only && viewerActionFor(only)
    const openIn = onlyFile && actions.openIn
    const main = restore || extract || view || openIn
    const inGroup = (group: ActionGroup, ...members: (Action | false | undefined)[]) =>
      compact(members).map((action): Action => ({
        ...action,
        group: action === main ? 'main' : group,
      }))

    // This order is the selection bar's. A menu goes by the groups.
    return [
      ...inGroup('last', only?.isDir && isShareRecycleBin(only.path) && emptyActionFor(only.path)),
      ...inGroup(
        'common',
        restore,
        areChangeable && actions.cut,
        actions.copy,
        areChangeable && only && actions.rename,
      ),
      ...inGroup('last', areChangeable && actions.delete),
      ...inGroup('common', paths.every((path) => parentOf(path) !== ROOT) && actions.download),
      ...inGroup(
        'organise',
        areChangeable && actions.moveTo,
        actions.copyTo,
        areChangeable && !only && actions.renameMany,
        entries.some(isVideo) && !paths.some(isInRecycleBin) && actions.tidyUp,
        extract,
        areChangeable && actions.compress,
      ),
      ...inGroup(
        'send',
        view,
        openIn,
        // On iOS, Open in… is the share sheet.
        onlyFile && Platform.OS === 'android' && actions.share,
        only && areChangeable && !isInRecycleBin(only.path) && shareLinkActionFor(only),
      ),
      ...inGroup(
        'about',
        only?.isDir && favouriteActionFor(only.path),
        only?.isDir && spaceActionFor(only.path),
        only && detailsActionFor(only),
      ),
    ]
  }
}
