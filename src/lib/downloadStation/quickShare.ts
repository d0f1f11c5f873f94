import { ROOT } from '@/lib/files/paths'
import type { ServerPath } from '@/types/files'
import type { QuickShareSettings, Server } from '@/types/server'

/** The quick-share folder belongs to its server. Any other server gets its own default. */
export function defaultDestinationOn(serverId: string, quickShare: QuickShareSettings): ServerPath {
  const { defaultServerId, defaultFolder } = quickShare
  return { serverId, path: serverId === defaultServerId ? defaultFolder : ROOT }
}

/** Where a shared link goes unless the user chooses otherwise. Null with no servers. */
export function defaultShareDestination(
  { servers, quickShare }: { servers: Server[]; quickShare: QuickShareSettings },
  activeServerId: string | null,
): ServerPath | null {
  const server =
    servers.find(({ id }) => id === quickShare.defaultServerId) ??
    servers.find(({ id }) => id === activeServerId) ??
    servers.at(0)
  return server ? defaultDestinationOn(server.id, quickShare) : null
}

export function describeTaskFolder(folder: string): string {
  return folder === ROOT ? "Download Station's default folder" : folder
}
