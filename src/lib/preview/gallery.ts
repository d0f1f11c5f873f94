import type { FileEntry } from '@/types/files'

/** The photos that can be swiped through, and the one that shows. */
export interface Gallery {
  photos: FileEntry[]
  index: number
  /** How often a new listing has moved the photo that shows to another index. */
  shifts: number
}

/** Takes a folder's photos in as soon as they include the one that shows, and stays on that one. */
export function withListing(gallery: Gallery, listed: FileEntry[]): Gallery {
  if (listed === gallery.photos) return gallery
  const shown = gallery.photos[gallery.index]
  const index = listed.findIndex(({ path }) => path === shown.path)
  if (index < 0) return gallery
  return {
    photos: listed,
    index,
    shifts: index === gallery.index ? gallery.shifts : gallery.shifts + 1,
  }
}
