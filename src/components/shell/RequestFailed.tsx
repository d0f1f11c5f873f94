import type { ReactNode } from 'react'

import Button from '@/components/common/Button'
import EmptyState from '@/components/common/EmptyState'
import { useAnnouncement } from '@/components/common/useAnnouncement'
import { useCore } from '@/context/useCore'
import { useRootNavigation } from '@/context/useRootNavigation'
import { hasKind, isCertificateError, isConnectionError } from '@/lib/api/nasError'
import { describeError } from '@/lib/errors'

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
  const reason = describeError(error)
  useAnnouncement(isConnectionError(error) ? title : `${title}. ${reason}`)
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
    </EmptyState>
  )
}
