import type { LibVlcPlayerViewProps, LibVlcPlayerViewRef } from 'expo-libvlc-player'
import type { AudioTrack, VideoPlayer, VideoSourceObject } from 'expo-video'
import type { ComponentType } from 'react'

import type { HttpTarget } from './http'
import type { LocalPath } from './localFiles'

export type {
  MediaInfo as VlcMedia,
  Tracks as VlcSelection,
  MediaTracks as VlcTracks,
} from 'expo-libvlc-player'
export type { VideoPlayerEvents } from 'expo-video'

/** A track of sound or of subtitles inside a video. */
export type Track = AudioTrack

/** Its URL holds the session id: never store, log or share it. */
export interface Stream extends HttpTarget {
  tunnelled: boolean
}

export interface StreamCalls {
  /** An address that has just served the file's first byte, under a session that is alive. */
  openStream: (path: string, signal?: AbortSignal) => Promise<Stream>
  /** The URL alone. It needs no headers, except through the relay on port 443. */
  streamUrl: (path: string) => Promise<string>
}

/** What the phone's own video and picture views take. */
export interface PlayerSupport {
  /** The extensions of the containers that its player cannot open. */
  unplayableFormats: string[]
  /** Plays those. Null on Android, and in a build that leaves VLC out. */
  VlcView: ComponentType<VlcViewProps> | null
  hasPictureInPicture: () => boolean
  videoSource: (target: HttpTarget) => Pick<VideoSourceObject, 'uri' | 'headers'>
  /** The address by which those views, and the music player, read one of the app's files. */
  localUri: (path: LocalPath) => string
}

export type VlcCommands = Pick<LibVlcPlayerViewRef, 'play' | 'pause' | 'seek' | 'dismiss'>

export interface VlcViewProps extends LibVlcPlayerViewProps {
  ref: (commands: VlcCommands | null) => void
  source: string
  keepsScreenAwake: boolean
}

/** The part of expo-video's player that the app uses. VLC is given the same shape. */
export interface Player extends Pick<
  VideoPlayer,
  | 'status'
  | 'playing'
  | 'duration'
  | 'currentTime'
  | 'playbackRate'
  | 'audioTrack'
  | 'subtitleTrack'
  | 'availableAudioTracks'
  | 'availableSubtitleTracks'
  | 'play'
  | 'pause'
  | 'addListener'
> {
  replaceAsync: (source: VideoSourceObject) => Promise<void>
  allowsExternalPlayback?: boolean
  preservesPitch?: boolean
  timeUpdateEventInterval?: number
  /** True of VLC. */
  sendsNoCookies?: boolean
}

export interface PlaybackFailure {
  cause: 'network' | 'certificate' | 'format' | 'empty' | 'noPermission' | 'missing' | 'other'
  title: string
  hint: string
}

/** What the user has chosen for a video. The next episode starts with the same. */
export interface VideoChoices {
  speed: number
  audioTrack: Track | null
  subtitleTrack: Track | null
  /** That of a subtitle file, or null for no file. Until it is set, the best file is shown. */
  subtitleSuffix?: string | null
  /** The user has asked for VLC, though the system's player takes this format. */
  prefersVlc: boolean
}

export interface PlaybackState {
  phase: 'loading' | 'slow' | 'ready'
  isPlaying: boolean
  /** A video that waits for data is neither playing nor paused. */
  isPaused: boolean
  hasEnded: boolean
  /** In seconds, like the duration, which is 0 until it is known. */
  position: number
  duration: number
  choices: VideoChoices
  /** The seconds by which a file's subtitles are shown later than it says. */
  subtitleDelay: number
  /** The second at which the video was left, until the user has said whether to go on from it. */
  offeredPosition: number | null
  failure: PlaybackFailure | null
}
