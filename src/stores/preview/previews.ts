import { memoize } from 'es-toolkit'

import { isConnectionError } from '@/lib/api/nasError'
import { appError } from '@/lib/errorCodes'
import { type Editing, editingOf } from '@/lib/preview/draft'
import { assertSmallEnough, MAX_PHOTO_BYTES, MAX_TEXT_BYTES } from '@/lib/preview/previewLimits'
import type { CoreDeps } from '@/stores/coreDeps'
import type { FileEntry } from '@/types/files'
import type { FileSource } from '@/types/fileSource'
import type { TextEncoding } from '@/types/text'

import type { FileCache } from './fileCache'

// A folder is listed whole to find what lies beside a file, such as subtitles or the next track.
const MAX_LISTED_ENTRIES = 5000

export interface TextFile {
  /** The version that was read, which may be newer than the one that was listed. */
  entry: FileEntry
  text: string
  wasChanging: boolean
  editing: Editing
}

export interface Previews {
  sourceFor: (serverId: string) => FileSource
  readText: (
    source: FileSource,
    entry: FileEntry,
    encoding: TextEncoding,
    signal?: AbortSignal,
  ) => Promise<TextFile>
  /** Resolves to a local URI. */
  loadPhoto: (source: FileSource, entry: FileEntry, signal?: AbortSignal) => Promise<string>
}

export function createPreviews(deps: CoreDeps, fileCache: FileCache): Previews {
  const { localFiles, playerSupport, decodeText } = deps.services
  return {
    sourceFor: memoize((serverId: string) => createNasSource(deps, fileCache, serverId)),

    async readText(source, listed, encoding, signal) {
      const entry = await source.refresh(listed)
      assertSmallEnough(entry.size, MAX_TEXT_BYTES)
      const { path, wasChanging } = await source.fetch(entry, signal)
      // A log may have grown even since then.
      const size = localFiles.sizeOf(path) ?? 0
      assertSmallEnough(size, MAX_TEXT_BYTES)

      const bytes = size > 0 ? await localFiles.readBytes(path, 0, size) : new Uint8Array()
      const text = await decodeText(bytes, encoding)
      return { entry, text, wasChanging, editing: editingOf(entry, bytes, text) }
    },

    async loadPhoto(source, entry, signal) {
      assertSmallEnough(entry.size, MAX_PHOTO_BYTES)
      const { path } = await source.fetch(entry, signal)
      return playerSupport.localUri(path)
    },
  }
}

function createNasSource(
  { connections, thumbnails }: CoreDeps,
  fileCache: FileCache,
  serverId: string,
): FileSource {
  const client = () => connections.clientFor(serverId)
  return {
    id: serverId,
    serverId,
    list: async (folder, signal) => client().list(folder, { signal, atMost: MAX_LISTED_ENTRIES }),
    openStream: async (path, signal) => client().openStream(path, signal),

    /** While the NAS is out of reach, the version in the cache is the newest to be had. */
    async refresh({ path }) {
      try {
        const [entry] = await client().lookUp([path])
        if (!entry) throw appError('notFound')
        return entry
      } catch (error) {
        const cached = fileCache.findEntry({ serverId, path })
        if (cached && isConnectionError(error)) return cached
        throw error
      }
    },

    fetch: (entry, signal) => fileCache.fetch(serverId, entry, signal),

    onProgress: (path, listener) =>
      fileCache.onProgress((progress) => {
        if (progress.serverId === serverId && progress.path === path) listener(progress.bytesDone)
      }),

    fetchThumbnail: (entry, signal) => thumbnails.load(serverId, entry, signal),
    retry: () => connections.retry(serverId),
  }
}
