import { noop, once } from 'es-toolkit'
import type { AudioStatus as NativeStatus } from 'expo-audio'
import { Platform } from 'react-native'

import { createEmitter } from '@/lib/emitter'
import type { Audio, AudioEvent, AudioStatus } from '@/types/music'

const AUDIO_MODE = {
  playsInSilentMode: true,
  shouldPlayInBackground: true,
  interruptionMode: 'doNotMix',
} as const

export function createPhoneAudio(): Audio {
  const events = createEmitter<AudioEvent>()
  let isOnLockScreen = false
  // A new track can be sought only once it has loaded.
  let start: { position: number; shouldPlay: boolean } | null = null

  const player = once(() => {
    // Otherwise iOS gives up the audio session after each track, and suspends a locked app.
    const created = library().createAudioPlayer(null, { keepAudioSessionActive: true })
    created.addListener('playbackStatusUpdate', follow)
    return created
  })

  function follow(status: NativeStatus): void {
    if (status.error) return events.emit('failed')
    if (status.didJustFinish) return events.emit('ended')
    if (!start) return events.emit(statusOf(status))
    if (!status.isLoaded) return

    const { position, shouldPlay } = start
    start = null
    seek(position)
    if (shouldPlay) play()
  }

  function seek(position: number): void {
    if (start) start.position = position
    // Without these tolerances, iOS may land anywhere that suits it.
    else player().seekTo(position, 0, 0).catch(noop)
  }

  function play(): void {
    if (start) return void (start.shouldPlay = true)
    try {
      player().play()
    } catch {
      // iOS refuses the audio session during a phone call.
      events.emit({ ...statusOf(player().currentStatus), phase: 'paused' })
    }
  }

  function pause(): void {
    if (start) start.shouldPlay = false
    player().pause()
  }

  return {
    play,
    pause,
    seek,
    onEvent: events.subscribe,

    load({ url, headers }, position) {
      // A video changes the mode, so it is set each time. Music still plays on screen without it.
      library().setAudioModeAsync(AUDIO_MODE).catch(noop)
      start = position > 0 ? { position, shouldPlay: true } : null
      player().replace({ uri: url, headers })
      play()
    },

    showOnLockScreen({ title, album, coverUri }) {
      const metadata = { title, artist: album, artworkUrl: coverUri ?? undefined }
      if (isOnLockScreen) player().updateLockScreenMetadata(metadata)
      // iOS would take a track that is still loading for a live stream, and hide its slider.
      else player().setActiveForLockScreen(true, metadata, { isLiveStream: false })
      isOnLockScreen = true
    },

    stop() {
      pause()
      if (Platform.OS === 'android') {
        player().setActiveForLockScreen(false)
        isOnLockScreen = false
      } else {
        // Each activation adds handlers that iOS never loses, and a headphone press would then
        // toggle twice. So the player stays active, with nothing to play.
        player().replace({})
        player().updateLockScreenMetadata({})
      }
    },
  }
}

function library(): typeof import('expo-audio') {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Launch has no use for it.
  return require('expo-audio')
}

function statusOf(status: NativeStatus): AudioStatus {
  const times = { position: status.currentTime, duration: status.duration }
  if (status.isBuffering || !status.isLoaded) return { ...times, phase: 'loading' }
  return { ...times, phase: status.playing ? 'playing' : 'paused' }
}
