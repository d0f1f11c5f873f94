import type { FileEntry, ServerPath } from './files'

/** A folder. With the path '/', all shared folders, or those of one volume. */
export type SpacePlace = ServerPath & { volumeName?: string }

/** How much room an entry takes. */
export type EntrySize =
  | { state: 'uncounted' }
  | { state: 'counting' }
  | { state: 'counted'; bytes: number; files: number }
  | { state: 'unreadable'; error: unknown }

export interface SpaceRow {
  entry: FileEntry
  size: EntrySize
}
