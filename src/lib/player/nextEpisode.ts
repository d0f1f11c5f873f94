import { readEpisodeName, seriesIdOf } from '@/lib/files/episodeNames'
import { comparableStem, isSample, isVideo } from '@/lib/files/videoNames'
import type { FileEntry } from '@/types/files'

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
  const later = folder
    .filter(isVideo)
    .flatMap((entry) => readEpisode(entry) ?? [])
    .filter((other) => other.series === current.series && compareNumbers(other, current) > 0)
  return later.sort(compareNumbers).at(0)?.entry ?? null
}

function readEpisode(entry: FileEntry): Episode | null {
  if (isSample(entry)) return null
  const name = readEpisodeName(entry.name)
  if (name) return { entry, series: seriesIdOf(name.series), numbers: [name.season, name.episode] }

  // Numbered videos without a season, such as 'Part 2', also play in order.
  const stem = comparableStem(entry)
  const numbers = stem.match(/\d+/g)?.map(Number)
  return numbers ? { entry, series: seriesIdOf(stem.replace(/\d.*/, '')), numbers } : null
}

function compareNumbers({ numbers }: Episode, other: Episode): number {
  const differences = numbers.map((number, index) => number - (other.numbers[index] ?? number))
  return differences.find((difference) => difference !== 0) ?? 0
}
