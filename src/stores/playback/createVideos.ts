import type { Base } from '@/stores/createBase'
import type { FileEntry } from '@/types/files'
import type { Player } from '@/types/media'

import { createBookmarks } from './bookmarks'
import { type Playback, startPlayback } from './playback'

export interface Videos {
  play: (serverId: string, entry: FileEntry, player: Player) => Playback
}

export function createVideos(base: Base): Videos {
  const bookmarkOf = createBookmarks(base)
  return {
    play(serverId, entry, player) {
      const bookmark = bookmarkOf(serverId, entry)
      return startPlayback(base, { serverId, path: entry.path, player, bookmark })
    },
  }
}
