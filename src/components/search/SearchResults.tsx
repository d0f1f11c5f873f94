import { useEffect, useMemo } from 'react'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'

import Banner from '@/components/common/Banner'
import TabStrip from '@/components/common/TabStrip'
import JobStrip from '@/components/files/jobs/JobStrip'
import EntrySelectionBar from '@/components/files/selection/EntrySelectionBar'
import PasteBar from '@/components/files/selection/PasteBar'
import { useIsSelecting, useSelection } from '@/components/files/selection/useSelection'
import RequestFailed from '@/components/shell/RequestFailed'
import { isConnectionError } from '@/lib/api/nasError'
import { describeError } from '@/lib/errors'
import { ROOT } from '@/lib/files/paths'
import { describeHitCount, describeScope, KIND_FILTERS } from '@/lib/search/describeSearch'
import { hitsOfKind, type Search } from '@/stores/search/openSearch'
import { GUTTER } from '@/theme/metrics'
import type { ServerPath } from '@/types/files'

import HitList from './HitList'
import NoHits from './NoHits'
import SearchStatus from './SearchStatus'

interface Props {
  folder: ServerPath
  search: Search
}

export default function SearchResults({ folder, search }: Props) {
  const { serverId } = folder
  const { phase, error, hits, hasUnread, kind } = useStore(search.store)
  const entries = useMemo(() => hitsOfKind({ hits, kind }), [hits, kind])
  const selection = useSelection()
  const isSelecting = useIsSelecting(selection)

  // An action must not reach rows that a new search or another filter has taken out of sight.
  useEffect(() => selection.clear, [selection, search, kind])

  if (phase === 'failed' && hits.length === 0) {
    return <RequestFailed serverId={serverId} title="Could not search" error={error} />
  }

  const isLoadingMore = hasUnread && phase !== 'failed'
  const isEmpty = entries.length === 0 && phase !== 'searching' && !isLoadingMore
  const tally = `${describeHitCount(entries.length, hasUnread)} in ${describeScope(folder.path)}`
  return (
    <>
      <TabStrip tabs={KIND_FILTERS} value={kind} onChange={search.showKind} />
      <SearchStatus phase={phase} tally={tally} onStop={search.stop} />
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

const styles = StyleSheet.create({
  failure: { marginHorizontal: GUTTER, marginBottom: 8 },
  rows: { flex: 1 },
})
