import { FlashList } from '@shopify/flash-list'
import { useMemo } from 'react'
import { StyleSheet } from 'react-native'
import { useStore } from 'zustand'

import Banner from '@/components/common/Banner'
import EmptyState from '@/components/common/EmptyState'
import LoadingState from '@/components/common/LoadingState'
import { useShowInFolder } from '@/components/files/useShowInFolder'
import RequestFailed from '@/components/shell/RequestFailed'
import { isConnectionError } from '@/lib/api/nasError'
import { describeError } from '@/lib/errors'
import { ROOT } from '@/lib/files/paths'
import { bytesOf, describeSpace, largestFirst } from '@/lib/space/spaceRows'
import { GUTTER } from '@/theme/metrics'
import type { FileEntry } from '@/types/files'
import type { SpacePlace } from '@/types/space'

import SizeRow from './SizeRow'
import SpaceSummary from './SpaceSummary'
import { useSpaceCount } from './useSpaceCount'

interface Props {
  place: SpacePlace
  onOpenFolder: (path: string) => void
}

const NO_SHARES = { title: 'No shared folders', hint: 'This account has access to none here.' }
const NO_ENTRIES = { title: 'This folder is empty', hint: 'Go back and choose another.' }

export default function SpaceList({ place, onOpenFolder }: Props) {
  const { serverId } = place
  const count = useSpaceCount(place)
  const showInFolder = useShowInFolder()
  const { phase, error, rows, unreadableCount } = useStore(count.store)
  const sorted = useMemo(() => rows && largestFirst(rows), [rows])

  if (!sorted && phase === 'failed') {
    return <RequestFailed serverId={serverId} title="Could not open this folder" error={error} />
  }
  if (!sorted) return <LoadingState />
  if (sorted.length === 0 && unreadableCount === 0) {
    return <EmptyState glyph="folderOpen" {...(place.path === ROOT ? NO_SHARES : NO_ENTRIES)} />
  }

  const show = ({ path }: FileEntry) => showInFolder({ serverId, path })
  const open = (entry: FileEntry) => (entry.isDir ? onOpenFolder(entry.path) : show(entry))
  return (
    <>
      <SpaceSummary
        phase={phase}
        {...describeSpace(sorted, unreadableCount)}
        onStop={count.stop}
        onResume={count.resume}
      />
      {phase === 'failed' && !isConnectionError(error) && (
        <Banner tone="error" message={describeError(error)} style={styles.failure} />
      )}
      <FlashList
        data={sorted}
        keyExtractor={({ entry }) => entry.path}
        renderItem={({ item }) => (
          <SizeRow
            serverId={serverId}
            row={item}
            largestBytes={bytesOf(sorted[0])}
            onOpen={() => open(item.entry)}
            onShow={() => show(item.entry)}
          />
        )}
        // Keeping the scroll position would hide a folder that turns out to be the largest.
        maintainVisibleContentPosition={{ disabled: true }}
      />
    </>
  )
}

const styles = StyleSheet.create({
  failure: { marginHorizontal: GUTTER, marginVertical: 8 },
})
