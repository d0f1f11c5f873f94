import { FlashList } from '@shopify/flash-list'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import AppText from '@/components/common/AppText'
import EmptyState from '@/components/common/EmptyState'
import FileName from '@/components/common/FileName'
import Glyph from '@/components/common/Glyph'
import LoadingState from '@/components/common/LoadingState'
import Touchable from '@/components/common/Touchable'
import FavouritesSection from '@/components/favourites/FavouritesSection'
import FileGlyph from '@/components/files/FileGlyph'
import RequestFailed from '@/components/shell/RequestFailed'
import { ROOT } from '@/lib/files/paths'
import { isRecycleBin } from '@/lib/files/recycleBin'
import type { FolderListing } from '@/queries/useFolder'
import { GUTTER } from '@/theme/metrics'
import type { ServerPath } from '@/types/files'

interface Props {
  folder: ServerPath
  listing: FolderListing
  /** Goes above the favourites, in the list of shared folders. */
  shortcuts: ReactNode
  onOpen: (path: string) => void
}

export default function SubfolderList({ folder, listing, shortcuts, onOpen }: Props) {
  const { entries, error, hasMore, loadMore } = listing
  const subfolders = entries?.filter(({ path }) => !isRecycleBin(path))

  if (error) {
    return (
      <RequestFailed serverId={folder.serverId} title="Could not open this folder" error={error} />
    )
  }
  if (!subfolders) return <LoadingState />
  if (subfolders.length === 0) {
    const hint = 'Choose this folder, or make a new one in it.'
    return <EmptyState glyph="folderOpen" title="No folders in here" hint={hint} />
  }
  return (
    <FlashList
      data={subfolders}
      keyExtractor={({ path }) => path}
      renderItem={({ item }) => (
        <Touchable onPress={() => onOpen(item.path)} style={styles.row}>
          <View style={styles.picture}>
            <FileGlyph kind="folder" size={26} />
          </View>
          <FileName variant="row" maxLines={2} style={styles.name}>
            {item.name}
          </FileName>
          <Glyph name="chevronRight" size={18} tone="inkFaint" />
        </Touchable>
      )}
      onEndReached={loadMore}
      ListHeaderComponent={
        folder.path === ROOT ? (
          <>
            {shortcuts}
            <FavouritesSection serverId={folder.serverId} onOpen={onOpen} />
            <AppText role="heading" variant="label" style={styles.heading}>
              Shared folders
            </AppText>
          </>
        ) : null
      }
      ListFooterComponent={hasMore ? LoadingState : null}
    />
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 56,
    paddingLeft: 14,
    paddingRight: GUTTER,
    paddingVertical: 8,
  },
  heading: { paddingHorizontal: GUTTER, paddingVertical: 10 },
  picture: { width: 44, alignItems: 'center' },
  name: { flex: 1 },
})
