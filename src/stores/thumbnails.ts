import { sortBy } from 'es-toolkit'
import pLimit from 'p-limit'

import { md5Hex } from '@/lib/md5'
import type { FileEntry } from '@/types/files'
import type { HttpTarget } from '@/types/http'
import type { ThumbnailFolder } from '@/types/thumbnails'

import type { Connections } from './servers/connectionsStore'

const MAX_CACHE_BYTES = 200 * 1024 * 1024
const DOWNLOADS_AT_ONCE = 4

export interface Thumbnails {
  /** The local URI, if the picture is in the cache. */
  find: (serverId: string, entry: FileEntry) => string | null
  /** Resolves to the local URI, or to null if the row has gone or the NAS has no picture. */
  load: (serverId: string, entry: FileEntry, signal: AbortSignal) => Promise<string | null>
  /** For a file that turned out not to be a picture, such as DSM's reply to a dead session. */
  discard: (serverId: string, entry: FileEntry) => void
  discardServer: (serverId: string) => Promise<void>
  /** Removes the oldest pictures until the cache is within its limit. */
  trim: () => Promise<void>
}

export function createThumbnails(folder: ThumbnailFolder, connections: Connections): Thumbnails {
  const inTurn = pLimit(DOWNLOADS_AT_ONCE)
  const find: Thumbnails['find'] = (serverId, entry) => folder.find(fileName(serverId, entry))

  const download: Thumbnails['load'] = async (serverId, entry, signal) => {
    if (signal.aborted) return null
    const save = (source: HttpTarget) => folder.download(fileName(serverId, entry), source, signal)
    const fetching = connections.clientFor(serverId).fetchThumbnail(entry.path, save)
    // DSM answers with an HTTP error for a file that it has no picture of.
    return fetching.catch(() => null)
  }

  return {
    find,

    load: async (serverId, entry, signal) =>
      find(serverId, entry) ?? inTurn(download, serverId, entry, signal),

    discard: (serverId, entry) => folder.remove(fileName(serverId, entry)),

    async discardServer(serverId) {
      const names = (await folder.list()).map(({ name }) => name)
      await folder.removeMany(names.filter((name) => name.startsWith(`${serverId}.`)))
    },

    async trim() {
      let excess = (await folder.totalBytes()) - MAX_CACHE_BYTES
      if (excess <= 0) return
      const oldest: string[] = []
      for (const file of sortBy(await folder.list(), ['savedAt'])) {
        if (excess <= 0) break
        oldest.push(file.name)
        excess -= file.size
      }
      await folder.removeMany(oldest)
    },
  }
}

/** The URL would not do as a key: it changes with the session and the route. */
function fileName(serverId: string, { path, mtime }: FileEntry): string {
  return `${serverId}.${md5Hex(`${mtime}${path}`)}`
}
