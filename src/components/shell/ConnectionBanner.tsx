import { useIsFetching } from '@tanstack/react-query'
import { ActivityIndicator, Linking, StyleSheet } from 'react-native'
import { useStore } from 'zustand'

import Banner from '@/components/common/Banner'
import Button from '@/components/common/Button'
import GlyphButton from '@/components/common/GlyphButton'
import { useCore } from '@/context/useCore'
import { useRootNavigation } from '@/context/useRootNavigation'
import { useConnectionProblem } from '@/context/useServers'
import { isCertificateError } from '@/lib/api/nasError'
import { describeErrorCode } from '@/lib/errorCodes'
import { GUTTER } from '@/theme/metrics'

interface Props {
  serverId: string
}

/** Shows from a request that is slow or got no reply, until the next one that gets any. */
export default function ConnectionBanner({ serverId }: Props) {
  const { connections } = useCore()
  const navigation = useRootNavigation()
  const isSlow = useStore(connections.slowness, (slowness) => !!slowness[serverId])
  const problem = useConnectionProblem(serverId)
  const isTrying = useIsFetching({ queryKey: [serverId] }) > 0

  if (!problem) {
    if (!isSlow) return null
    return <Banner glyph="clock" message="The server is slow to answer…" style={styles.banner} />
  }
  if (isCertificateError(problem)) {
    return (
      <Banner tone="error" message={describeErrorCode(problem.kind)} style={styles.banner}>
        <Button
          look="plain"
          label="Review"
          onPress={() => navigation.navigate('ServerForm', { serverId })}
        />
      </Banner>
    )
  }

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
