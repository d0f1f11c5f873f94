import Button from '@/components/common/Button'
import EmptyState from '@/components/common/EmptyState'
import type { Server } from '@/types/server'

import { useAskForPassword } from './useAskForPassword'

interface Props {
  server: Server
}

export default function PasswordNeeded({ server }: Props) {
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
