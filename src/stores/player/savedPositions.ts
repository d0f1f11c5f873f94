import * as v from 'valibot'

import { md5Hex } from '@/lib/md5'
import type { CoreDeps } from '@/stores/coreDeps'
import { createServerCache } from '@/stores/servers/serverCacheStore'
import type { FileEntry } from '@/types/files'

const MAX_PER_SERVER = 200
const BARELY_BEGUN_SECONDS = 5
// Past this point a video counts as watched, since the rest is usually the credits.
const WATCHED_FRACTION = 0.95

const marksSchema = v.array(v.object({ video: v.string(), position: v.number() }))

/** Where one video was left, in seconds. */
export interface SavedPosition {
  read: () => number | null
  /** Forgets the video instead if it has barely begun or is as good as over. */
  write: (position: number, duration: number) => void
}

export type SavedPositionOf = (serverId: string, entry: FileEntry) => SavedPosition

export function createSavedPositions(deps: CoreDeps): SavedPositionOf {
  const cache = createServerCache(deps, 'videoPositions', marksSchema)

  return (serverId, { path, size }) => {
    const marks = cache.valueFor(serverId)
    // A hash keeps each mark small, and keeps what was watched out of plain storage.
    const video = md5Hex(`${size}${path}`)
    return {
      read: () => marks.read()?.find((mark) => mark.video === video)?.position ?? null,

      write(position, duration) {
        if (deps.lifecycle.signal.aborted || !deps.servers.find(serverId)) return
        const kept = marks.read()?.filter((mark) => mark.video !== video) ?? []
        const isOver = duration > 0 && position >= duration * WATCHED_FRACTION
        if (position >= BARELY_BEGUN_SECONDS && !isOver) {
          kept.push({ video, position: Math.floor(position) })
        }
        marks.write(kept.slice(-MAX_PER_SERVER))
      },
    }
  }
}
