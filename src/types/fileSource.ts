import type { Unsubscribe } from './device'
import type { FileEntry } from './files'
import type { LocalPath } from './localFiles'
import type { Stream } from './player'

export interface LocalCopy {
  /** It ends in the file's own name, which another app shows and takes the type from. */
  path: LocalPath
  /** The file was being written to, as a log is, and this is how it stood. */
  wasChanging: boolean
}

export type SourcePath = { sourceId: string; path: string }

/** Where a viewer gets its files, so that it need not know of servers. */
export interface FileSource {
  /** What is cached or remembered about its files goes under this. A NAS uses its server's id. */
  id: string
  /** Null for the files on the phone. */
  serverId: string | null
  list: (folder: string, signal?: AbortSignal) => Promise<FileEntry[]>
  openStream: (path: string, signal?: AbortSignal) => Promise<Stream>
  /** The file as it is now, since a listing may be old. */
  refresh: (entry: FileEntry) => Promise<FileEntry>
  fetch: (entry: FileEntry, signal?: AbortSignal) => Promise<LocalCopy>
  onProgress: (path: string, listener: (bytesDone: number) => void) => Unsubscribe
  /** Resolves to a local URI, or to null where there is no picture. */
  fetchThumbnail: (entry: FileEntry, signal: AbortSignal) => Promise<string | null>
  /** Makes whatever has failed to load try again. */
  retry: () => void
}
