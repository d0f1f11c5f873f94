import { clamp, isEmptyObject } from 'es-toolkit'
import type { StoreApi } from 'zustand/vanilla'

import { isSameTrack } from '@/lib/player/tracks'
import type { PlaybackState, Player, PlayerSupport, Stream, VideoChoices } from '@/types/player'

import type { SavedPosition } from './savedPositions'

export const SKIP_SECONDS = 10

// Often enough for subtitles to come on time.
const REPORT_EVERY_SECONDS = 0.25
const SAVE_EVERY_SECONDS = 15

export interface PlayerControls {
  /** Starts a video that has ended over again. */
  play: () => void
  /** Also makes the next stream wait for the user. */
  pause: () => void
  seekTo: (position: number) => void
  skip: (seconds: number) => void
  /** Answers the offer to go on from where the video was left. */
  playFrom: (position: number) => void
  choose: (changes: Partial<VideoChoices>) => void
}

/** Carries the position, the pause and the user's choices from one stream of a video to the next. */
export interface PlayerSession {
  load: (stream: Stream) => Promise<void>
  /** Call it when a stream breaks. Returns the position from which the next one will go on. */
  capturePosition: () => number
  controls: PlayerControls
}

interface Options {
  player: Player
  playerSupport: PlayerSupport
  savedPosition: SavedPosition
  store: StoreApi<PlaybackState>
  /** Aborts when the screen closes. The player is released by then, and must not be touched. */
  signal: AbortSignal
}

export function createPlayerSession(options: Options): PlayerSession {
  const { player, playerSupport, savedPosition, store, signal } = options
  const offeredPosition = savedPosition.read()
  let lastSaved = offeredPosition ?? 0
  // Until a new stream is ready, the player reports its start and not the user's place.
  let stage: 'empty' | 'loading' | 'settled' = 'empty'
  store.setState({ offeredPosition, position: lastSaved, isPaused: offeredPosition !== null })

  function save(): void {
    const { position, duration } = store.getState()
    if (position === lastSaved) return
    lastSaved = position
    savedPosition.write(position, duration)
  }

  function play(): void {
    if (store.getState().hasEnded) seekTo(0)
    store.setState({ isPaused: false, offeredPosition: null })
    if (stage !== 'settled') return
    // The speed is set only here, because on iOS setting it starts a paused video.
    player.playbackRate = store.getState().choices.speed
    player.play()
  }

  function pause(): void {
    store.setState({ isPaused: true })
    player.pause()
  }

  function seekTo(target: number): void {
    const { duration, hasEnded } = store.getState()
    const position = clamp(target, 0, duration || Infinity)
    if (hasEnded && position === duration) return
    store.setState({ position, hasEnded: false, offeredPosition: null })
    player.currentTime = position
  }

  function remember(changes: Partial<VideoChoices>): void {
    store.setState(({ choices }) => ({ choices: { ...choices, ...changes } }))
  }

  function choose(changes: Partial<VideoChoices>): void {
    // A menu can outlive its video.
    if (signal.aborted) return
    remember(changes)
    if (changes.audioTrack) player.audioTrack = changes.audioTrack
    if (changes.subtitleTrack !== undefined) player.subtitleTrack = changes.subtitleTrack
    if (changes.speed && !store.getState().isPaused) play()
  }

  function settle(): void {
    stage = 'settled'
    store.setState({ duration: player.duration })
    if (store.getState().isPaused) pause()
    else play()
  }

  const subscriptions = [
    player.addListener('statusChange', ({ status }) => {
      if (status === 'readyToPlay' && stage === 'loading') settle()
    }),
    player.addListener('sourceLoad', ({ availableAudioTracks, availableSubtitleTracks }) => {
      const { audioTrack, subtitleTrack } = store.getState().choices
      const audio = availableAudioTracks.find((each) => isSameTrack(each, audioTrack))
      const subtitles = availableSubtitleTracks.find((each) => isSameTrack(each, subtitleTrack))
      if (audio) player.audioTrack = audio
      if (subtitles) player.subtitleTrack = subtitles
    }),
    player.addListener('playingChange', ({ isPlaying }) => {
      // Playing also stops for buffering and for an error, and neither is the user's pause.
      const isByUser = stage === 'settled' && player.status === 'readyToPlay'
      if (isByUser) store.setState({ isPaused: !isPlaying })
      // The floating window has a Play button of its own.
      if (isByUser && isPlaying) store.setState({ hasEnded: false })
      save()
    }),
    player.addListener('timeUpdate', ({ currentTime }) => {
      const { duration, hasEnded } = store.getState()
      if (stage !== 'settled' || player.status === 'error' || hasEnded) return
      store.setState({ position: currentTime, duration: duration || player.duration })
      if (Math.abs(currentTime - lastSaved) >= SAVE_EVERY_SECONDS) save()
    }),
    player.addListener('playToEnd', () => {
      if (stage !== 'settled') return
      store.setState(({ duration }) => ({ position: duration, hasEnded: true }))
      pause()
      save()
    }),
  ]
  player.timeUpdateEventInterval = REPORT_EVERY_SECONDS
  // Android starts with this off, whatever the library's types say.
  player.preservesPitch = true
  signal.addEventListener('abort', () => {
    subscriptions.forEach((subscription) => subscription.remove())
    save()
  })

  return {
    async load(stream) {
      stage = 'loading'
      // A television can neither reach the phone's tunnel nor send the relay's headers.
      player.allowsExternalPlayback = !stream.tunnelled && isEmptyObject(stream.headers)
      const source = playerSupport.videoSource(stream)
      await player.replaceAsync({ ...source, contentType: 'progressive', useCaching: false })
      if (!signal.aborted) player.currentTime = store.getState().position
    },

    capturePosition() {
      if (stage === 'settled') {
        // A seek is often what meets a dead session, and no time update has told of it yet.
        store.setState(({ position }) => ({ position: player.currentTime || position }))
        remember({ audioTrack: player.audioTrack, subtitleTrack: player.subtitleTrack })
      }
      return store.getState().position
    },

    controls: {
      play,
      pause,
      seekTo,
      choose,
      skip: (seconds) => seekTo(store.getState().position + seconds),
      playFrom(position) {
        seekTo(position)
        play()
      },
    },
  }
}
