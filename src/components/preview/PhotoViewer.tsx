import { useEffect, useRef, useState } from 'react'
import { Gallery, type GalleryRefType } from 'react-native-zoom-toolkit'

import Button from '@/components/common/Button'
import ViewerBackdrop from '@/components/player/ViewerBackdrop'
import ViewerBar from '@/components/player/ViewerBar'
import { useCore } from '@/context/useCore'
import { PreviewUnsupportedError } from '@/lib/preview/previewLimits'
import { usePhoto } from '@/queries/usePreviews'
import { GUTTER } from '@/theme/metrics'
import type { FileEntry } from '@/types/files'

import EdgeBar from './EdgeBar'
import PhotoPage from './PhotoPage'
import PhotoStepper from './PhotoStepper'
import { useGallery } from './useGallery'

// The photo that shows and its two neighbours. Each can take tens of megabytes once decoded.
const MOUNTED_PHOTOS = 3
const MAX_ZOOM = 4

interface Props {
  serverId: string
  opened: FileEntry
}

export default function PhotoViewer({ serverId, opened }: Props) {
  const { previews, connections } = useCore()
  const { photos, index, shifts, isInListing, hasMore, setIndex } = useGallery(serverId, opened)
  const shown = photos[index]
  const { isPending, error } = usePhoto(serverId, shown)
  const isWorthRetrying = error !== null && !(error instanceof PreviewUnsupportedError)
  const [wantsBars, setWantsBars] = useState(true)
  const showsBars = wantsBars || error !== null
  const gallery = useRef<GalleryRefType>(null)

  useEffect(() => previews.discardPhotos, [previews])

  return (
    <ViewerBackdrop hidesStatusBar={!showsBars}>
      <Gallery
        key={shifts}
        ref={gallery}
        data={photos}
        keyExtractor={(photo) => photo.path}
        // The neighbours wait, so that the photo that shows has the whole connection.
        renderItem={(photo) => (
          <PhotoPage serverId={serverId} entry={photo} isWanted={photo === shown || !isPending} />
        )}
        initialIndex={index}
        windowSize={MOUNTED_PHOTOS}
        maxScale={MAX_ZOOM}
        gap={GUTTER}
        tapOnEdgeToItem={false}
        onIndexChange={setIndex}
        onTap={() => setWantsBars((wanted) => !wanted)}
      />
      {showsBars && (
        <>
          <EdgeBar edge="top">
            <ViewerBar serverId={serverId} entry={shown} />
          </EdgeBar>
          <EdgeBar edge="bottom">
            {/* The gallery's gestures cover its pages, so no button would work there. */}
            {isWorthRetrying && (
              <Button
                look="plain"
                glyph="retry"
                label="Try again"
                onPress={() => connections.retry(serverId)}
              />
            )}
            {isInListing && (
              <PhotoStepper
                index={index}
                count={photos.length}
                hasMore={hasMore}
                onStep={(next) => gallery.current?.setIndex(next)}
              />
            )}
          </EdgeBar>
        </>
      )}
    </ViewerBackdrop>
  )
}
