import { useMutation } from '@tanstack/react-query'

import Button from '@/components/common/Button'
import EmptyState from '@/components/common/EmptyState'
import { useCore } from '@/context/useCore'
import { useRootNavigation } from '@/context/useRootNavigation'
import { useWaitingWork } from '@/context/useWaitingWork'
import { acceptChange } from '@/stores/servers/acceptChange'
import type { Server } from '@/types/server'

interface Props {
  server: Server
  change: 'different' | 'unknown'
}

/** Tells of the change, and asks about any work that was meant for the earlier NAS or account. */
export default function ServerChanged({ server, change }: Props) {
  const core = useCore()
  const navigation = useRootNavigation()
  const waiting = useWaitingWork(server.id)
  const isAnyWaiting = waiting.length > 0
  const { mutate: answer, isPending } = useMutation({
    mutationFn: (waitingWork: 'continue' | 'discard') => acceptChange(core, server.id, waitingWork),
    onError: (error) => core.toasts.showError(error),
  })

  return (
    <EmptyState
      glyph="warning"
      title={`${server.name} ${change === 'different' ? 'is' : 'may be'} another NAS or account now`}
      hint={
        isAnyWaiting
          ? `Work for the earlier one is on hold: ${waiting.join(', ')}.`
          : 'If you go on, Farbay forgets what it remembered of the earlier one.'
      }
    >
      {isAnyWaiting ? (
        <>
          <Button
            label="Discard waiting work"
            disabled={isPending}
            onPress={() => answer('discard')}
          />
          <Button
            look="tinted"
            label="Continue it here"
            disabled={isPending}
            onPress={() => answer('continue')}
          />
        </>
      ) : (
        <Button label="Continue" disabled={isPending} onPress={() => answer('discard')} />
      )}
      <Button
        look="plain"
        label="Edit server"
        onPress={() => navigation.navigate('ServerForm', { serverId: server.id })}
      />
    </EmptyState>
  )
}
