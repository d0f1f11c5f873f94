import * as v from 'valibot'

import { md5Hex } from '@/lib/md5'
import type { Base } from '@/stores/createBase'
import { createServerCache } from '@/stores/serverCacheStore'
import type { FileEntry } from '@/types/files'

const MAX_PER_SERVER = 200
const BARELY_BEGUN_SECONDS = 5
// What follows is the credits.
const WATCHED_SHARE = 0.95

const marksSchema = v.array(v.object({ video: v.string(), position: v.number() }))

/** Where one video was left, in seconds. */
export interface Bookmark {
  read: () => number | null
  /** Forgets the video instead if it has barely begun or is as good as over. */
  write: (position: number, duration: number) => void
}

export type BookmarkOf = (serverId: string, entry: FileEntry) => Bookmark

export function createBookmarks(base: Base): BookmarkOf {
  const cache = createServerCache(base, 'videoPositions', marksSchema)

  return (serverId, { path, size }) => {
    const marks = cache.memoryOf(serverId)
    // A hash keeps each mark small, and keeps what was watched out of plain storage.
    const video = md5Hex(`${size}${path}`)
    return {
      read: () => marks.read()?.find((mark) => mark.video === video)?.position ?? null,

      write(position, duration) {
        if (base.launch.signal.aborted || !base.servers.find(serverId)) return
        const kept = marks.read()?.filter((mark) => mark.video !== video) ?? []
        const isOver = duration > 0 && position >= duration * WATCHED_SHARE
        if (position >= BARELY_BEGUN_SECONDS && !isOver) {
          kept.push({ video, position: Math.floor(position) })
        }
        marks.write(kept.slice(-MAX_PER_SERVER))
      },
    }
  }
}
