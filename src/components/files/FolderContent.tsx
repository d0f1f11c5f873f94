import { useIsFocused } from '@react-navigation/native'
import { StyleSheet } from 'react-native'

import Banner from '@/components/common/Banner'
import Button from '@/components/common/Button'
import EmptyState from '@/components/common/EmptyState'
import LoadingState from '@/components/common/LoadingState'
import { usePullToRefresh } from '@/components/common/usePullToRefresh'
import FavouritesSection from '@/components/favourites/FavouritesSection'
import RecycleBinBar from '@/components/recycleBin/RecycleBinBar'
import RequestFailed from '@/components/shell/RequestFailed'
import { usePrefs } from '@/context/usePrefs'
import { useRootNavigation } from '@/context/useRootNavigation'
import { useShowFolder } from '@/context/useShowFolder'
import { hasKind, isConnectionError } from '@/lib/api/nasError'
import { describeError } from '@/lib/errors'
import { quoteName } from '@/lib/files/describeEntry'
import { ROOT } from '@/lib/files/paths'
import { isShareRecycleBin } from '@/lib/files/recycleBin'
import { describeUnreadable } from '@/lib/format'
import { useFolder } from '@/queries/useFolder'
import type { Selection } from '@/stores/files/selectionStore'
import { GUTTER } from '@/theme/metrics'
import type { FileEntry, ServerPath } from '@/types/files'

import EntryList from './EntryList'
import { useMarkedEntry } from './useMarkedEntry'

interface Props {
  folder: ServerPath
  markedPath?: string
  selection: Selection
  onOpen: (entry: FileEntry) => void
}

const NO_SHARES = {
  title: 'No shared folders',
  hint: 'An administrator can give this account access to some in DSM.',
}
const NO_ENTRIES = {
  title: 'This folder is empty',
  hint: 'Tap + to upload files or to make a folder.',
}
const NOTHING_DELETED = {
  title: 'The recycle bin is empty',
  hint: 'Items that DSM keeps after a delete show here, and can be restored.',
}

/** A folder's rows, or its loading, empty or error state. */
export default function FolderContent({ folder, markedPath, selection, onOpen }: Props) {
  const navigation = useRootNavigation()
  const order = usePrefs((prefs) => prefs.sortOrder)
  const isVisible = useIsFocused()
  const listing = useFolder(folder, { order, isVisible })
  const { entries, unreadableCount, error, hasMore, loadMore, refresh } = listing
  const mark = useMarkedEntry(listing, markedPath)
  const refreshControl = usePullToRefresh(refresh)

  const hasUsableRows = !!entries?.length && !hasKind(error, 'notFound', 'noPermission')
  if (error && (!hasUsableRows || mark === 'looking')) {
    return (
      <RequestFailed serverId={folder.serverId} title="Could not open this folder" error={error}>
        {isConnectionError(error) && (
          <Button
            look="plain"
            label="See what is on this phone"
            onPress={() => navigation.navigate('PhoneFolder', {})}
          />
        )}
      </RequestFailed>
    )
  }
  if (!entries || mark === 'looking') return <LoadingState />
  const gap = describeUnreadable(unreadableCount, 'item')
  if (entries.length === 0 && !gap) {
    const emptyText = emptyTextFor(folder.path)
    return <EmptyState glyph="folderOpen" {...emptyText} refreshControl={refreshControl} />
  }
  return (
    <>
      {error && !isConnectionError(error) && (
        <Banner tone="error" message={describeError(error)} style={styles.error} />
      )}
      {gap && <Banner message={gap} style={styles.error} />}
      {markedPath && mark === 'missing' && !gap && (
        <Banner message={`${quoteName(markedPath)} is no longer here.`} style={styles.error} />
      )}
      {isShareRecycleBin(folder.path) && <RecycleBinBar bin={folder} />}
      <EntryList
        serverId={folder.serverId}
        entries={entries}
        selection={selection}
        markedPath={markedPath}
        header={folder.path === ROOT ? <RootFavourites serverId={folder.serverId} /> : null}
        isLoadingMore={hasMore && !error}
        refreshControl={refreshControl}
        onEndReached={loadMore}
        onOpen={onOpen}
      />
    </>
  )
}

function emptyTextFor(path: string): { title: string; hint: string } {
  if (path === ROOT) return NO_SHARES
  return isShareRecycleBin(path) ? NOTHING_DELETED : NO_ENTRIES
}

interface RootFavouritesProps {
  serverId: string
}

/** The favourites on the Files tab, where Back from a favourite leads to its parent folder. */
function RootFavourites({ serverId }: RootFavouritesProps) {
  const isFocused = useIsFocused()
  const showFolder = useShowFolder()
  return (
    <FavouritesSection
      serverId={serverId}
      isVisible={isFocused}
      onOpen={(path) => showFolder({ serverId, path })}
    />
  )
}

const styles = StyleSheet.create({
  error: { marginHorizontal: GUTTER, marginVertical: 8 },
})
