import { uniqBy } from 'es-toolkit'

import { throwInvalidInput } from '@/lib/api/nasError'
import { MAX_SELECTED_ITEMS } from '@/lib/files/guards'
import { describeNumber } from '@/lib/format'
import type { BrowseCalls, FileEntry, FolderPage, PageCursor } from '@/types/files'
import type { SpacePlace } from '@/types/space'

const PAGE_SIZE = 5000

/** Unlike the client's `list`, it goes on past a row that cannot be read. */
export async function listChildren(
  client: Pick<BrowseCalls, 'listPage'>,
  { path, volumeName }: SpacePlace,
  signal: AbortSignal,
): Promise<Pick<FolderPage, 'entries' | 'unreadableCount'>> {
  const all: FileEntry[] = []
  let unreadableCount = 0
  let cursor: PageCursor | null = null
  do {
    const page: FolderPage = await client.listPage(path, { cursor, signal, size: PAGE_SIZE })
    all.push(...page.entries)
    unreadableCount += page.unreadableCount
    cursor = page.next
    if (all.length > MAX_SELECTED_ITEMS) {
      throwInvalidInput(`Farbay sizes at most ${describeNumber(MAX_SELECTED_ITEMS)} items at once.`)
    }
  } while (cursor)

  // 'home' is the user's own folder in 'homes', and would be counted twice.
  const hasHomes = all.some((entry) => entry.path === '/homes')
  const entries = uniqBy(all, (entry) => entry.path)
    .filter((entry) => !(hasHomes && entry.path === '/home'))
    .filter((entry) => !volumeName || entry.volume?.name === volumeName)
  return { entries, unreadableCount }
}
