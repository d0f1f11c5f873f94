import { noop, sumBy } from 'es-toolkit'

import { createEmitter, type Emitter } from '@/lib/emitter'
import { versionOf } from '@/lib/files/versions'
import { SCRATCH_FOLDER } from '@/lib/transfers/localPaths'
import type { CoreDeps } from '@/stores/coreDeps'
import type { FileEntry, ServerPath } from '@/types/files'
import type { LocalCopy } from '@/types/fileSource'
import type { LocalPath } from '@/types/localFiles'

export const MAX_CACHED_BYTES = 256 * 1024 * 1024
export const MAX_CACHED_FILES = 100

interface CachedFile {
  serverId: string
  entry: FileEntry
  folder: LocalPath
  copy: LocalCopy
}

/**
 * The files that were viewed or handed to another app since launch. Each is a checked download, so
 * no view or app is ever given an address with a session in it, or an error page for a file.
 */
export interface FileCache {
  /** Asks the NAS for nothing while this version of the file is in the cache. */
  fetch: (serverId: string, entry: FileEntry, signal?: AbortSignal) => Promise<LocalCopy>
  /** The version of a file that the cache holds. */
  findEntry: (file: ServerPath) => FileEntry | undefined
  onProgress: Emitter<ServerPath & { bytesDone: number }>['subscribe']
}

export function createFileCache(deps: CoreDeps): FileCache {
  const { services, servers, identities, connections } = deps
  const { localFiles, createId } = services
  // The file that was used last is at the end.
  const files = new Map<string, CachedFile>()
  const underWay = new Map<string, Promise<unknown>>()
  const progress = createEmitter<ServerPath & { bytesDone: number }>()
  const keyOf = (serverId: string, path: string) => serverId + path

  function discard(key: string): void {
    const file = files.get(key)
    files.delete(key)
    if (file) localFiles.remove(file.folder)
  }

  function isOverLimit(): boolean {
    const bytes = sumBy([...files.values()], ({ entry }) => entry.size)
    return files.size > MAX_CACHED_FILES || bytes > MAX_CACHED_BYTES
  }

  /** The file itself stays, however large it is. */
  function keepAsNewest(key: string, file: CachedFile): LocalCopy {
    files.delete(key)
    files.set(key, file)
    for (const oldest of files.keys()) {
      if (oldest === key || !isOverLimit()) break
      discard(oldest)
    }
    return file.copy
  }

  async function download(
    serverId: string,
    entry: FileEntry,
    signal?: AbortSignal,
  ): Promise<CachedFile> {
    const folder = `${SCRATCH_FOLDER}/${createId()}`
    // The client adds to the name of what it downloads, and the file's own may be at the limit.
    const downloaded = `${folder}/download`
    const path = `${folder}/copy/${entry.name}`
    const onProgress = (bytesDone: number) =>
      progress.emit({ serverId, path: entry.path, bytesDone })
    try {
      const client = connections.clientFor(serverId)
      const { wasChanging } = await client.download(entry.path, downloaded, { signal, onProgress })
      await localFiles.move(downloaded, path)
      return { serverId, entry, folder, copy: { path, wasChanging } }
    } catch (error) {
      localFiles.remove(folder)
      throw error
    }
  }

  function discardServer(serverId: string): void {
    for (const [key, file] of files) if (file.serverId === serverId) discard(key)
  }

  servers.onDiscardWork(discardServer)
  identities.onChanged(discardServer)

  return {
    async fetch(serverId, entry, signal) {
      const key = keyOf(serverId, entry.path)
      while (underWay.has(key)) await underWay.get(key)

      const cached = files.get(key)
      const isCurrent =
        cached && !cached.copy.wasChanging && versionOf(cached.entry) === versionOf(entry)
      // The system may empty the app's cache at any time.
      if (isCurrent && localFiles.exists(cached.copy.path)) return keepAsNewest(key, cached)

      discard(key)
      const fetching = download(serverId, entry, signal)
        .then((file) => keepAsNewest(key, file))
        .finally(() => underWay.delete(key))
      underWay.set(key, fetching.catch(noop))
      return fetching
    },

    findEntry: ({ serverId, path }) => files.get(keyOf(serverId, path))?.entry,
    onProgress: progress.subscribe,
  }
}
