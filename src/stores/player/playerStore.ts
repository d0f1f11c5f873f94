import * as v from 'valibot'
import { createStore, type StoreApi } from 'zustand/vanilla'

import type { CoreDeps } from '@/stores/coreDeps'
import type { SubtitleSize } from '@/types/subtitles'

import { type Playback, type PlaybackOptions, startPlayback } from './playback'
import { createSavedPositions, type SavedPositionOf } from './savedPositions'

export interface PlayerStore {
  play: (options: PlaybackOptions) => Playback
  savedPositionOf: SavedPositionOf
  subtitleSize: StoreApi<SubtitleSize>
  setSubtitleSize: (size: SubtitleSize) => void
}

export function createPlayerStore(deps: CoreDeps): PlayerStore {
  const savedPositionOf = createSavedPositions(deps)
  const subtitleSize = createStore<SubtitleSize>()(() => 'medium')
  const storedSize = deps.storageRegistry.register({
    key: 'subtitleSize',
    label: 'settings',
    version: 1,
    schema: v.picklist(['small', 'medium', 'large']),
    isCache: true,
    onLoad: (size) => subtitleSize.setState(size),
  })

  return {
    play: (options) =>
      startPlayback(deps, savedPositionOf(options.source.id, options.entry), options),
    savedPositionOf,
    subtitleSize,
    setSubtitleSize(size) {
      subtitleSize.setState(size)
      storedSize.save(size).catch(deps.toasts.showError)
    },
  }
}
