import { useMemo } from 'react'

import EntryList from '@/components/files/EntryList'
import { useLocale } from '@/context/useLocale'
import { describeHit } from '@/lib/search/describeSearch'
import type { Hit } from '@/stores/search/mergeResults'
import type { Search } from '@/stores/search/openSearch'

import { useHitActions } from './useHitActions'

interface Props {
  search: Search
  hits: Hit[]
  isLoadingMore: boolean
}

/** One server's hits: the file list, with each row saying where it lies and offering to go there. */
export default function HitList({ search, hits, isLoadingMore }: Props) {
  const locale = useLocale()
  const { serverId } = search.folder
  const { open, showActionFor } = useHitActions(serverId)
  const entries = useMemo(() => hits.map(({ entry }) => entry), [hits])
  return (
    <EntryList
      serverId={serverId}
      entries={entries}
      selection={search.selection}
      describe={(entry) => describeHit(entry, locale)}
      extraActionFor={showActionFor}
      isLoadingMore={isLoadingMore}
      onEndReached={search.loadMore}
      onOpen={open}
    />
  )
}
