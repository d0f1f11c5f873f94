import { StyleSheet } from 'react-native'

import Banner from '@/components/common/Banner'
import Button from '@/components/common/Button'
import { useAskForPassword } from '@/components/servers/useAskForPassword'
import { useCore } from '@/context/useCore'
import { useNeedsPassword, useServer } from '@/context/useServers'
import { isConnectionError } from '@/lib/api/nasError'
import { describeError } from '@/lib/errors'
import { describeUnreadable } from '@/lib/format'
import type { TaskListing } from '@/queries/useTaskLists'

interface Props {
  listings: TaskListing[]
}

/** Names the servers whose tasks are missing from the list, or out of date. */
export default function ServerNotices({ listings }: Props) {
  const hasOfflineBanner = listings.length === 1 && isConnectionError(listings[0].error)
  if (hasOfflineBanner) return null

  return listings
    .filter(({ tasks, unreadableCount, error }) => error || !tasks || unreadableCount)
    .map((listing) => <ServerNotice key={listing.serverId} listing={listing} />)
}

interface ServerNoticeProps {
  listing: TaskListing
}

function ServerNotice({ listing: { serverId, unreadableCount, error } }: ServerNoticeProps) {
  const { connections } = useCore()
  const server = useServer(serverId)
  const needsPassword = useNeedsPassword(server)
  const askForPassword = useAskForPassword()
  if (!server) return null

  if (unreadableCount) {
    const message = `${server.name}: ${describeUnreadable(unreadableCount, 'task')}`
    return <Banner message={message} style={styles.notice} />
  }
  if (!error) {
    const message = `Waiting for ${server.name}…`
    return <Banner glyph="clock" tone="inkSoft" message={message} style={styles.notice} />
  }
  return (
    <Banner message={`${server.name}: ${describeError(error)}`} style={styles.notice}>
      {needsPassword ? (
        <Button look="plain" label="Sign in" onPress={() => askForPassword(server)} />
      ) : (
        <Button look="plain" label="Retry" onPress={() => connections.retry(serverId)} />
      )}
    </Banner>
  )
}

const styles = StyleSheet.create({
  notice: { marginBottom: 10 },
})
