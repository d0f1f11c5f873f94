import { createEmitter } from '@/lib/emitter'
import type { Http, HttpTarget } from '@/types/http'
import type { Audio, AudioEvent, AudioStatus, LockScreenTrack } from '@/types/music'

export const TRACK_SECONDS = 180

/** The content of a file that the player below can play. */
export const audioFile = (sound: string) => `audio:${sound}`

/** It really requests its track, when it loads and when it seeks, and a failure has no cause. */
export function createAudioPlayer(http: Http) {
  const events = createEmitter<AudioEvent>()
  let target: HttpTarget | null = null
  let sound: string | null = null
  let shouldPlay = false
  let position = 0
  let lockScreen: LockScreenTrack | null = null

  function report(phase: AudioStatus['phase'] = shouldPlay ? 'playing' : 'paused') {
    events.emit({ phase: sound ? phase : 'loading', position, duration: sound ? TRACK_SECONDS : 0 })
  }

  async function request(from: number) {
    const requested = target && { ...target }
    if (!requested) return
    target = requested
    sound = null
    position = from
    report()
    const signal = new AbortController().signal
    const response = await http({ ...requested, method: 'GET', signal }).catch(() => null)
    if (target !== requested) return
    sound = /^audio:(.*)/.exec(response?.body ?? '')?.[1] ?? null
    if (sound) report()
    else events.emit('failed')
  }

  function setPlaying(isPlaying: boolean) {
    shouldPlay = isPlaying
    report()
  }

  const service: Audio = {
    load(newTarget, from) {
      target = newTarget
      shouldPlay = true
      void request(from)
    },
    showOnLockScreen: (track) => void (lockScreen = track),
    play: () => setPlaying(true),
    pause: () => setPlaying(false),
    seek: (to) => void request(to),
    stop() {
      target = sound = lockScreen = null
    },
    onEvent: events.subscribe,
  }

  return {
    service,
    /** What comes out of the speaker. */
    heard: () => (shouldPlay ? sound : null),
    position: () => position,
    lockScreen: () => lockScreen,
    listenUntil(second: number) {
      position = second
      report()
    },
    finishTrack: () => events.emit('ended'),
    /** As on iOS, which can wait on a dead stream without an error. */
    stall() {
      sound = null
      report()
    },
  }
}
