import { isConnectionError } from '@/lib/api/nasError'
import type { TaskListing } from '@/queries/useTaskLists'

import ServerNotice from './ServerNotice'

interface Props {
  listings: TaskListing[]
}

/** Names the servers whose tasks are missing from the list, or out of date. */
export default function ServerNotices({ listings }: Props) {
  const hasOfflineBanner = listings.length === 1 && isConnectionError(listings[0].error)
  if (hasOfflineBanner) return null

  return listings
    .filter(({ tasks, error }) => error || !tasks)
    .map(({ serverId, error }) => <ServerNotice key={serverId} serverId={serverId} error={error} />)
}
