import { FlashList } from '@shopify/flash-list'
import { StyleSheet } from 'react-native'

import Banner from '@/components/common/Banner'
import EmptyState from '@/components/common/EmptyState'
import LoadingState from '@/components/common/LoadingState'
import { useDialogs } from '@/components/common/useDialogs'
import { usePullToRefresh } from '@/components/common/usePullToRefresh'
import RequestFailed from '@/components/shell/RequestFailed'
import { useCore } from '@/context/useCore'
import { useSheets } from '@/context/useSheets'
import { quoteName } from '@/lib/files/describeEntry'
import { nameOf } from '@/lib/files/paths'
import { describeUnreadable } from '@/lib/format'
import { useRevokeLink, useSharedLinks } from '@/queries/useSharedLinks'
import { GUTTER } from '@/theme/metrics'
import type { SharedLink } from '@/types/sharedLinks'

import LinkRow from './LinkRow'
import LinkSheet from './LinkSheet'
import { useLinkSharing } from './useLinkSharing'

interface Props {
  serverId: string
}

/** A server's links, or their loading, empty or error state. */
export default function LinkList({ serverId }: Props) {
  const { toasts } = useCore()
  const sheets = useSheets()
  const { confirm, showMenu } = useDialogs()
  const { copy, share } = useLinkSharing()
  const { data, error, refetch } = useSharedLinks(serverId)
  const revoke = useRevokeLink(serverId)
  const refreshControl = usePullToRefresh(refetch)

  async function askAndRevoke({ id, path }: SharedLink): Promise<void> {
    const isConfirmed = await confirm({
      title: `Revoke the link to ${quoteName(path)}?`,
      message: 'It stops working for everyone who has it. The item itself stays on the server.',
      confirmLabel: 'Revoke link',
      isDestructive: true,
    })
    if (isConfirmed) revoke(id).then(() => toasts.show('Link revoked'), toasts.showError)
  }

  async function copyWithToast(link: SharedLink): Promise<void> {
    if (await copy(link)) toasts.show('Link copied')
  }

  function openMenu(link: SharedLink): void {
    showMenu({
      title: nameOf(link.path),
      message: link.url,
      actions: [
        { glyph: 'copy', label: 'Copy link', onPress: () => copyWithToast(link) },
        { glyph: 'share', label: 'Share…', onPress: () => share(link) },
        {
          glyph: 'delete',
          label: 'Revoke',
          isDestructive: true,
          onPress: () => askAndRevoke(link),
        },
      ],
    })
  }

  function showLink(link: SharedLink): void {
    void sheets.open((close) => <LinkSheet link={link} onClose={close} />)
  }

  if (error)
    return (
      <RequestFailed serverId={serverId} title="Could not read the shared links" error={error} />
    )
  if (!data) return <LoadingState />
  const gap = describeUnreadable(data.unreadableCount, 'link')
  if (data.links.length === 0 && !gap) {
    const hint = 'To make one, choose Share link in the menu of a file or folder.'
    return (
      <EmptyState
        glyph="link"
        title="No shared links"
        hint={hint}
        refreshControl={refreshControl}
      />
    )
  }
  return (
    <FlashList
      data={data.links}
      ListHeaderComponent={
        gap ? (
          <Banner message={`${gap}. File Station in DSM lists them all.`} style={styles.gap} />
        ) : null
      }
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <LinkRow link={item} onOpen={showLink} onMore={openMenu} />}
      refreshControl={refreshControl}
    />
  )
}

const styles = StyleSheet.create({
  gap: { marginHorizontal: GUTTER, marginVertical: 8 },
})
