import type { FileEntry } from '@/types/files'

type Page = { entries: FileEntry[] }

/**
 * Gives a function that joins a listing's pages, with each path once. It remembers the pages that
 * it has joined, so that a further page does not cost a look at all the rows before it.
 */
export function createPageJoiner(): (pages: Page[]) => FileEntry[] {
  const seenPaths = new Set<string>()
  let joinedPages: Page[] = []
  let rows: FileEntry[] = []

  function isFirstSight({ path }: FileEntry): boolean {
    if (seenPaths.has(path)) return false
    seenPaths.add(path)
    return true
  }

  return (pages) => {
    if (joinedPages.some((page, index) => page !== pages[index])) {
      seenPaths.clear()
      joinedPages = []
      rows = []
    }
    const added = pages.slice(joinedPages.length).map(({ entries }) => entries.filter(isFirstSight))
    rows = rows.concat(...added)
    joinedPages = pages
    return rows
  }
}
