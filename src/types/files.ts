import type { HttpTarget } from './http'

export interface FileEntry {
  /** Exactly as the NAS gave it. Trimming or normalising it would name another file. */
  path: string
  name: string
  isDir: boolean
  /** Bytes. 0 for a folder. */
  size: number
  mtime: number
  /** In lower case and without the dot. Empty for a folder. */
  ext: string
  /** Only a shared folder has one. */
  volume?: { name: string; freeBytes: number; totalBytes: number }
}

export type FileKind =
  'folder' | 'image' | 'video' | 'audio' | 'archive' | 'text' | 'document' | 'other'

export type SortKey = 'name' | 'date' | 'size'

export interface SortOrder {
  key: SortKey
  direction: 'asc' | 'desc'
}

/** Where the next page of a listing starts. Only the client looks inside. */
export interface PageCursor {
  part: 'all' | 'dir' | 'file'
  offset: number
  /** What the page before saw, to notice a folder that changed in between. */
  previous: { lastPath: string | undefined; total: number | null } | null
}

export interface FolderPage {
  entries: FileEntry[]
  /** Rows that came in a form that the app does not know, and are left out. */
  unreadableCount: number
  next: PageCursor | null
  /** The folder changed after the page before, so the pages so far may miss or repeat entries. */
  shifted: boolean
}

export interface PageOptions {
  /** By name, ascending, unless given. Folders always come first. */
  order?: SortOrder
  /** The `next` of the page before. */
  cursor?: PageCursor | null
  foldersOnly?: boolean
  size?: number
  signal?: AbortSignal
}

export interface ListOptions {
  /** Refuse a larger folder after its first page, rather than read it all. */
  atMost?: number
  signal?: AbortSignal
}

export interface BrowseCalls {
  /** Every entry of a folder, so it rejects if one is unreadable. The path '/' lists the shared folders. */
  list: (path: string, options?: ListOptions) => Promise<FileEntry[]>
  listPage: (path: string, options?: PageOptions) => Promise<FolderPage>
  /** One answer for each path, in order: its entry, or null where nothing exists. */
  lookUp: (paths: string[]) => Promise<(FileEntry | null)[]>
  /** Hands the thumbnail's address to `save`, so that its bytes stay out of JavaScript. */
  fetchThumbnail: <Result>(
    path: string,
    save: (target: HttpTarget) => Promise<Result>,
  ) => Promise<Result>
}

/** A path on one server. Every action carries its server, so a switch cannot redirect it. */
export type ServerPath = { serverId: string; path: string }
