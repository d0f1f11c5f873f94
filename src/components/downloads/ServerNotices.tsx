import { StyleSheet } from 'react-native'

import Banner from '@/components/common/Banner'
import Button from '@/components/common/Button'
import { useCore } from '@/context/useCore'
import { isConnectionError } from '@/lib/api/nasError'
import { describeError } from '@/lib/errors'
import type { TaskListing } from '@/queries/useTaskLists'

interface Props {
  listings: TaskListing[]
}

/** Names the servers whose tasks are missing from the list, or out of date. */
export default function ServerNotices({ listings }: Props) {
  const { servers, connections } = useCore()
  const hasOfflineBanner = listings.length === 1 && isConnectionError(listings[0].error)
  if (hasOfflineBanner) return null

  const lacking = listings.filter(({ tasks, error }) => error || !tasks)
  return lacking.map(({ serverId, error }) => {
    const name = servers.find(serverId)?.name
    return error ? (
      <Banner key={serverId} message={`${name}: ${describeError(error)}`} style={styles.notice}>
        <Button look="plain" label="Retry" onPress={() => connections.retry(serverId)} />
      </Banner>
    ) : (
      <Banner
        key={serverId}
        glyph="clock"
        tone="inkSoft"
        message={`Waiting for ${name}…`}
        style={styles.notice}
      />
    )
  })
}

const styles = StyleSheet.create({
  notice: { marginBottom: 10 },
})
