import type { VideoView } from 'expo-video'
import { useRef, useState } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import GlyphButton from '@/components/common/GlyphButton'
import { useCore } from '@/context/useCore'
import type { FileEntry } from '@/types/files'

import LoadingNote from './LoadingNote'
import PlaybackFailed from './PlaybackFailed'
import PlayerFrame from './PlayerFrame'
import ResumeOffer from './ResumeOffer'
import TracksButton from './TracksButton'
import { usePauseOutOfSight } from './usePauseOutOfSight'
import { usePlayback } from './usePlayback'
import VideoSurface from './VideoSurface'
import ViewerBackdrop from './ViewerBackdrop'
import ViewerBar from './ViewerBar'

interface Props {
  serverId: string
  entry: FileEntry
}

/** The video, with its bar and its notes. It stays mounted after a failure, so that it can resume. */
export default function VideoPlayerView({ serverId, entry }: Props) {
  const { services, toasts } = useCore()
  const { player, phase, isPlaying, offeredPosition, failure, playFrom } = usePlayback(
    serverId,
    entry,
  )
  const { width, height } = useWindowDimensions()
  const view = useRef<VideoView>(null)
  const [isFloating, setFloating] = useState(false)
  usePauseOutOfSight(player, isFloating)
  const isLandscape = width > height
  const isOffering = offeredPosition !== null

  const bar = (
    <ViewerBar serverId={serverId} entry={entry}>
      <TracksButton player={player} />
      {services.playerSupport.hasPictureInPicture() && (
        <GlyphButton
          glyph="pictureInPicture"
          label="Picture in picture"
          tone="ink"
          disabled={isOffering || phase !== 'ready'}
          onPress={() => view.current?.startPictureInPicture().catch(toasts.showError)}
        />
      )}
    </ViewerBar>
  )

  return (
    <ViewerBackdrop hidesStatusBar={isLandscape}>
      {failure && <PlaybackFailed serverId={serverId} entry={entry} failure={failure} />}
      <View style={failure ? styles.hidden : styles.fill}>
        <PlayerFrame bar={bar} isLandscape={isLandscape} isPlaying={isPlaying}>
          <VideoSurface
            ref={view}
            player={player}
            floatsOnLeaving={!failure}
            onFloatingChange={setFloating}
          />
          {isOffering && <ResumeOffer position={offeredPosition} onChoose={playFrom} />}
          {!isOffering && phase !== 'ready' && <LoadingNote isSlow={phase === 'slow'} />}
        </PlayerFrame>
      </View>
    </ViewerBackdrop>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hidden: { display: 'none' },
})
