import { useCallback, useState } from 'react'

import { type Gallery, type PhotoListing, withListing } from '@/lib/preview/gallery'
import type { FileEntry } from '@/types/files'

interface ShownGallery extends Gallery {
  /** Never changes, since the gallery keeps the first callback that it is given. */
  setIndex: (index: number) => void
}

/** Starts with the opened photo alone, and follows the listing of its folder from there. */
export function useGallery(opened: FileEntry, listing: PhotoListing): ShownGallery {
  const alone = { photos: [opened], index: 0, shifts: 0, isListed: false }
  const [lastGallery, setGallery] = useState<Gallery>(alone)
  const gallery = withListing(lastGallery, listing)
  if (gallery !== lastGallery) setGallery(gallery)

  const setIndex = useCallback((index: number) => {
    // The gallery reports a little late, and the folder may have shrunk since.
    setGallery((current) => (index < current.photos.length ? { ...current, index } : current))
  }, [])

  return { ...gallery, setIndex }
}
