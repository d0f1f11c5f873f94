import type { Unsubscribe } from './device'
import type { FileEntry } from './files'
import type { FileSource } from './fileSource'
import type { HttpTarget } from './http'

/** Times are in seconds. The duration is 0 until it is known. */
export interface AudioStatus {
  phase: 'loading' | 'playing' | 'paused'
  position: number
  duration: number
}

/** A player does not say why it failed. */
export type AudioEvent = AudioStatus | 'ended' | 'failed'

export interface LockScreenTrack {
  title: string
  album: string
  coverUri: string | null
}

/** The phone's one music player, which goes on while the phone is locked. */
export interface Audio {
  /** Replaces the track, and plays it from that second. */
  load: (target: HttpTarget, position: number) => void
  showOnLockScreen: (track: LockScreenTrack) => void
  play: () => void
  pause: () => void
  seek: (position: number) => void
  /** Lets go of the track, so that the lock screen cannot start it again. */
  stop: () => void
  /** Also tells of what the lock screen, headphones and phone calls do to the player. */
  onEvent: (listener: (event: AudioEvent) => void) => Unsubscribe
}

export interface TrackState extends AudioStatus {
  /** Why the track has stopped. Play tries it again. */
  failure: string | null
}

export interface MusicQueue {
  source: FileSource
  /** In the order in which they play. */
  tracks: FileEntry[]
  current: FileEntry
  isShuffled: boolean
  coverUri: string | null
}
