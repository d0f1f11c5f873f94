import type { VideoPlayer, VideoSourceObject } from 'expo-video'

import type { HttpTarget } from './http'
import type { LocalPath } from './localFiles'

export type { AudioTrack as Track } from 'expo-video'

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
  hasPictureInPicture: () => boolean
  videoSource: (target: HttpTarget) => Pick<VideoSourceObject, 'uri' | 'headers'>
  pictureUri: (path: LocalPath) => string
}

export type Player = VideoPlayer

export interface PlaybackFailure {
  cause: 'network' | 'certificate' | 'format' | 'empty' | 'noPermission' | 'other'
  title: string
  hint: string
}

export interface PlaybackState {
  phase: 'loading' | 'slow' | 'ready'
  isPlaying: boolean
  /** The second at which the video was left, until the user has said whether to go on from it. */
  offeredPosition: number | null
  failure: PlaybackFailure | null
}
