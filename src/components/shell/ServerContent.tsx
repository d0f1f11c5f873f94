import { createContext, type ReactNode } from 'react'

import Button from '@/components/common/Button'
import EmptyState from '@/components/common/EmptyState'
import { useRootNavigation } from '@/context/useRootNavigation'
import { useServer, useServerChange, useSignInProblem } from '@/context/useServers'

import ConnectionBanner from './ConnectionBanner'
import ServerChanged from './ServerChanged'
import SignInNeeded from './SignInNeeded'

interface Props {
  serverId: string | undefined
  children?: ReactNode
}

/** True under the offline banner, where nothing else need repeat it. */
export const HasBannerContext = createContext(false)

/** Shows its children under the offline banner, or what the user has to settle first. */
export default function ServerContent({ serverId, children }: Props) {
  const navigation = useRootNavigation()
  const server = useServer(serverId)
  const problem = useSignInProblem(server)
  const change = useServerChange(server)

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
  if (problem) return <SignInNeeded server={server} problem={problem} />
  // An unchecked server has no caches to show, and the children's first request checks it.
  if (change && change !== 'unchecked') return <ServerChanged server={server} change={change} />
  return (
    <HasBannerContext value>
      <ConnectionBanner serverId={server.id} />
      {children}
    </HasBannerContext>
  )
}
