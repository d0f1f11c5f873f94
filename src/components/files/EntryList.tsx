import { FlashList } from '@shopify/flash-list'
import { clamp, compact } from 'es-toolkit'
import { type ReactElement, useEffect } from 'react'
import { type ScrollViewProps, StyleSheet, useWindowDimensions } from 'react-native'

import type { Action } from '@/components/common/ActionSheet'
import LoadingState from '@/components/common/LoadingState'
import { useDialogs } from '@/components/common/useDialogs'
import { useCore } from '@/context/useCore'
import { useLocale } from '@/context/useLocale'
import { usePrefs } from '@/context/usePrefs'
import { describeEntry, shownNameOf } from '@/lib/files/describeEntry'
import type { Selection } from '@/stores/files/selectionStore'
import { ADD_BUTTON_CLEARANCE } from '@/theme/metrics'
import { useContentWidth } from '@/theme/useWindowClass'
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
  /** An extra action that comes first in a row's menu. */
  firstActionFor?: (entry: FileEntry) => Action
  /** The entry at which the list opens. */
  markedPath?: string
  header?: ReactElement | null
  isLoadingMore: boolean
  refreshControl?: ScrollViewProps['refreshControl']
  onEndReached: () => void
  onOpen: (entry: FileEntry) => void
}

const TILE_WIDTH = 185
// With a larger value, a phone would ask for the second page before anyone had scrolled.
const SCREENS_AHEAD = 3

export default function EntryList(props: Props) {
  const { serverId, entries, selection, markedPath, describe } = props
  const { firstActionFor, header, isLoadingMore, refreshControl, onEndReached, onOpen } = props
  const locale = useLocale()
  const { showMenu } = useDialogs()
  const actionsFor = useEntryActions(serverId)
  const checkboxReveal = useCheckboxReveal(selection)
  const isGrid = usePrefs((prefs) => prefs.viewMode === 'grid')
  const gridColumns = useGridColumns()
  const Item = isGrid ? FileTile : FileRow
  const columns = isGrid ? gridColumns : 1
  const markedIndex = markedPath ? entries.findIndex(({ path }) => path === markedPath) : -1
  const { seeding } = useCore().downloadStation
  useEffect(() => selection.setRows(entries), [selection, entries])

  function openMenu(entry: FileEntry): void {
    seeding.prepare(serverId)
    const actions = compact([firstActionFor?.(entry), ...actionsFor([entry], selection.clear)])
    showMenu({ title: shownNameOf(entry.path), actions })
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
          detail={describe?.(item) ?? describeEntry(item, locale)}
          isMarked={item.path === markedPath}
          selection={selection}
          checkboxReveal={checkboxReveal}
          onOpen={onOpen}
          onMore={openMenu}
        />
      )}
      numColumns={columns}
      // One row stays above the marked one, to show that the list does not begin there.
      initialScrollIndex={markedIndex > columns ? markedIndex - columns : undefined}
      // Keeping the scroll position would hide an entry that a refresh puts above the first row.
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={onEndReached}
      onEndReachedThreshold={SCREENS_AHEAD}
      refreshControl={refreshControl}
      ListHeaderComponent={header}
      ListFooterComponent={isLoadingMore ? LoadingState : null}
      contentContainerStyle={isGrid ? styles.grid : styles.list}
    />
  )
}

function useGridColumns(): number {
  const { fontScale } = useWindowDimensions()
  const listWidth = useContentWidth()
  return clamp(Math.floor(listWidth / (TILE_WIDTH * fontScale)), 2, 8)
}

const styles = StyleSheet.create({
  list: { paddingBottom: ADD_BUTTON_CLEARANCE },
  grid: { paddingBottom: ADD_BUTTON_CLEARANCE, paddingHorizontal: 9, paddingTop: 5 },
})
