import type { FileEntry } from '@/types/files'

/** The photos that can be swiped through, and the one that shows. */
export interface Reel {
  photos: FileEntry[]
  index: number
  /** How often a new listing has moved the photo that shows to another index. */
  shifts: number
}

/** Takes a folder's photos in as soon as they include the one that shows, and stays on that one. */
export function withListing(reel: Reel, listed: FileEntry[]): Reel {
  if (listed === reel.photos) return reel
  const shown = reel.photos[reel.index]
  const index = listed.findIndex(({ path }) => path === shown.path)
  if (index < 0) return reel
  return { photos: listed, index, shifts: index === reel.index ? reel.shifts : reel.shifts + 1 }
}
