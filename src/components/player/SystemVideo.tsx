import { useVideoPlayer, type VideoView } from 'expo-video'
import { useEffect, useRef, useState } from 'react'
import { Platform } from 'react-native'
import { useStore } from 'zustand'

import GlyphButton from '@/components/common/GlyphButton'
import { useCore } from '@/context/useCore'
import { useIsLocked } from '@/context/useIsLocked'

import { usePauseOutOfSight } from './usePauseOutOfSight'
import { usePlayback, type VideoProps } from './usePlayback'
import VideoPlayerView from './VideoPlayerView'
import VideoSurface from './VideoSurface'

/** A video in the phone's own player. */
export default function SystemVideo(props: VideoProps) {
  const { services, toasts } = useCore()
  const { hasPictureInPicture, VlcView } = services.playerSupport
  // A source given here would build a new player each time that it changed.
  const player = useVideoPlayer(null)
  const playback = usePlayback(player, props)
  const hasFailed = useStore(playback.store, ({ failure }) => failure !== null)
  const canFloat = useStore(
    playback.store,
    ({ phase, offeredPosition }) => phase === 'ready' && offeredPosition === null,
  )
  const view = useRef<VideoView>(null)
  const [isFloating, setFloating] = useState(false)
  const isLocked = useIsLocked()
  usePauseOutOfSight(player, isFloating)

  // iOS's floating window would stay above the lock screen. Android's ends when the app returns.
  useEffect(() => {
    if (isLocked && isFloating && Platform.OS === 'ios') {
      view.current?.stopPictureInPicture().catch(toasts.showError)
    }
  }, [isLocked, isFloating, toasts])

  const switchToVlc = () =>
    props.onReplace(props.entry, { ...playback.store.getState().choices, prefersVlc: true })

  const floatButton = hasPictureInPicture() && (
    <GlyphButton
      glyph="pictureInPicture"
      label="Picture in picture"
      tone="ink"
      disabled={!canFloat}
      onPress={() => view.current?.startPictureInPicture().catch(toasts.showError)}
    />
  )

  return (
    <VideoPlayerView
      video={props}
      playback={playback}
      barButton={floatButton}
      onTryOtherPlayer={VlcView ? switchToVlc : undefined}
    >
      <VideoSurface
        ref={view}
        player={player}
        floatsOnLeaving={!hasFailed && !isLocked}
        onFloatingChange={setFloating}
      />
    </VideoPlayerView>
  )
}
