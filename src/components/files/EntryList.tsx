import { FlashList } from '@shopify/flash-list'
import { clamp } from 'es-toolkit'
import { type ScrollViewProps, StyleSheet, useWindowDimensions } from 'react-native'

import LoadingState from '@/components/common/LoadingState'
import { usePrefs } from '@/context/usePrefs'
import { ADD_BUTTON_CLEARANCE, RAIL_WIDTH } from '@/theme/metrics'
import { useWindowClass } from '@/theme/useWindowClass'
import type { FileEntry } from '@/types/files'

import FileRow from './FileRow'
import FileTile from './FileTile'

interface Props {
  serverId: string
  entries: FileEntry[]
  isLoadingMore: boolean
  refreshControl: ScrollViewProps['refreshControl']
  onEndReached: () => void
  onOpen: (entry: FileEntry) => void
}

const TILE_WIDTH = 150
const SCREENS_AHEAD = 4

export default function EntryList(props: Props) {
  const { serverId, entries, isLoadingMore, refreshControl, onEndReached, onOpen } = props
  const isGrid = usePrefs((prefs) => prefs.viewMode === 'grid')
  const gridColumns = useGridColumns()
  const Item = isGrid ? FileTile : FileRow
  return (
    <FlashList
      key={isGrid ? 'grid' : 'list'}
      data={entries}
      keyExtractor={(entry) => entry.path}
      renderItem={({ item }) => (
        <Item serverId={serverId} entry={item} onPress={() => onOpen(item)} />
      )}
      numColumns={isGrid ? gridColumns : 1}
      // It would hide an entry that a refresh puts above the first row.
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={onEndReached}
      onEndReachedThreshold={SCREENS_AHEAD}
      refreshControl={refreshControl}
      ListFooterComponent={isLoadingMore ? LoadingState : null}
      contentContainerStyle={isGrid ? styles.grid : styles.list}
    />
  )
}

function useGridColumns(): number {
  const { width } = useWindowDimensions()
  const listWidth = useWindowClass() === 'wide' ? width - RAIL_WIDTH : width
  return clamp(Math.floor(listWidth / TILE_WIDTH), 2, 8)
}

const styles = StyleSheet.create({
  list: { paddingBottom: ADD_BUTTON_CLEARANCE },
  grid: { paddingBottom: ADD_BUTTON_CLEARANCE, paddingHorizontal: 9, paddingTop: 5 },
})
