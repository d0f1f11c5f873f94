import Button from '@/components/common/Button'
import EmptyState from '@/components/common/EmptyState'
import { useRootNavigation } from '@/context/useRootNavigation'
import type { Server } from '@/types/server'

interface Props {
  server: Server
}

export default function PasswordNeeded({ server }: Props) {
  const navigation = useRootNavigation()
  return (
    <EmptyState
      glyph="key"
      title="Password needed"
      hint={`Sign in to ${server.name} as ${server.username}.`}
    >
      <Button
        label="Enter password"
        onPress={() => navigation.navigate('ServerForm', { serverId: server.id })}
      />
    </EmptyState>
  )
}
