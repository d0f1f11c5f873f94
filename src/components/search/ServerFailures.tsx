import { StyleSheet } from 'react-native'

import type { Action } from '@/components/common/ActionSheet'
import Banner from '@/components/common/Banner'
import Button from '@/components/common/Button'
import { useDialogs } from '@/components/common/useDialogs'
import { useCore } from '@/context/useCore'
import { isConnectionError } from '@/lib/api/nasError'
import { describeError } from '@/lib/errors'
import type { SearchProgress } from '@/stores/search/mergeResults'
import { GUTTER } from '@/theme/metrics'

interface Props {
  failures: SearchProgress['failures']
}

/** Names the servers whose hits are missing. Draws nothing if there are none. */
export default function ServerFailures({ failures }: Props) {
  const { servers, connections } = useCore()
  const { showMenu } = useDialogs()
  if (failures.length === 0) return null

  const nameOf = (serverId: string) => servers.find(serverId)?.name ?? 'a deleted server'
  const names = failures.map(({ serverId }) => nameOf(serverId)).join(', ')
  const areAllSilent = failures.every(({ error }) => isConnectionError(error))
  const actions = failures.map(({ serverId, error }): Action => ({
    glyph: 'retry',
    label: `Try ${nameOf(serverId)} again`,
    hint: describeError(error),
    onPress: () => connections.retry(serverId),
  }))
  const message = areAllSilent ? `No answer from ${names}` : `Could not search ${names}`
  return (
    <Banner message={message} style={styles.banner}>
      <Button look="plain" label="Details" onPress={() => showMenu({ title: message, actions })} />
    </Banner>
  )
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: GUTTER, marginBottom: 8 },
})
