import type { FileEntry } from './files'

/** A subtitle's text, and the seconds between which it shows. */
export interface Cue {
  start: number
  end: number
  text: string
}

/** A file of subtitles beside a video. */
export interface SubtitleFile {
  entry: FileEntry
  /** What follows the video's own name, in lower case: '.de.forced.srt'. */
  suffix: string
  /** In English, if the suffix names one. */
  language: string | null
}

export type SubtitleSize = 'small' | 'medium' | 'large'

export interface LoadedSubtitles {
  cues: Cue[]
  /** Why there are none. */
  problem: 'tooLarge' | 'wrongEncoding' | 'unreadable' | null
}
