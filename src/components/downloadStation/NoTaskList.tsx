import Button from '@/components/common/Button'
import EmptyState from '@/components/common/EmptyState'
import LoadingState from '@/components/common/LoadingState'
import RequestFailed from '@/components/shell/RequestFailed'
import { useCore } from '@/context/useCore'
import { hasKind } from '@/lib/api/nasError'
import { describeError } from '@/lib/errors'
import type { TaskListing } from '@/queries/useTaskLists'

interface Props {
  listing: TaskListing
}

const UNAVAILABLE = {
  glyph: 'download',
  hint: "Install or start Download Station in DSM's Package Center.",
} as const
const NOT_ALLOWED = {
  glyph: 'lock',
  hint: "An administrator can allow it in DSM's Control Panel, under this user's applications.",
} as const

/** The loading or error state that shows while a server has no task list. */
export default function NoTaskList({ listing: { serverId, error } }: Props) {
  const { connections } = useCore()
  if (!error) return <LoadingState />
  if (!hasKind(error, 'unavailable', 'noPermission')) {
    return <RequestFailed serverId={serverId} title="Could not list the downloads" error={error} />
  }
  return (
    <EmptyState
      title={describeError(error)}
      {...(hasKind(error, 'unavailable') ? UNAVAILABLE : NOT_ALLOWED)}
    >
      <Button look="tinted" label="Retry" onPress={() => connections.retry(serverId)} />
    </EmptyState>
  )
}
