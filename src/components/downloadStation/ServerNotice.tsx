import { StyleSheet } from 'react-native'

import Banner from '@/components/common/Banner'
import Button from '@/components/common/Button'
import { useAskForPassword } from '@/components/servers/useAskForPassword'
import { useCore } from '@/context/useCore'
import { useNeedsPassword, useServer } from '@/context/useServers'
import { describeError } from '@/lib/errors'

interface Props {
  serverId: string
  /** Without one, the server has yet to answer. */
  error: unknown
}

export default function ServerNotice({ serverId, error }: Props) {
  const { connections } = useCore()
  const server = useServer(serverId)
  const needsPassword = useNeedsPassword(server)
  const askForPassword = useAskForPassword()
  if (!server) return null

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
