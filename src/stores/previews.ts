import { parentOf } from '@/lib/files/paths'
import {
  assertSmallEnough,
  MAX_PHOTO_BYTES,
  MAX_TEXT_BYTES,
  PreviewUnsupportedError,
} from '@/lib/preview/previewLimits'
import { SCRATCH_FOLDER } from '@/lib/transfers/localPaths'
import type { FileEntry } from '@/types/files'
import type { LocalPath } from '@/types/localFiles'

import type { CoreDeps } from './coreDeps'

// Enough to swipe a little way back without fetching again.
const KEPT_PHOTOS = 8

type Load<Result> = (serverId: string, entry: FileEntry, signal?: AbortSignal) => Promise<Result>

/**
 * A preview is a checked download into the scratch folder. So no view is ever given an address with
 * a session in it, and no error page is shown as the file.
 */
export interface Previews {
  readText: Load<string>
  /** Resolves to a local URI. */
  loadPhoto: Load<string>
  discardPhotos: () => void
}

export function createPreviews({ services, connections }: CoreDeps): Previews {
  const { localFiles, playerSupport, createId } = services
  // The photo that was asked for last is at the end.
  const photos = new Map<string, LocalPath>()
  const removeCopy = (copy: LocalPath) => localFiles.remove(parentOf(copy))

  const fetchCopy: Load<LocalPath> = async (serverId, entry, signal) => {
    const copy = `${SCRATCH_FOLDER}/${createId()}/preview.${entry.ext}`
    try {
      await connections.clientFor(serverId).download(entry.path, copy, { signal })
      return copy
    } catch (error) {
      removeCopy(copy)
      throw error
    }
  }

  function keepNewestPhotos(count: number): void {
    for (const [key, copy] of photos) {
      if (photos.size <= count) return
      photos.delete(key)
      removeCopy(copy)
    }
  }

  return {
    async readText(serverId, entry, signal) {
      assertSmallEnough(entry.size, MAX_TEXT_BYTES)
      const copy = await fetchCopy(serverId, entry, signal)
      try {
        // A log may have grown since it was listed.
        assertSmallEnough(localFiles.sizeOf(copy) ?? 0, MAX_TEXT_BYTES)
        // iOS refuses to read what is not text, while Android reads anything.
        const text = await localFiles.readText(copy).catch(() => null)
        if (text === null || text.includes('\0')) {
          throw new PreviewUnsupportedError('This file is not UTF-8 text')
        }
        return text
      } finally {
        removeCopy(copy)
      }
    },

    async loadPhoto(serverId, entry, signal) {
      assertSmallEnough(entry.size, MAX_PHOTO_BYTES)
      const key = `${serverId} ${entry.mtime} ${entry.path}`
      const copy = photos.get(key) ?? (await fetchCopy(serverId, entry, signal))
      photos.delete(key)
      photos.set(key, copy)
      keepNewestPhotos(KEPT_PHOTOS)
      return playerSupport.pictureUri(copy)
    },

    discardPhotos: () => keepNewestPhotos(0),
  }
}
