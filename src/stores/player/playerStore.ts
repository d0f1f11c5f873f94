import type { CoreDeps } from '@/stores/coreDeps'

import { type Playback, type PlaybackOptions, startPlayback } from './playback'
import { createSavedPositions } from './savedPositions'

export interface PlayerStore {
  play: (options: PlaybackOptions) => Playback
}

export function createPlayerStore(deps: CoreDeps): PlayerStore {
  const savedPositionOf = createSavedPositions(deps)
  return {
    play: (options) =>
      startPlayback(deps, savedPositionOf(options.serverId, options.entry), options),
  }
}
