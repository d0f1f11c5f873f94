import { pick } from 'es-toolkit'
import { type ReactNode, useMemo } from 'react'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'
import { useShallow } from 'zustand/react/shallow'

import LoadingNote from '@/components/preview/LoadingNote'
import ViewerBackdrop from '@/components/preview/ViewerBackdrop'
import { findNextEpisode } from '@/lib/player/nextEpisode'
import { useNeighbours } from '@/queries/useVideoFiles'
import { useIsLandscape } from '@/theme/useWindowClass'

import ControlsLayer from './ControlsLayer'
import NextEpisodeOffer from './NextEpisodeOffer'
import PlaybackButtons from './PlaybackButtons'
import PlaybackFailed from './PlaybackFailed'
import ResumeOffer from './ResumeOffer'
import SubtitleProblem from './SubtitleProblem'
import SubtitleText from './SubtitleText'
import TapLayer from './TapLayer'
import { useControlsVisibility } from './useControlsVisibility'
import type { ShownPlayback, VideoProps } from './usePlayback'
import { useSubtitles } from './useSubtitles'
import { useTracksMenu } from './useTracksMenu'

interface Props {
  video: VideoProps
  playback: ShownPlayback
  barButton?: ReactNode
  onTryOtherPlayer?: () => void
  /** The picture. It stays mounted after a failure, so that the video can resume. */
  children: ReactNode
}

/** All that is drawn over the picture of either player. */
export default function VideoPlayerView(props: Props) {
  const { video, playback, barButton, onTryOtherPlayer, children } = props
  const { source, entry, onReplace } = video
  // The position is left out, or all of this would render four times a second.
  const { phase, isPlaying, isPaused, hasEnded, offeredPosition, failure, choices } = useStore(
    playback.store,
    useShallow((state) =>
      pick(state, [
        'phase',
        'isPlaying',
        'isPaused',
        'hasEnded',
        'offeredPosition',
        'failure',
        'choices',
      ]),
    ),
  )
  const isLandscape = useIsLandscape()
  const controls = useControlsVisibility({ isLandscape, isPlaying, isPaused })
  const neighbours = useNeighbours(source, entry)
  const subtitles = useSubtitles(video, playback, neighbours)
  const tracksMenu = useTracksMenu(playback, subtitles, onTryOtherPlayer)
  const next = useMemo(() => findNextEpisode(entry, neighbours), [entry, neighbours])
  const playNext = () => next && onReplace(next, choices)
  const isOffering = offeredPosition !== null

  return (
    <ViewerBackdrop hidesStatusBar={isLandscape}>
      {failure && (
        <PlaybackFailed
          source={source}
          entry={entry}
          failure={failure}
          onTryOtherPlayer={onTryOtherPlayer}
        />
      )}
      <View onTouchStart={controls.putOffFading} style={failure ? styles.hidden : styles.fill}>
        {children}
        <TapLayer controls={controls} onSkip={playback.skip} />
        <SubtitleText
          cues={subtitles.cues}
          store={playback.store}
          isRaised={controls.isShown}
          isAtTop={tracksMenu.isAdjustingSubtitles}
        />
        {isOffering && <ResumeOffer position={offeredPosition} onChoose={playback.playFrom} />}
        {!isOffering && phase !== 'ready' && <LoadingNote isSlow={phase === 'slow'} />}
        {hasEnded && next && <NextEpisodeOffer name={next.name} onPlay={playNext} />}
        <ControlsLayer
          video={video}
          isShown={controls.isShown || hasEnded}
          isLandscape={isLandscape}
          barButton={barButton}
          notice={
            <SubtitleProblem subtitles={subtitles} playback={playback} onRetry={source.retry} />
          }
        >
          <PlaybackButtons
            playback={playback}
            controls={controls}
            onShowTracks={tracksMenu.open}
            onNext={next ? playNext : undefined}
          />
        </ControlsLayer>
      </View>
    </ViewerBackdrop>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hidden: { display: 'none' },
})
