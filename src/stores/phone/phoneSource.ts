import { chunk } from 'es-toolkit'

import { cancelledError } from '@/lib/api/nasError'
import { UserFacingError } from '@/lib/errors'
import { extensionOf } from '@/lib/files/fileKinds'
import { nameOf } from '@/lib/files/paths'
import type { CoreDeps } from '@/stores/coreDeps'
import type { FileEntry } from '@/types/files'
import type { FileSource } from '@/types/fileSource'
import type { LocalPath } from '@/types/localFiles'

export const PHONE_SOURCE_ID = 'this phone'
export const FILE_IS_GONE = 'That file has been moved or deleted. Download it again.'

// Reading the disk blocks JavaScript, so the screens get a turn after so many entries.
const ENTRIES_AT_ONCE = 200

/** The app's own files, for the viewers and players. The path of each entry is a `LocalPath`. */
export function createPhoneSource({ services, lifecycle, connections }: CoreDeps): FileSource {
  const { localFiles, playerSupport, clock } = services

  function findEntry(path: LocalPath): FileEntry | null {
    const name = nameOf(path)
    const size = localFiles.sizeOf(path)
    if (size !== null) {
      const mtime = localFiles.modifiedAt(path) ?? 0
      return { path, name, isDir: false, size, mtime, ext: extensionOf(name) }
    }
    return localFiles.exists(path) ? { path, name, isDir: true, size: 0, mtime: 0, ext: '' } : null
  }

  function entryAt(path: LocalPath): FileEntry {
    const entry = findEntry(path)
    if (entry) return entry
    throw new UserFacingError(FILE_IS_GONE)
  }

  return {
    id: PHONE_SOURCE_ID,
    serverId: null,

    async list(folder, signal = lifecycle.signal) {
      const entries: FileEntry[] = []
      for (const names of chunk(localFiles.namesIn(folder), ENTRIES_AT_ONCE)) {
        entries.push(...names.flatMap((name) => findEntry(`${folder}/${name}`) ?? []))
        await clock.wait(0, signal)
        if (signal.aborted) throw cancelledError()
      }
      return entries
    },

    openStream: async (path) => ({
      url: playerSupport.localUri(entryAt(path).path),
      headers: {},
      tunnelled: false,
    }),
    refresh: async ({ path }) => entryAt(path),
    fetch: async ({ path }) => ({ path: entryAt(path).path, wasChanging: false }),
    onProgress: () => () => undefined,
    fetchThumbnail: async () => null,
    // The players and the queries listen for this under their source's id.
    retry: () => connections.wake(PHONE_SOURCE_ID),
  }
}
