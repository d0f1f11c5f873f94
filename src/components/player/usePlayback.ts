import { useIsFocused } from '@react-navigation/native'
import { useEffect, useMemo, useRef, useState } from 'react'
import type { StoreApi } from 'zustand'

import { useCore } from '@/context/useCore'
import { useIsLocked } from '@/context/useIsLocked'
import { createPlaybackStore, type Playback } from '@/stores/player/playback'
import type { PlayerControls } from '@/stores/player/playerSession'
import type { FileEntry } from '@/types/files'
import type { FileSource } from '@/types/fileSource'
import type { PlaybackState, Player, VideoChoices } from '@/types/player'

/** The props of both `SystemVideo` and `VlcVideo`. */
export interface VideoProps {
  source: FileSource
  entry: FileEntry
  choices: VideoChoices
  /** Puts another video in this one's place, or the same video in the other player. */
  onReplace: (entry: FileEntry, choices: VideoChoices) => void
}

export interface ShownPlayback extends PlayerControls {
  player: Player
  store: StoreApi<PlaybackState>
}

/** Plays the video for as long as the component is mounted. */
export function usePlayback(player: Player, { source, entry, choices }: VideoProps): ShownPlayback {
  const { player: playerStore, music } = useCore()
  const isFocused = useIsFocused()
  const isLocked = useIsLocked()
  const [store] = useState(() => createPlaybackStore(choices))
  const playback = useRef<Playback>(null)

  useEffect(() => {
    music.stop()
    playback.current = playerStore.play({ source, entry, player, store })
    return playback.current.close
  }, [playerStore, music, source, entry, player, store])

  useEffect(() => {
    if (!isFocused || isLocked) playback.current?.pause()
  }, [isFocused, isLocked])

  return useMemo(
    () => ({
      player,
      store,
      play: () => playback.current?.play(),
      pause: () => playback.current?.pause(),
      seekTo: (position) => playback.current?.seekTo(position),
      skip: (seconds) => playback.current?.skip(seconds),
      playFrom: (position) => playback.current?.playFrom(position),
      choose: (changes) => playback.current?.choose(changes),
    }),
    [player, store],
  )
}
