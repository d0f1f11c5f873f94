import { useMutation } from '@tanstack/react-query'

import Button from '@/components/common/Button'
import EmptyState from '@/components/common/EmptyState'
import { useCore } from '@/context/useCore'
import { useRootNavigation } from '@/context/useRootNavigation'
import { acceptChange } from '@/stores/servers/acceptChange'
import type { Server } from '@/types/server'

interface Props {
  server: Server
  change: 'different' | 'unknown'
}

/** Asks what becomes of the work that was meant for the NAS and account that this server was. */
export default function ServerChanged({ server, change }: Props) {
  const core = useCore()
  const navigation = useRootNavigation()
  const { mutate: answer, isPending } = useMutation({
    mutationFn: (waitingWork: 'continue' | 'discard') => acceptChange(core, server.id, waitingWork),
    onError: (error) => core.toasts.showError(error),
  })

  return (
    <EmptyState
      glyph="warning"
      title={`${server.name} ${change === 'different' ? 'is' : 'may be'} another NAS or account now`}
      hint="Any transfers, file jobs and links that were waiting for the earlier one are on hold."
    >
      <Button label="Discard waiting work" disabled={isPending} onPress={() => answer('discard')} />
      <Button
        look="tinted"
        label="Continue it here"
        disabled={isPending}
        onPress={() => answer('continue')}
      />
      <Button
        look="plain"
        label="Edit server"
        onPress={() => navigation.navigate('ServerForm', { serverId: server.id })}
      />
    </EmptyState>
  )
}
