import { useCallback, useEffect, useMemo, useState } from 'react'

import { usePrefs } from '@/context/usePrefs'
import { fileKindOf } from '@/lib/files/fileKinds'
import { parentOf } from '@/lib/files/paths'
import { type Gallery, withListing } from '@/lib/preview/gallery'
import { useFolder } from '@/queries/useFolder'
import type { FileEntry } from '@/types/files'

const PHOTOS_LISTED_AHEAD = 10

interface ShownGallery extends Gallery {
  /** False until the folder's listing has reached the photo, as for a search result. */
  isInListing: boolean
  hasMore: boolean
  /** Never changes, since the gallery keeps the first callback that it is given. */
  setIndex: (index: number) => void
}

/** The photos in the folder of the opened one, in the folder's order and paged as needed. */
export function useGallery(serverId: string, opened: FileEntry): ShownGallery {
  const order = usePrefs((prefs) => prefs.sortOrder)
  const folder = { serverId, path: parentOf(opened.path) }
  const { entries, hasMore, loadMore } = useFolder(folder, { order })
  const listed = useMemo(
    () => entries?.filter((entry) => fileKindOf(entry) === 'image') ?? [],
    [entries],
  )

  const [lastGallery, setGallery] = useState<Gallery>({ photos: [opened], index: 0, shifts: 0 })
  const gallery = withListing(lastGallery, listed)
  if (gallery !== lastGallery) setGallery(gallery)

  const isInListing = gallery.photos === listed
  const needsMore = !isInListing || listed.length - gallery.index <= PHOTOS_LISTED_AHEAD
  useEffect(() => {
    if (needsMore && hasMore) loadMore()
  }, [needsMore, hasMore, loadMore])

  const setIndex = useCallback((index: number) => {
    // The gallery reports a little late, and the folder may have shrunk since.
    setGallery((current) => (index < current.photos.length ? { ...current, index } : current))
  }, [])

  return { ...gallery, isInListing, hasMore, setIndex }
}
