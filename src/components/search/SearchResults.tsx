import { type ComponentProps, useEffect, useMemo } from 'react'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'

import type { Action } from '@/components/common/ActionSheet'
import Banner from '@/components/common/Banner'
import EmptyState from '@/components/common/EmptyState'
import TabStrip from '@/components/common/TabStrip'
import { useOpenFile } from '@/components/files/actions/useOpenFile'
import EntryList from '@/components/files/EntryList'
import JobStrip from '@/components/files/jobs/JobStrip'
import EntrySelectionBar from '@/components/files/selection/EntrySelectionBar'
import PasteBar from '@/components/files/selection/PasteBar'
import { useIsSelecting, useSelection } from '@/components/files/selection/useSelection'
import { useShowInFolder } from '@/components/files/useShowInFolder'
import RequestFailed from '@/components/shell/RequestFailed'
import { useRootNavigation } from '@/context/useRootNavigation'
import { isConnectionError } from '@/lib/api/nasError'
import { describeError } from '@/lib/errors'
import { ROOT } from '@/lib/files/paths'
import { describeUnreadable, joinDetails } from '@/lib/format'
import {
  describeHit,
  describeHitCount,
  describeScope,
  KIND_FILTERS,
} from '@/lib/search/describeSearch'
import { hitsOfKind, type Search } from '@/stores/search/openSearch'
import { GUTTER } from '@/theme/metrics'
import type { FileEntry, ServerPath } from '@/types/files'

import SearchStatus from './SearchStatus'

interface Props {
  folder: ServerPath
  search: Search
}

export default function SearchResults({ folder, search }: Props) {
  const { serverId } = folder
  const { phase, error, hits, hasUnread, unreadableCount, kind } = useStore(search.store)
  const entries = useMemo(() => hitsOfKind({ hits, kind }), [hits, kind])
  const selection = useSelection(serverId)
  const isSelecting = useIsSelecting(selection)

  // A new search or filter clears the selection, so that no action applies to hidden rows.
  useEffect(() => selection.clear, [selection, search, kind])

  if (phase === 'failed' && hits.length === 0) {
    return <RequestFailed serverId={serverId} title="Could not search" error={error} />
  }

  const isLoadingMore = hasUnread && phase !== 'failed'
  const isEmpty = entries.length === 0 && phase !== 'searching' && !isLoadingMore
  const summary = joinDetails(
    `${describeHitCount(entries.length, hasUnread)} in ${describeScope(folder.path)}`,
    describeUnreadable(unreadableCount, 'result'),
  )
  return (
    <>
      <TabStrip tabs={KIND_FILTERS} value={kind} onChange={search.showKind} />
      <SearchStatus phase={phase} summary={summary} onStop={search.stop} />
      {phase === 'failed' && !isConnectionError(error) && (
        <Banner tone="error" message={describeError(error)} style={styles.failure} />
      )}
      <View style={styles.rows}>
        {isEmpty ? (
          <NoHits hasOtherKinds={hits.length > 0} isComplete={phase === 'finished'} />
        ) : (
          <HitList
            key={`${kind} ${search.text}`}
            serverId={serverId}
            entries={entries}
            selection={selection}
            isLoadingMore={isLoadingMore}
            onEndReached={search.loadMore}
          />
        )}
      </View>
      <JobStrip serverId={serverId} />
      <EntrySelectionBar serverId={serverId} selection={selection} loadAll={search.loadAll} />
      {!isSelecting && <PasteBar folder={{ serverId, path: ROOT }} />}
    </>
  )
}

type HitListProps = Omit<ComponentProps<typeof EntryList>, 'onOpen'>

/** The file list, with each row saying where it lies and offering to go there. */
function HitList(props: HitListProps) {
  const { serverId } = props
  const navigation = useRootNavigation()
  const show = useShowInFolder()
  const openFile = useOpenFile(serverId)

  function open(entry: FileEntry): void {
    if (entry.isDir) navigation.navigate('ShownFolder', { serverId, path: entry.path })
    else openFile(entry)
  }

  const showInFolder = ({ path }: FileEntry): Action => ({
    glyph: 'folderOpen',
    label: 'Show in folder',
    onPress: () => show({ serverId, path }),
  })

  return <EntryList {...props} describe={describeHit} firstActionFor={showInFolder} onOpen={open} />
}

interface NoHitsProps {
  hasOtherKinds: boolean
  /** False for a search that was stopped or broke off. */
  isComplete: boolean
}

function NoHits({ hasOtherKinds, isComplete }: NoHitsProps) {
  if (!isComplete) {
    const hint = 'The search ended early. Search again to let it finish.'
    return <EmptyState glyph="search" title="Nothing found so far" hint={hint} />
  }
  if (hasOtherKinds) {
    const hint = 'Choose All to see what else was found.'
    return <EmptyState glyph="search" title="Nothing of this kind" hint={hint} />
  }
  const hint = 'Try fewer letters or another folder. Recycle bins are not searched.'
  return <EmptyState glyph="search" title="Nothing found" hint={hint} />
}

const styles = StyleSheet.create({
  failure: { marginHorizontal: GUTTER, marginBottom: 8 },
  rows: { flex: 1 },
})
