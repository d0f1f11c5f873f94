import { useIsFetching } from '@tanstack/react-query'
import { ActivityIndicator, Linking, StyleSheet } from 'react-native'

import Banner from '@/components/common/Banner'
import Button from '@/components/common/Button'
import GlyphButton from '@/components/common/GlyphButton'
import { useCore } from '@/context/useCore'
import { useConnectionProblem } from '@/context/useServers'
import { GUTTER } from '@/theme/metrics'

interface Props {
  serverId: string
}

/** Shows from a request that got no reply until the next one that gets any. */
export default function ConnectionBanner({ serverId }: Props) {
  const { connections } = useCore()
  const problem = useConnectionProblem(serverId)
  const isTrying = useIsFetching({ queryKey: [serverId] }) > 0
  if (!problem) return null

  const isOffline = problem.kind === 'unreachable'
  return (
    <Banner
      glyph={isOffline ? 'offline' : 'warning'}
      message={isOffline ? `Offline. ${problem.message}` : problem.message}
      style={styles.banner}
    >
      {problem.kind === 'localNetworkDenied' && (
        <GlyphButton
          glyph="settings"
          label="Open the system settings"
          tone="accent"
          onPress={() => Linking.openSettings()}
        />
      )}
      <ActivityIndicator animating={isTrying} />
      <Button look="plain" label="Retry" onPress={() => connections.retry(serverId)} />
    </Banner>
  )
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: GUTTER, marginBottom: 8 },
})
