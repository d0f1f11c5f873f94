import { sortBy } from 'es-toolkit'

import { videoStemFor } from '@/lib/files/subtitles'
import { comparableStem, isVideo } from '@/lib/files/videoNames'
import type { FileEntry } from '@/types/files'
import type { SubtitleFile } from '@/types/subtitles'

import { languageOf } from './languages'

const READABLE_EXTENSIONS = ['srt', 'vtt', 'ass', 'ssa']

/** The subtitles among a folder's entries that belong to the video, the best choice first. */
export function findSubtitleFiles(
  video: FileEntry,
  folder: FileEntry[],
  languageTag: string,
): SubtitleFile[] {
  const stem = comparableStem(video)
  const videoStems = new Set([stem, ...folder.filter(isVideo).map(comparableStem)])
  const files = folder
    .filter((entry) => READABLE_EXTENSIONS.includes(entry.ext))
    .filter((entry) => videoStemFor(entry, videoStems) === stem)
    .map((entry) => toSubtitleFile(entry, stem))

  const phoneLanguage = languageOf(languageTag)
  return sortBy(files, [
    ({ language }) => Number(language !== phoneLanguage),
    ({ language }) => Number(language !== null),
    // Forced subtitles cover only the lines that are spoken in a foreign language.
    ({ suffix }) => Number(suffix.includes('.forced.')),
    ({ suffix }) => suffix.length,
  ])
}

function toSubtitleFile(entry: FileEntry, videoStem: string): SubtitleFile {
  const tags = comparableStem(entry).slice(videoStem.length)
  const language = tags.split('.').map(languageOf).find(Boolean) ?? null
  return { entry, suffix: `${tags}.${entry.ext}`, language }
}
