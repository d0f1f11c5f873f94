import { FlashList } from '@shopify/flash-list'
import { clamp } from 'es-toolkit'
import { type ScrollViewProps, StyleSheet, useWindowDimensions } from 'react-native'

import LoadingState from '@/components/common/LoadingState'
import { useQuestions } from '@/components/common/useQuestions'
import { usePrefs } from '@/context/usePrefs'
import { describeEntry } from '@/lib/files/describeEntry'
import type { Selection } from '@/stores/files/selectionStore'
import { ADD_BUTTON_CLEARANCE, RAIL_WIDTH } from '@/theme/metrics'
import { useWindowClass } from '@/theme/useWindowClass'
import type { FileEntry } from '@/types/files'

import { useEntryActions } from './actions/useEntryActions'
import FileRow from './FileRow'
import FileTile from './FileTile'
import { useCheckboxReveal } from './selection/useSelection'

interface Props {
  serverId: string
  entries: FileEntry[]
  selection: Selection
  /** The line under a name, where it is not the size and date. */
  describe?: (entry: FileEntry) => string
  isLoadingMore: boolean
  refreshControl?: ScrollViewProps['refreshControl']
  onEndReached: () => void
  onOpen: (entry: FileEntry) => void
}

const TILE_WIDTH = 150
const SCREENS_AHEAD = 4

export default function EntryList(props: Props) {
  const { serverId, entries, selection, describe = describeEntry } = props
  const { isLoadingMore, refreshControl, onEndReached, onOpen } = props
  const { offer } = useQuestions()
  const actionsFor = useEntryActions(serverId)
  const checkboxReveal = useCheckboxReveal(selection)
  const isGrid = usePrefs((prefs) => prefs.viewMode === 'grid')
  const gridColumns = useGridColumns()
  const Item = isGrid ? FileTile : FileRow

  function showMenu(entry: FileEntry): void {
    offer({ title: entry.name, actions: actionsFor([entry], selection.clear) })
  }

  return (
    <FlashList
      key={isGrid ? 'grid' : 'list'}
      data={entries}
      keyExtractor={(entry) => entry.path}
      renderItem={({ item }) => (
        <Item
          serverId={serverId}
          entry={item}
          detail={describe(item)}
          selection={selection}
          checkboxReveal={checkboxReveal}
          onOpen={onOpen}
          onMore={showMenu}
        />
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
