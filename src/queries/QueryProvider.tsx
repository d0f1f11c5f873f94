import { focusManager, QueryClientProvider } from '@tanstack/react-query'
import { type ReactNode, useEffect, useState } from 'react'

import { useCore } from '@/context/useCore'

import { createQueryClient } from './createQueryClient'
import { listingsWithin, trimClosedListings } from './useFolder'

interface Props {
  children: ReactNode
}

/** Holds what the servers answered, and reads it again when the core says that it may be stale. */
export default function QueryProvider({ children }: Props) {
  const { services, servers, connections, folderChanges } = useCore()
  const [client] = useState(createQueryClient)

  useEffect(() => {
    const subscriptions = [
      services.activity.onChange((isActive) => focusManager.setFocused(isActive)),
      connections.onRetry((serverId) => client.invalidateQueries({ queryKey: [serverId] })),
      folderChanges.subscribe((folder) => client.invalidateQueries(listingsWithin(folder))),
      servers.onRemoved((serverId) => client.removeQueries({ queryKey: [serverId] })),
      trimClosedListings(client),
    ]
    return () => subscriptions.forEach((unsubscribe) => unsubscribe())
  }, [client, services, servers, connections, folderChanges])

  return <QueryClientProvider client={client}>{children}</QueryClientProvider>
}
