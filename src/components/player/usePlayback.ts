import { useIsFocused } from '@react-navigation/native'
import { useVideoPlayer } from 'expo-video'
import { useEffect, useRef, useState } from 'react'
import { useStore } from 'zustand'

import { useCore } from '@/context/useCore'
import { createPlaybackStore, type Playback } from '@/stores/player/playback'
import type { FileEntry } from '@/types/files'
import type { PlaybackState, Player } from '@/types/player'

interface ShownPlayback extends PlaybackState, Pick<Playback, 'playFrom'> {
  player: Player
}

/** Plays the video for as long as the component is mounted. */
export function usePlayback(serverId: string, entry: FileEntry): ShownPlayback {
  const { player: playerStore } = useCore()
  const isFocused = useIsFocused()
  // A source given here would build a new player each time that it changed.
  const player = useVideoPlayer(null)
  const [store] = useState(createPlaybackStore)
  const playback = useRef<Playback>(null)

  useEffect(() => {
    playback.current = playerStore.play({ serverId, entry, player, store })
    return playback.current.close
  }, [playerStore, serverId, entry, player, store])

  useEffect(() => {
    if (!isFocused) playback.current?.pause()
  }, [isFocused])

  return {
    ...useStore(store),
    player,
    playFrom: (position) => playback.current?.playFrom(position),
  }
}
