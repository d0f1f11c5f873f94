import type { FileEntry } from '@/types/files'

import { comparableStem, videosAmong } from './videoNames'

const SEASON_AND_EPISODE = /\bs\d+ ?e\d+|\b\d{1,2}x\d{2,3}\b/
const FROM_FIRST_NUMBER = /\d.*/

interface Episode {
  entry: FileEntry
  /** The words before the numbers. */
  series: string
  numbers: number[]
}

/**
 * The video whose name starts with the same words and has the next higher numbers. So one film does
 * not lead to the next merely because they share a folder.
 */
export function findNextEpisode(video: FileEntry, folder: FileEntry[]): FileEntry | null {
  const current = readEpisode(video)
  if (!current) return null
  const later = videosAmong(folder)
    .flatMap((entry) => readEpisode(entry) ?? [])
    .filter((other) => other.series === current.series && compareNumbers(other, current) > 0)
  return later.sort(compareNumbers).at(0)?.entry ?? null
}

function readEpisode(entry: FileEntry): Episode | null {
  const words = comparableStem(entry).replace(/[\s._-]+/g, ' ')
  const marker = SEASON_AND_EPISODE.exec(words) ?? FROM_FIRST_NUMBER.exec(words)
  if (!marker || words.endsWith(' sample')) return null
  const numbers = marker[0].match(/\d+/g)?.map(Number) ?? []
  return { entry, series: words.slice(0, marker.index).trim(), numbers }
}

function compareNumbers({ numbers }: Episode, other: Episode): number {
  const differences = numbers.map((number, index) => number - (other.numbers[index] ?? number))
  return differences.find((difference) => difference !== 0) ?? 0
}
