import { useEffect, useMemo } from 'react'
import { useStore } from 'zustand'

import { useFolderEncoding } from '@/components/preview/useFolderEncoding'
import { useCore } from '@/context/useCore'
import { parentOf } from '@/lib/files/paths'
import { findSubtitleFiles } from '@/lib/player/subtitleFiles'
import { useLoadedSubtitles } from '@/queries/useVideoFiles'
import type { FileEntry } from '@/types/files'
import type { SourcePath } from '@/types/fileSource'
import type { LoadedSubtitles, SubtitleFile } from '@/types/subtitles'

import type { ShownPlayback, VideoProps } from './usePlayback'

const NOT_LOADED: LoadedSubtitles = { cues: [], problem: null }

export interface Subtitles extends LoadedSubtitles {
  folder: SourcePath
  files: SubtitleFile[]
  chosen: SubtitleFile | undefined
  /** Why the chosen file could not be fetched. */
  error: Error | null
}

/** The subtitle files beside a video, and the cues of the chosen one. */
export function useSubtitles(
  { source, entry }: VideoProps,
  playback: ShownPlayback,
  neighbours: FileEntry[],
): Subtitles {
  const { locale } = useCore().services
  const folder = { sourceId: source.id, path: parentOf(entry.path) }
  const { encoding } = useFolderEncoding(folder)
  const suffix = useStore(playback.store, ({ choices }) => choices.subtitleSuffix)
  const isReady = useStore(playback.store, ({ phase }) => phase === 'ready')
  const files = useMemo(
    () => findSubtitleFiles(entry, neighbours, locale().languageTag),
    [entry, neighbours, locale],
  )
  const preferred = files.find((file) => file.suffix === suffix) ?? files.at(0)
  const chosen = suffix === null ? undefined : preferred
  const { data = NOT_LOADED, error } = useLoadedSubtitles(source, chosen?.entry, encoding)
  const hasCues = data.cues.length > 0

  // A player may switch on the subtitles inside a video by itself, and both would show at once.
  useEffect(() => {
    if (hasCues && isReady) playback.choose({ subtitleTrack: null })
  }, [hasCues, isReady, playback])

  return { ...data, folder, files, chosen, error }
}
