import { appError } from '@/lib/errorCodes'
import type { FileEntry, FolderPage, PageCursor } from '@/types/files'

const MAX_FRESH_STARTS = 3

interface FolderReading {
  readPage: (cursor: PageCursor | null) => Promise<FolderPage>
  /** The entries before this one are skipped. */
  firstName: string | null
  /** The next page is read only after this. `isWhole` is false once a row could not be read. */
  visit: (entries: FileEntry[], isWhole: boolean) => Promise<void>
  /** Runs before the folder is read from its start again, which visits entries a second time. */
  beforeFreshStart: () => Promise<void>
}

/**
 * Visits every entry of a folder that may change meanwhile, and holds one page at a time. Resolves
 * to false if a row could not be read.
 *
 * DSM pages by offset, so each change shifts the pages, and a move changes its own source. A page's
 * last entry is therefore visited with the next page. Until then it is untouched, and marks the
 * place from which to go on after a shift.
 */
export async function readFolder(reading: FolderReading): Promise<boolean> {
  const { readPage, firstName, visit, beforeFreshStart } = reading
  let soughtName = firstName
  let cursor: PageCursor | null = null
  let heldBack: FileEntry[] = []
  let isWhole = true
  let freshStarts = 0

  for (;;) {
    const page = await readPage(cursor)
    if (page.shifted && heldBack.length > 0) {
      soughtName = heldBack[0].name
      heldBack = []
      cursor = null
      continue
    }
    cursor = page.next
    isWhole &&= page.unreadableCount === 0

    const start =
      soughtName === null ? 0 : page.entries.findIndex(({ name }) => name === soughtName)
    if (start >= 0) {
      const entries = [...heldBack, ...page.entries.slice(start)]
      soughtName = null
      heldBack = cursor ? entries.splice(-1) : []
      await visit(entries, isWhole)
      if (!cursor) return isWhole
    } else if (!cursor) {
      // The entry that marked the place has gone.
      if (freshStarts === MAX_FRESH_STARTS) throw appError('folderKeepsChanging')
      freshStarts += 1
      soughtName = null
      await beforeFreshStart()
    }
  }
}
