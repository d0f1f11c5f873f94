import { segmentsOf } from '@/lib/files/paths'
import type { FileEntry } from '@/types/files'

/**
 * The `.farbay-…` folders that unfinished work keeps on a NAS. Only what the user sees leaves them
 * out: the client still lists them, so no check takes their parent for empty.
 */
export interface HiddenFolders {
  /** The source gives the names of the folders that its work needs at that moment. */
  addSource: (source: () => string[]) => void
  /** The entries without those folders and their contents. */
  leaveOut: (entries: FileEntry[]) => FileEntry[]
}

export function createHiddenFolders(): HiddenFolders {
  const sources: (() => string[])[] = []
  return {
    addSource: (source) => void sources.push(source),

    leaveOut(entries) {
      // Each name holds a unique id, so it is hidden by whichever server or path it is reached.
      const names = new Set(sources.flatMap((source) => source()))
      if (names.size === 0) return entries
      return entries.filter(({ path }) => !segmentsOf(path).some((name) => names.has(name)))
    },
  }
}
