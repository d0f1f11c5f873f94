import { memoize, round } from 'es-toolkit'
import * as v from 'valibot'

import { followPath, type PathChange } from '@/lib/files/pathChanges'
import { segmentsOf } from '@/lib/files/paths'
import { md5Hex } from '@/lib/md5'
import type { CoreDeps } from '@/stores/coreDeps'
import { PHONE_SOURCE_ID } from '@/stores/phone/phoneSource'
import { createServerCache } from '@/stores/servers/serverCacheStore'
import type { Unsubscribe } from '@/types/device'
import type { FileEntry } from '@/types/files'

const MAX_PER_SOURCE = 1000
const HASHED_NAME_LENGTH = 10
const BARELY_BEGUN_SECONDS = 5
// Past this point a video counts as watched, since the rest is usually the credits.
const WATCHED_FRACTION = 0.95

const marksSchema = v.array(
  // A mark has no fraction if the video's length was not known.
  v.object({ video: v.string(), position: v.number(), fraction: v.optional(v.number()) }),
)

/** How far one video has been watched. */
export interface SavedPosition {
  /** The second from which to go on. Null for a video that has not been begun, or is over. */
  read: () => number | null
  /** From 0 to 1, where 1 means watched. */
  readFraction: () => number | null
  write: (position: number, duration: number) => void
  onChange: (listener: () => void) => Unsubscribe
}

export type SavedPositionOf = (sourceId: string, entry: FileEntry) => SavedPosition

export function createSavedPositions(deps: CoreDeps): SavedPositionOf {
  const cache = createServerCache(deps, 'videoPositions', marksSchema)

  /** A deleted video keeps its mark, since it may come back from the recycle bin. */
  function followPaths({ serverId, newPaths }: PathChange): void {
    const marks = cache.valueFor(serverId)
    const before = marks.read()
    if (!before?.length) return
    const hashOnce = memoize(hashName)
    const hashedChange: PathChange = {
      serverId,
      newPaths: new Map(
        [...newPaths].map(([from, to]) => [hashPath(from, hashOnce), to && hashPath(to, hashOnce)]),
      ),
    }
    // A mark of version 1 is one hash, which is no path and cannot follow.
    const follow = (video: string) =>
      (video.startsWith('/') && followPath(hashedChange, video)) || video
    marks.write(before.map((mark) => ({ ...mark, video: follow(mark.video) })))
  }

  deps.pathChanges.subscribe(followPaths)

  return (sourceId, { path, size }) => {
    const marks = cache.valueFor(sourceId)
    const video = hashPath(`${path}/${size}`)
    const videoInVersion1 = md5Hex(`${size}${path}`)
    const isOwn = (mark: { video: string }) => [video, videoInVersion1].includes(mark.video)
    const findMark = () => marks.read()?.find(isOwn)
    const isWatched = () => findMark()?.fraction === 1

    return {
      read: () => (isWatched() ? null : (findMark()?.position ?? null)),
      readFraction: () => findMark()?.fraction ?? null,
      onChange: cache.store.subscribe,

      write(position, duration) {
        const isDeletedServer = sourceId !== PHONE_SOURCE_ID && !deps.servers.find(sourceId)
        if (deps.lifecycle.signal.aborted || isDeletedServer) return
        const fraction = duration > 0 ? fractionOf(position, duration) : undefined
        const hasBegun = position >= BARELY_BEGUN_SECONDS || fraction === 1
        // Opening a watched video by mistake leaves it watched.
        if (!hasBegun && isWatched()) return
        const kept = marks.read()?.filter((mark) => !isOwn(mark)) ?? []
        if (hasBegun) kept.push({ video, position: Math.floor(position), fraction })
        marks.write(kept.slice(-MAX_PER_SOURCE))
      },
    }
  }
}

/** Keeps what was watched out of plain storage. It goes name by name, so that a folder can move. */
function hashPath(path: string, hash: typeof hashName = hashName): string {
  return segmentsOf(path)
    .map((name) => `/${hash(name)}`)
    .join('')
}

function hashName(name: string): string {
  return md5Hex(name).slice(0, HASHED_NAME_LENGTH)
}

function fractionOf(position: number, duration: number): number {
  return position >= duration * WATCHED_FRACTION ? 1 : round(position / duration, 2)
}
