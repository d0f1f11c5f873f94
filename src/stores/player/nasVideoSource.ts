import type { FileCache } from '@/stores/preview/fileCache'
import type { Connections } from '@/stores/servers/connectionsStore'
import type { VideoSource } from '@/types/player'

// Listing a larger folder would take the network from the video for too long.
const MAX_NEIGHBOURS = 5000

export function nasVideoSource(
  { connections, fileCache }: { connections: Connections; fileCache: FileCache },
  serverId: string,
): VideoSource {
  const client = () => connections.clientFor(serverId)
  return {
    id: serverId,
    openStream: async (path, signal) => client().openStream(path, signal),
    list: async (folder, signal) => client().list(folder, { signal, atMost: MAX_NEIGHBOURS }),
    fetch: (entry, signal) => fileCache.fetch(serverId, entry, signal),
    retry: () => connections.retry(serverId),
  }
}
