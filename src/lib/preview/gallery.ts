import type { FileEntry } from '@/types/files'

/** The photos that can be swiped through, and the one that shows. */
export interface Gallery {
  photos: FileEntry[]
  index: number
  /** How often a new listing has changed what is at the index, or moved the photo that shows. */
  shifts: number
  /** False until the folder's listing has reached the opened photo, as for a search result. */
  isListed: boolean
}

/** The photos of a folder, as far as it has been listed. */
export interface PhotoListing {
  photos: FileEntry[]
  isComplete: boolean
}

/**
 * Takes a folder's photos in as soon as they include the one that shows, and stays on that one. If
 * it is deleted, the next one shows, or else the last.
 */
export function withListing(gallery: Gallery, { photos, isComplete }: PhotoListing): Gallery {
  if (photos === gallery.photos) return gallery
  const indexes = new Map(photos.map(({ path }, index) => [path, index]))
  const [shown, ...later] = gallery.photos.slice(gallery.index).map(({ path }) => indexes.get(path))

  const knowsItIsGone = gallery.isListed && isComplete
  if (shown === undefined && !knowsItIsGone) return gallery
  return {
    photos,
    index: shown ?? later.find((index) => index !== undefined) ?? Math.max(photos.length - 1, 0),
    shifts: shown === gallery.index ? gallery.shifts : gallery.shifts + 1,
    isListed: true,
  }
}
