import { sortBy } from 'es-toolkit'

import type { FileEntry } from '@/types/files'
import type { SubtitleFile } from '@/types/subtitles'

import { languageOf } from './languages'
import { comparableStem, videosAmong } from './videoNames'

const SUBTITLE_EXTENSIONS = ['srt', 'vtt', 'ass', 'ssa']

/** The subtitles among a folder's entries that belong to the video, the best choice first. */
export function findSubtitleFiles(
  video: FileEntry,
  folder: FileEntry[],
  languageTag: string,
): SubtitleFile[] {
  const stem = comparableStem(video)
  // 'Film.2.srt' belongs to 'Film.2.mp4' if there is one, and not to 'Film.mp4'.
  const longerStems = videosAmong(folder)
    .map(comparableStem)
    .filter((other) => other.startsWith(`${stem}.`))
  const files = folder
    .filter((entry) => SUBTITLE_EXTENSIONS.includes(entry.ext) && isNamedAfter(entry, stem))
    .filter((entry) => !longerStems.some((longer) => isNamedAfter(entry, longer)))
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

function isNamedAfter(entry: FileEntry, stem: string): boolean {
  return `${comparableStem(entry)}.`.startsWith(`${stem}.`)
}

function toSubtitleFile(entry: FileEntry, videoStem: string): SubtitleFile {
  const tags = comparableStem(entry).slice(videoStem.length)
  const language = tags.split('.').map(languageOf).find(Boolean) ?? null
  return { entry, suffix: `${tags}.${entry.ext}`, language }
}
