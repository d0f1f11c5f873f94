import type { Base } from '@/stores/createBase'

import { createBookmarks } from './bookmarks'
import { type Playback, type PlaybackOptions, startPlayback } from './playback'

export interface Videos {
  play: (options: PlaybackOptions) => Playback
}

export function createVideos(base: Base): Videos {
  const bookmarkOf = createBookmarks(base)
  return {
    play: (options) => startPlayback(base, bookmarkOf(options.serverId, options.entry), options),
  }
}
