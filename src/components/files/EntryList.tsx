import { FlashList } from '@shopify/flash-list'
import { clamp, compact } from 'es-toolkit'
import { type ReactElement, useEffect } from 'react'
import { type ScrollViewProps, StyleSheet, useWindowDimensions } from 'react-native'

import type { Action } from '@/components/common/ActionSheet'
import LoadingState from '@/components/common/LoadingState'
import { useDialogs } from '@/components/common/useDialogs'
import { useCore } from '@/context/useCore'
import { useLocale } from '@/context/useLocale'
import { describeEntry, describeTile, shortNameOf } from '@/lib/files/describeEntry'
import type { Selection } from '@/stores/files/selectionStore'
import { LIST_END_CLEARANCE } from '@/theme/metrics'
import { useContentWidth } from '@/theme/useWindowClass'
import type { FileEntry } from '@/types/files'
import type { ViewMode } from '@/types/prefs'

import { useEntryActions } from './actions/useEntryActions'
import EntryCells from './EntryCells'
import FileRow from './FileRow'
import FileTile from './FileTile'
import PhotoSquare from './PhotoSquare'
import { useCheckboxReveal } from './selection/useSelection'
import { useColumnWidths } from './useColumnWidths'

interface Props {
  serverId: string
  entries: FileEntry[]
  selection: Selection
  viewMode?: ViewMode
  /** The line under a name, where it is not the size and date. */
  describe?: (entry: FileEntry) => string
  /** One more action for a row's menu. */
  extraActionFor?: (entry: FileEntry) => Action
  /** The entry at which the list opens. */
  markedPath?: string
  header?: ReactElement | null
  isLoadingMore: boolean
  refreshControl?: ScrollViewProps['refreshControl']
  onEndReached: () => void
  onOpen: (entry: FileEntry) => void
}

const TILE_WIDTH = 105
const SQUARE_WIDTH = 90
// With a larger value, a phone would ask for the second page before anyone had scrolled.
const SCREENS_AHEAD = 3

export default function EntryList(props: Props) {
  const { serverId, entries, selection, viewMode = 'list', markedPath, describe } = props
  const { extraActionFor, header, isLoadingMore, refreshControl, onEndReached, onOpen } = props
  const locale = useLocale()
  const { showMenu } = useDialogs()
  const actionsFor = useEntryActions(serverId)
  const checkboxReveal = useCheckboxReveal(selection)
  const columns = useItemsPerRow(viewMode)
  const widths = useColumnWidths()
  const markedIndex = markedPath ? entries.findIndex(({ path }) => path === markedPath) : -1
  const { seeding } = useCore().downloadStation
  useEffect(() => selection.setRows(entries), [selection, entries])

  function openMenu(entry: FileEntry): void {
    seeding.prepare(serverId)
    const actions = compact([extraActionFor?.(entry), ...actionsFor([entry], selection.clear)])
    showMenu({ title: shortNameOf(entry.path), actions })
  }

  function renderEntry(entry: FileEntry): ReactElement {
    const isMarked = entry.path === markedPath
    const shared = {
      serverId,
      entry,
      isMarked,
      selection,
      checkboxReveal,
      onOpen,
      onMore: openMenu,
    }
    if (viewMode === 'grid') return <FileTile {...shared} detail={describeTile(entry, locale)} />
    if (describe) return <FileRow {...shared} detail={describe(entry)} />

    const detail = describeEntry(entry, locale)
    if (viewMode === 'photos') return <PhotoSquare {...shared} detail={detail} />
    const cells = widths && <EntryCells entry={entry} widths={widths} locale={locale} />
    return <FileRow {...shared} detail={detail} cells={cells} />
  }

  return (
    <FlashList
      key={viewMode}
      data={entries}
      keyExtractor={(entry) => entry.path}
      renderItem={({ item }) => renderEntry(item)}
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
      contentContainerStyle={styles[viewMode]}
    />
  )
}

function useItemsPerRow(viewMode: ViewMode): number {
  const { fontScale } = useWindowDimensions()
  const listWidth = useContentWidth()
  if (viewMode === 'photos') return clamp(Math.floor(listWidth / SQUARE_WIDTH), 4, 8)
  if (viewMode === 'grid') return clamp(Math.floor(listWidth / (TILE_WIDTH * fontScale)), 2, 8)
  return 1
}

const styles = StyleSheet.create({
  list: { paddingBottom: LIST_END_CLEARANCE },
  grid: { paddingBottom: LIST_END_CLEARANCE, paddingHorizontal: 5, paddingTop: 3 },
  photos: { paddingBottom: LIST_END_CLEARANCE },
})
