import { throwInvalidInput } from '@/lib/api/nasError'
import { MAX_SELECTED_ITEMS } from '@/lib/files/guards'
import { describeNumber } from '@/lib/format'
import type { FileEntry } from '@/types/files'
import type { SearchCalls } from '@/types/search'

/** Keeps the place in one search's hits, which grow while the NAS is searching. */
export interface HitReader {
  isRunning: () => boolean
  hasUnread: () => boolean
  /** Hits that came in a form that the app does not know. */
  unreadableCount: () => number
  /** Resolves to hits that it has not given before. */
  read: (limit: number) => Promise<FileEntry[]>
  stop: () => Promise<void>
}

const MAX_HITS = MAX_SELECTED_ITEMS

export function createHitReader(
  client: Pick<SearchCalls, 'readSearch' | 'stopSearch'>,
  id: string,
  signal?: AbortSignal,
): HitReader {
  const seenPaths = new Set<string>()
  let offset = 0
  let unreadableCount = 0
  let isRunning = true
  let hasUnread = false
  let hasStartedOver = false

  async function read(limit: number): Promise<FileEntry[]> {
    const page = await client.readSearch(id, { offset, limit, signal })
    const fresh = page.entries.filter(({ path }) => !seenPaths.has(path))
    fresh.forEach(({ path }) => seenPaths.add(path))
    if (seenPaths.size > MAX_HITS) {
      throwInvalidInput(
        `More than ${describeNumber(MAX_HITS)} names match. Type more, add a filter or search a smaller folder.`,
      )
    }

    const rowCount = page.entries.length + page.unreadableCount
    offset += rowCount
    unreadableCount += page.unreadableCount
    if (page.isFinished) isRunning = false
    hasUnread = rowCount > 0 && offset < page.total

    // A NAS that sorts its hits as they come can put new ones before the place reached.
    const hasMissedSome = !isRunning && !hasUnread && seenPaths.size + unreadableCount < page.total
    if (hasMissedSome && !hasStartedOver) {
      hasStartedOver = true
      hasUnread = true
      offset = 0
      unreadableCount = 0
    }
    return fresh
  }

  async function stop(): Promise<void> {
    await client.stopSearch(id)
    isRunning = false
    // The NAS may have found more since the last poll.
    hasUnread = true
  }

  return {
    isRunning: () => isRunning,
    hasUnread: () => hasUnread,
    unreadableCount: () => unreadableCount,
    read,
    stop,
  }
}
