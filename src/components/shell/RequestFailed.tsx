import { type ReactNode, useContext } from 'react'
import { StyleSheet, View } from 'react-native'

import Button from '@/components/common/Button'
import EmptyState from '@/components/common/EmptyState'
import { useAnnouncement } from '@/components/common/useAnnouncement'
import { useCore } from '@/context/useCore'
import { useRootNavigation } from '@/context/useRootNavigation'
import { useConnectionProblem } from '@/context/useServers'
import { hasKind, isCertificateError, isConnectionError } from '@/lib/api/nasError'
import { describeError } from '@/lib/errors'
import { TOUCH_TARGET } from '@/theme/metrics'

import { HasBannerContext } from './ServerContent'

interface Props {
  serverId: string
  /** What could not be done, such as 'Could not open this folder'. */
  title: string
  error: unknown
  /** Further buttons. */
  children?: ReactNode
}

/** The error state for content that could not be read at all. */
export default function RequestFailed({ serverId, title, error, children }: Props) {
  const { connections } = useCore()
  const navigation = useRootNavigation()
  const hasBanner = useContext(HasBannerContext)
  const problem = useConnectionProblem(serverId)
  const reason = describeError(error)
  useAnnouncement(isConnectionError(error) ? title : `${title}. ${reason}`)

  // The banner gives the reason, and has Retry. A certificate needs more words than it has room for.
  if (hasBanner && problem && isConnectionError(error) && !isCertificateError(error)) {
    return (
      <EmptyState glyph="server" title={title}>
        {children}
        <View style={styles.clearOfAddButton} />
      </EmptyState>
    )
  }
  return (
    <EmptyState
      glyph={hasKind(error, 'noPermission') ? 'lock' : 'alert'}
      title={title}
      hint={reason}
    >
      {isCertificateError(error) && (
        <Button
          label="Review certificate"
          onPress={() => navigation.navigate('ServerForm', { serverId })}
        />
      )}
      <Button look="tinted" label="Try again" onPress={() => connections.retry(serverId)} />
      {children}
      <View style={styles.clearOfAddButton} />
    </EmptyState>
  )
}

const styles = StyleSheet.create({
  clearOfAddButton: { height: TOUCH_TARGET + 8 },
})
