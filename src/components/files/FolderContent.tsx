import { useIsFocused } from '@react-navigation/native'
import { useEffect, useEffectEvent } from 'react'
import { StyleSheet } from 'react-native'
import { useStore } from 'zustand'

import Banner from '@/components/common/Banner'
import Button from '@/components/common/Button'
import EmptyState from '@/components/common/EmptyState'
import LoadingState from '@/components/common/LoadingState'
import { usePullToRefresh } from '@/components/common/usePullToRefresh'
import RecycleBinBar from '@/components/recycleBin/RecycleBinBar'
import RequestFailed from '@/components/shell/RequestFailed'
import { useCore } from '@/context/useCore'
import { useViewOptions } from '@/context/usePlaces'
import { useRootNavigation } from '@/context/useRootNavigation'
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
import RootHeader from './root/RootHeader'
import { useMarkedEntry } from './useMarkedEntry'

interface Props {
  folder: ServerPath
  markedPath?: string
  selection: Selection
  onOpen: (entry: FileEntry) => void
  onMissing?: () => void
}

const NO_SHARES = {
  title: 'No shared folders',
  hint: 'An administrator can give this account access to some in DSM.',
}
const NO_ENTRIES = {
  title: 'This folder is empty',
  hint: 'Tap + to upload files or to make a folder.',
}
const READY_FOR_PASTE = { ...NO_ENTRIES, hint: 'Tap Paste to put what you chose here.' }
const NOTHING_DELETED = {
  title: 'The recycle bin is empty',
  hint: 'Items that DSM keeps after a delete show here, and can be restored.',
}

/** A folder's rows, or its loading, empty or error state. */
export default function FolderContent({ folder, markedPath, selection, onOpen, onMissing }: Props) {
  const navigation = useRootNavigation()
  const { sortOrder: order, viewMode } = useViewOptions(folder)
  const canPaste = useStore(useCore().files.clipboard.store, ({ content }) => content !== null)
  const isVisible = useIsFocused()
  const listing = useFolder(folder, { order, isVisible })
  const { entries, unreadableCount, error, hasMore, loadMore, refresh } = listing
  const mark = useMarkedEntry(listing, markedPath)
  const refreshControl = usePullToRefresh(refresh)

  // An error that is left from an earlier visit does not count while the folder is read again.
  const isMissing = isVisible && hasKind(error, 'notFound') && !listing.isFetching
  const reportMissing = useEffectEvent(() => onMissing?.())
  useEffect(() => {
    if (isMissing) reportMissing()
  }, [isMissing])

  const hasUsableRows = !!entries?.length && !hasKind(error, 'notFound', 'noPermission')
  if (error && (!hasUsableRows || mark === 'looking')) {
    return (
      <RequestFailed serverId={folder.serverId} title="Could not open this folder" error={error}>
        {isConnectionError(error) && folder.path !== ROOT && (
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
    const emptyText = emptyTextFor(folder.path, canPaste)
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
        viewMode={viewMode}
        selection={selection}
        markedPath={markedPath}
        header={folder.path === ROOT ? <RootHeader serverId={folder.serverId} /> : null}
        isLoadingMore={hasMore && !error}
        refreshControl={refreshControl}
        onEndReached={loadMore}
        onOpen={onOpen}
      />
    </>
  )
}

function emptyTextFor(path: string, canPaste: boolean): { title: string; hint: string } {
  if (path === ROOT) return NO_SHARES
  if (isShareRecycleBin(path)) return NOTHING_DELETED
  return canPaste ? READY_FOR_PASTE : NO_ENTRIES
}

const styles = StyleSheet.create({
  error: { marginHorizontal: GUTTER, marginVertical: 8 },
})
