import { FlashList } from '@shopify/flash-list'
import { useEffect } from 'react'
import { StyleSheet, View } from 'react-native'

import LoadingState from '@/components/common/LoadingState'
import { useDialogs } from '@/components/common/useDialogs'
import { useEntryActions } from '@/components/files/actions/useEntryActions'
import FileRow from '@/components/files/FileRow'
import { useCheckboxReveal } from '@/components/files/selection/useSelection'
import { useLocale } from '@/context/useLocale'
import { useServer } from '@/context/useServers'
import { shortNameOf } from '@/lib/files/describeEntry'
import { describeHit } from '@/lib/search/describeSearch'
import type { Hit } from '@/stores/search/mergeResults'
import type { Search } from '@/stores/search/openSearch'
import { LIST_END_CLEARANCE } from '@/theme/metrics'

import { useHitActions } from './useHitActions'

interface Props {
  hits: Hit[]
  selecting: Search | undefined
  isLoadingMore: boolean
}

/** The hits of several servers. Each row names its own server, and acts on that one. */
export default function MergedHitList({ hits, selecting, isLoadingMore }: Props) {
  useEffect(() => {
    if (!selecting) return
    const own = hits.filter(({ search }) => search === selecting)
    selecting.selection.setRows(own.map(({ entry }) => entry))
  }, [hits, selecting])

  return (
    <FlashList
      data={hits}
      keyExtractor={({ entry, search }) => `${search.folder.serverId}${entry.path}`}
      // A row holds on to its server's selection, so it is reused only for that server.
      getItemType={({ search }) => search.folder.serverId}
      renderItem={({ item }) => (
        <HitRow hit={item} isDisabled={!!selecting && selecting !== item.search} />
      )}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.list}
      ListFooterComponent={isLoadingMore ? LoadingState : null}
    />
  )
}

interface HitRowProps {
  hit: Hit
  isDisabled: boolean
}

function HitRow({ hit: { entry, search }, isDisabled }: HitRowProps) {
  const locale = useLocale()
  const { selection } = search
  const { serverId } = search.folder
  const { showMenu } = useDialogs()
  const actionsFor = useEntryActions(serverId)
  const { open, showActionFor } = useHitActions(serverId)
  const checkboxReveal = useCheckboxReveal(selection)
  const detail = describeHit(entry, locale, useServer(serverId)?.name)

  function openMenu(): void {
    const actions = [showActionFor(entry), ...actionsFor([entry], selection.clear)]
    showMenu({ title: shortNameOf(entry.path), message: detail, actions })
  }

  return (
    <View aria-hidden={isDisabled} style={isDisabled && styles.disabled}>
      <FileRow
        serverId={serverId}
        entry={entry}
        detail={detail}
        selection={selection}
        checkboxReveal={checkboxReveal}
        onOpen={open}
        onMore={openMenu}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  list: { paddingBottom: LIST_END_CLEARANCE },
  disabled: { opacity: 0.45, pointerEvents: 'none' },
})
