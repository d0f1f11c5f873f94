import type { ReactNode } from 'react'

import Button from '@/components/common/Button'
import EmptyState from '@/components/common/EmptyState'
import { useAskForPassword } from '@/components/servers/useAskForPassword'
import { useRootNavigation } from '@/context/useRootNavigation'
import { useNeedsPassword, useServer } from '@/context/useServers'
import type { Server } from '@/types/server'

import ConnectionBanner from './ConnectionBanner'

interface Props {
  serverId: string | undefined
  children?: ReactNode
}

/** Shows its children under the offline banner, or asks for a missing server or password. */
export default function ServerContent({ serverId, children }: Props) {
  const navigation = useRootNavigation()
  const server = useServer(serverId)
  const needsPassword = useNeedsPassword(server)

  if (!server) {
    return (
      <EmptyState glyph="server" title="No server chosen" hint="Choose a server, or add one.">
        <Button
          label="Servers"
          onPress={() => navigation.navigate('Servers', undefined, { pop: true })}
        />
      </EmptyState>
    )
  }
  if (needsPassword) return <PasswordNeeded server={server} />
  return (
    <>
      <ConnectionBanner serverId={server.id} />
      {children}
    </>
  )
}

interface PasswordNeededProps {
  server: Server
}

function PasswordNeeded({ server }: PasswordNeededProps) {
  const askForPassword = useAskForPassword()
  return (
    <EmptyState
      glyph="key"
      title="Password needed"
      hint={`Sign in to ${server.name} as ${server.username}.`}
    >
      <Button label="Enter password" onPress={() => askForPassword(server)} />
    </EmptyState>
  )
}
