import { type ComponentType, Suspense, useState } from 'react'
import { StyleSheet } from 'react-native'
import { useStore } from 'zustand'

import { useCore } from '@/context/useCore'
import { createVlcPlayer } from '@/stores/player/vlcPlayer'
import type { VlcViewProps } from '@/types/player'

import { usePlayback, type VideoProps } from './usePlayback'
import VideoPlayerView from './VideoPlayerView'

interface Props extends VideoProps {
  VlcView: ComponentType<VlcViewProps>
}

/** A video in the embedded VLC, which has no picture in picture. */
export default function VlcVideo({ VlcView, ...video }: Props) {
  const { clock } = useCore().services
  const [player] = useState(() => createVlcPlayer(clock))
  const playback = usePlayback(player, video)
  const { key, ...viewProps } = useStore(player.view)
  return (
    <VideoPlayerView video={video} playback={playback}>
      <Suspense>
        {key > 0 && <VlcView key={key} {...viewProps} style={StyleSheet.absoluteFill} />}
      </Suspense>
    </VideoPlayerView>
  )
}
