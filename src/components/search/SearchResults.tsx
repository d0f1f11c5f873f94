import { StyleSheet, View } from 'react-native'

import Banner from '@/components/common/Banner'
import EmptyState from '@/components/common/EmptyState'
import JobStrip from '@/components/files/jobs/JobStrip'
import EntrySelectionBar from '@/components/files/selection/EntrySelectionBar'
import PasteBar from '@/components/files/selection/PasteBar'
import RequestFailed from '@/components/shell/RequestFailed'
import { isConnectionError } from '@/lib/api/nasError'
import { describeError } from '@/lib/errors'
import { ROOT } from '@/lib/files/paths'
import { describeUnreadable, joinDetails } from '@/lib/format'
import { describeHitCount, describeScope } from '@/lib/search/describeSearch'
import type { Search } from '@/stores/search/openSearch'
import { GUTTER } from '@/theme/metrics'
import type { ServerPath } from '@/types/files'
import type { SearchFilters } from '@/types/search'

import HitList from './HitList'
import MergedHitList from './MergedHitList'
import SearchStatus from './SearchStatus'
import ServerFailures from './ServerFailures'
import { useResults } from './useResults'

interface Props {
  folder: ServerPath
  filters: SearchFilters
  searches: Search[]
}

export default function SearchResults({ folder, filters, searches }: Props) {
  const { isOnAllServers } = filters
  const results = useResults(searches, filters)
  const { phase, hits, hasAnyKind, isLoadingMore, failures, selecting } = results
  const error = isOnAllServers ? null : failures[0]?.error

  if (error && !hasAnyKind) {
    return <RequestFailed serverId={folder.serverId} title="Could not search" error={error} />
  }

  const isEmpty = hits.length === 0 && phase !== 'searching' && !isLoadingMore
  const scope = isOnAllServers ? 'on all servers' : `in ${describeScope(folder.path)}`
  const summary = joinDetails(
    `${describeHitCount(hits.length, results.hasUnread)} ${scope}`,
    describeUnreadable(results.unreadableCount, 'result'),
  )
  const stop = () => searches.forEach((search) => search.stop())
  const list = isOnAllServers ? (
    <MergedHitList hits={hits} selecting={selecting} isLoadingMore={isLoadingMore} />
  ) : (
    <HitList search={searches[0]} hits={hits} isLoadingMore={isLoadingMore} />
  )
  return (
    <>
      <SearchStatus phase={phase} summary={summary} onStop={stop} />
      {isOnAllServers && <ServerFailures failures={failures} />}
      {!!error && !isConnectionError(error) && (
        <Banner tone="error" message={describeError(error)} style={styles.failure} />
      )}
      <View style={styles.rows}>
        {isEmpty ? <NoHits hasOtherKinds={hasAnyKind} isComplete={phase === 'finished'} /> : list}
      </View>
      {searches.map(({ folder: { serverId } }) => (
        <JobStrip key={serverId} serverId={serverId} />
      ))}
      {selecting ? (
        <EntrySelectionBar
          serverId={selecting.folder.serverId}
          selection={selecting.selection}
          loadAll={selecting.loadAll}
        />
      ) : (
        <PasteBar folder={{ serverId: folder.serverId, path: ROOT }} />
      )}
    </>
  )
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
  const hint = 'Try fewer letters, fewer filters or another folder. Recycle bins are not searched.'
  return <EmptyState glyph="search" title="Nothing found" hint={hint} />
}

const styles = StyleSheet.create({
  failure: { marginHorizontal: GUTTER, marginBottom: 8 },
  rows: { flex: 1 },
})
