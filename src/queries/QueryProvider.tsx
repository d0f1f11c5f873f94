import { focusManager, QueryCache, QueryClient, QueryClientProvider } from '@tanstack/react-query'
import { type ReactNode, useEffect, useState } from 'react'

import { useCore } from '@/context/useCore'

import { listingsWithin, trimClosedListings } from './useFolder'
import { followPhoneFiles } from './usePhoneFiles'
import { cacheTaskLists } from './useTaskLists'

interface Props {
  children: ReactNode
}

// Long enough for a folder or a server that was left to show its rows at once on return.
const KEEP_UNUSED_MS = 30 * 60_000

/** Holds what the servers answered, and reads it again when the core says that it may be stale. */
export default function QueryProvider({ children }: Props) {
  const {
    services,
    diagnostics,
    servers,
    identities,
    connections,
    folderChanges,
    downloadStation,
    phoneFiles,
  } = useCore()
  const [client] = useState(() => createQueryClient(diagnostics.recordUnexpected))

  useEffect(() => {
    const subscriptions = [
      services.foreground.onChange((isActive) => focusManager.setFocused(isActive)),
      connections.onRetry((serverId) => client.invalidateQueries({ queryKey: [serverId] })),
      folderChanges.subscribe((folder) => client.invalidateQueries(listingsWithin(folder))),
      servers.onDiscardWork((serverId) => client.removeQueries({ queryKey: [serverId] })),
      identities.onChanged((serverId) => client.resetQueries({ queryKey: [serverId] })),
      trimClosedListings(client),
      cacheTaskLists(client, downloadStation.lists),
    ]
    return () => subscriptions.forEach((unsubscribe) => unsubscribe())
  }, [client, downloadStation, services, servers, identities, connections, folderChanges])

  useEffect(() => followPhoneFiles(client, phoneFiles), [client, phoneFiles])

  return <QueryClientProvider client={client}>{children}</QueryClientProvider>
}

/** Every query key starts with the id of its server. */
function createQueryClient(onError: (error: unknown) => void): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({ onError }),
    defaultOptions: {
      // The default mode pauses work while the phone believes itself offline: a refresh would hang,
      // and a delete would fire much later. The NAS client does its own retries.
      queries: { networkMode: 'always', retry: false, gcTime: KEEP_UNUSED_MS },
      mutations: { networkMode: 'always' },
    },
  })
}
