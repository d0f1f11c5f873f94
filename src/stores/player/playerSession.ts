import { isEmptyObject } from 'es-toolkit'

import { isSameTrack } from '@/lib/player/tracks'
import type { Player, PlayerSupport, Stream, Track } from '@/types/player'

import type { SavedPosition } from './savedPositions'

const REPORT_EVERY_SECONDS = 1
const SAVE_EVERY_SECONDS = 15

/** Carries the position, the pause and the chosen tracks from one stream of a video to the next. */
export interface PlayerSession {
  load: (stream: Stream) => Promise<void>
  /** Call it when a stream breaks. Returns the position from which the next one will go on. */
  capturePosition: () => number
  playFrom: (position: number) => void
  /** The next stream waits for the user. */
  stayPaused: () => void
}

interface Options {
  player: Player
  playerSupport: PlayerSupport
  savedPosition: SavedPosition
  /** Aborts when the screen closes. The player is released by then, and must not be touched. */
  signal: AbortSignal
}

export function createPlayerSession({
  player,
  playerSupport,
  savedPosition,
  signal,
}: Options): PlayerSession {
  let position = savedPosition.read() ?? 0
  let lastSaved = position
  let duration = 0
  let shouldPlay = position === 0
  let tracks: { audio: Track | null; subtitles: Track | null } = { audio: null, subtitles: null }
  // Until a new stream is ready, the player reports its start and not the user's place.
  let stage: 'empty' | 'loading' | 'settled' = 'empty'

  function save(): void {
    if (position === lastSaved) return
    lastSaved = position
    savedPosition.write(position, duration)
  }

  function settle(): void {
    stage = 'settled'
    duration = player.duration
    if (shouldPlay) player.play()
    else player.pause()
  }

  const subscriptions = [
    player.addListener('statusChange', ({ status }) => {
      if (status === 'readyToPlay' && stage === 'loading') settle()
    }),
    player.addListener('sourceLoad', ({ availableAudioTracks, availableSubtitleTracks }) => {
      const audio = availableAudioTracks.find((each) => isSameTrack(each, tracks.audio))
      const subtitles = availableSubtitleTracks.find((each) => isSameTrack(each, tracks.subtitles))
      if (audio) player.audioTrack = audio
      if (subtitles) player.subtitleTrack = subtitles
    }),
    player.addListener('playingChange', ({ isPlaying }) => {
      // Playing also stops for buffering and for an error, and neither is the user's pause.
      if (stage === 'settled' && player.status === 'readyToPlay') shouldPlay = isPlaying
      save()
    }),
    player.addListener('timeUpdate', ({ currentTime }) => {
      if (stage === 'settled' && player.status !== 'error') position = currentTime
      if (Math.abs(position - lastSaved) >= SAVE_EVERY_SECONDS) save()
    }),
  ]
  player.timeUpdateEventInterval = REPORT_EVERY_SECONDS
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
      if (!signal.aborted) player.currentTime = position
    },

    capturePosition() {
      if (stage === 'settled') {
        // A seek is often what meets a dead session, and no time update has told of it yet.
        position = player.currentTime || position
        tracks = { audio: player.audioTrack, subtitles: player.subtitleTrack }
      }
      return position
    },

    playFrom(start) {
      position = start
      shouldPlay = true
      player.currentTime = start
      if (stage === 'settled') player.play()
    },

    stayPaused() {
      shouldPlay = false
      player.pause()
    },
  }
}
