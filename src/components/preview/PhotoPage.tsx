import { Image, type ImageLoadEventData } from 'expo-image'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaFrame } from 'react-native-safe-area-context'
import { fitContainer } from 'react-native-zoom-toolkit'

import EmptyState from '@/components/common/EmptyState'
import { PreviewUnsupportedError } from '@/lib/preview/previewLimits'
import { usePhoto, usePhotoThumbnail } from '@/queries/usePreviews'
import type { FileEntry } from '@/types/files'
import type { FileSource } from '@/types/fileSource'

import LoadingNote from './LoadingNote'
import PreviewFailed from './PreviewFailed'

const CANNOT_DECODE = new PreviewUnsupportedError('This device cannot show this picture')

interface Props {
  source: FileSource
  entry: FileEntry
  /** While this is false, only the thumbnail is fetched. */
  isWanted: boolean
}

/** Takes the picture's own shape, so that a zoomed photo cannot be dragged off the screen. */
export default function PhotoPage({ source, entry, isWanted }: Props) {
  const { width, height } = useSafeAreaFrame()
  const { data: uri, error } = usePhoto(source, entry, isWanted)
  const { data: thumbnailUri } = usePhotoThumbnail(source, entry)
  const [aspectRatio, setAspectRatio] = useState<number | null>(null)
  const [phase, setPhase] = useState<'loading' | 'shown' | 'undecodable'>('loading')
  // Android decodes again at each change of size, and reports a ratio that is rounded anew.
  const measure = ({ source: picture }: ImageLoadEventData) =>
    setAspectRatio((known) => known ?? picture.width / picture.height)

  if (error || phase === 'undecodable') {
    return (
      <View style={{ width, height }}>
        {entry.size === 0 ? (
          <EmptyState glyph="image" title="This file is empty" hint="There is nothing to show." />
        ) : (
          <PreviewFailed
            title="Could not load this photo"
            error={error ?? CANNOT_DECODE}
            unsupportedGlyph="image"
          />
        )}
      </View>
    )
  }

  const isLoading = phase === 'loading'
  return (
    <View style={fitContainer(aspectRatio ?? width / height, { width, height })}>
      {isLoading && (
        <Image
          testID="photo-thumbnail"
          source={thumbnailUri}
          contentFit="contain"
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      )}
      {!!uri && (
        <Image
          testID="photo"
          accessible
          accessibilityLabel={entry.name}
          source={uri}
          contentFit="contain"
          cachePolicy="none"
          onLoad={measure}
          onDisplay={() => setPhase('shown')}
          onError={() => setPhase('undecodable')}
          style={styles.picture}
        />
      )}
      {isLoading && <LoadingNote />}
    </View>
  )
}

const styles = StyleSheet.create({
  // A picture is decoded at the size of its view. A view of twice the size, drawn at half, stays
  // sharp under zoom without the memory that a whole 48-megapixel photo would take.
  picture: {
    position: 'absolute',
    top: '-50%',
    left: '-50%',
    width: '200%',
    height: '200%',
    transform: [{ scale: 0.5 }],
  },
})
