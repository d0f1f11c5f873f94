import { chunk } from 'es-toolkit'

import { addToGroup } from '@/lib/addToGroup'
import { type EpisodeName, readEpisodeName, seriesIdOf } from '@/lib/files/episodeNames'
import { listParents, type PlanningTools } from '@/lib/files/planningTools'
import { isSubtitle, matchSubtitles } from '@/lib/files/subtitles'
import { isSample, isVideo } from '@/lib/files/videoNames'
import type { FileEntry } from '@/types/files'
import type { LeftAlone, ReasonToLeave } from '@/types/tidy'

export interface Episode extends EpisodeName {
  entry: FileEntry
  subtitles: FileEntry[]
}

export interface FoundEpisodes {
  bySeriesId: Map<string, Episode[]>
  leftAlone: LeftAlone[]
}

const PATHS_PER_SEEDING_CHECK = 500

/** Sorts the chosen entries into episodes, each with its subtitles, and what is to be left alone. */
export async function findEpisodes(
  tools: PlanningTools,
  entries: FileEntry[],
  findSeeding: (paths: string[]) => string[],
): Promise<FoundEpisodes> {
  const paths = entries.map(({ path }) => path)
  const listings = await listParents(tools, paths)
  const subtitlesByVideo = await matchSubtitles(paths, listings, tools.mapInSteps)
  const followers = new Set([...subtitlesByVideo.values()].flat().map(({ path }) => path))
  const items = entries.filter(({ path }) => !followers.has(path))
  const checks = chunk([...items.map(({ path }) => path), ...followers], PATHS_PER_SEEDING_CHECK)
  const seeding = new Set((await tools.mapInSteps(checks, findSeeding)).flat())

  const bySeriesId = new Map<string, Episode[]>()
  const leftAlone: LeftAlone[] = []
  await tools.mapInSteps(items, (entry) => {
    const episode = readEpisode(entry, subtitlesByVideo.get(entry.path) ?? [], seeding)
    if ('reason' in episode) leftAlone.push(episode)
    else addToGroup(bySeriesId, seriesIdOf(episode.series), episode)
  })
  return { bySeriesId, leftAlone }
}

function readEpisode(
  entry: FileEntry,
  subtitles: FileEntry[],
  seeding: Set<string>,
): Episode | LeftAlone {
  const leave = (reason: ReasonToLeave) => ({ entry, reason })
  if (entry.isDir) return leave('folder')
  if (!isVideo(entry)) return leave(isSubtitle(entry) ? 'loneSubtitle' : 'notVideo')
  if (isSample(entry)) return leave('sample')

  const name = readEpisodeName(entry.name)
  if (!name) return leave('notEpisode')
  if (seriesIdOf(name.series) === '') return leave('noSeries')
  if ([entry, ...subtitles].some(({ path }) => seeding.has(path))) return leave('seeding')
  return { ...name, entry, subtitles }
}
