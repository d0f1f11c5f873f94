import Button from '@/components/common/Button'
import EmptyState from '@/components/common/EmptyState'
import LoadingState from '@/components/common/LoadingState'
import RequestFailed from '@/components/shell/RequestFailed'
import { hasKind } from '@/lib/api/nasError'

interface Props {
  serverId: string
  error: unknown
  onBack: () => void
}

/** The loading or error state of a task's page. */
export default function NoTask({ serverId, error, onBack }: Props) {
  if (!error) return <LoadingState />
  if (!hasKind(error, 'notFound')) {
    return <RequestFailed serverId={serverId} title="Could not read this task" error={error} />
  }
  return (
    <EmptyState
      glyph="download"
      title="This task is gone"
      hint="It was deleted elsewhere, or Download Station cleared it."
    >
      <Button look="tinted" label="Back to Downloads" onPress={onBack} />
    </EmptyState>
  )
}
