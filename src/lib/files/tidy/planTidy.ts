import { memoize, sortBy } from 'es-toolkit'

import { problemWithPlannedName } from '@/lib/files/names'
import { childPath, comparablePath, nameOf, parentOf } from '@/lib/files/paths'
import type { PlanningTools } from '@/lib/files/planningTools'
import { isChange } from '@/lib/files/planRenames'
import { withSubtitles } from '@/lib/files/subtitles'
import { stemOf } from '@/lib/files/videoNames'
import type { FileEntry } from '@/types/files'
import type { Placement } from '@/types/jobs'
import type {
  PlannedEpisode,
  PlannedSeries,
  ReasonToLeave,
  TidyChoices,
  TidyPlan,
} from '@/types/tidy'

import type { Episode, FoundEpisodes } from './findEpisodes'
import { readSeriesFolders, seasonFolderFor, titleOf, twoDigits } from './libraryFolders'

/** What is known of the places that the plan uses, by their comparable paths. */
interface Places {
  existing: Map<string, FileEntry>
  arrivalCounts: Map<string, number>
}

/** The new place of each episode. One that cannot have its place is left alone, with its subtitles. */
export async function planTidy(
  tools: PlanningTools,
  found: FoundEpisodes,
  choices: TidyChoices,
): Promise<TidyPlan> {
  const places: Places = { existing: new Map(), arrivalCounts: new Map() }
  const list = memoize(async (folder: string) => {
    const entries = await tools.list(folder)
    await tools.mapInSteps(entries, (entry) =>
      places.existing.set(comparablePath(entry.path), entry),
    )
    return entries
  })
  const wanted = await placeSeries({ ...tools, list }, found, choices)
  await tools.mapInSteps(placementsOf(wanted), ({ target }) => {
    const place = comparablePath(target)
    places.arrivalCounts.set(place, (places.arrivalCounts.get(place) ?? 0) + 1)
  })

  const plan: TidyPlan = { series: [], leftAlone: [...found.leftAlone] }
  for (const series of wanted) {
    const isRefused = series.isNew && problemWithPlannedName(nameOf(series.folder)) !== null
    const episodes: PlannedEpisode[] = []
    await tools.mapInSteps(series.episodes, (episode) => {
      const reason = isRefused ? 'refusedName' : reasonToLeave(episode, places)
      if (reason) plan.leftAlone.push({ entry: episode.entry, reason })
      else episodes.push(episode)
    })
    episodes.sort((a, b) => a.season - b.season || a.episode - b.episode)
    if (episodes.length > 0) plan.series.push({ ...series, episodes })
  }
  return plan
}

export function placementsOf(series: PlannedSeries[]): Placement[] {
  return series.flatMap(({ episodes }) => episodes).flatMap(({ placements }) => placements)
}

/** Leaves out the episodes whose videos have these paths. */
export function withoutEpisodes(series: PlannedSeries[], paths: Set<string>): PlannedSeries[] {
  return series
    .map((each) => ({
      ...each,
      episodes: each.episodes.filter(({ entry }) => !paths.has(entry.path)),
    }))
    .filter(({ episodes }) => episodes.length > 0)
}

async function placeSeries(
  tools: PlanningTools,
  { bySeriesId }: FoundEpisodes,
  choices: TidyChoices,
): Promise<PlannedSeries[]> {
  const folders = await readSeriesFolders(tools, choices.folder)
  const placed: PlannedSeries[] = []
  for (const [id, episodes] of sortBy([...bySeriesId], [([id]) => id])) {
    const typedName = choices.seriesNames.findLast((correction) => correction.id === id)?.name
    const name = typedName ?? episodes[0].series.replaceAll(':', '')
    const existing = typedName ? folders.findNamed(name) : folders.findLike(name)
    const series = { id, folder: existing ?? childPath(choices.folder, name), isNew: !existing }
    placed.push({ ...series, episodes: await placeEpisodes(tools, series, episodes, choices) })
  }
  return placed
}

async function placeEpisodes(
  { list, mapInSteps }: PlanningTools,
  { folder, isNew }: Pick<PlannedSeries, 'folder' | 'isNew'>,
  episodes: Episode[],
  { keepsFileNames }: TidyChoices,
): Promise<PlannedEpisode[]> {
  const entries = isNew ? [] : await list(folder)
  const folderOf = memoize((season: number) => seasonFolderFor(season, folder, entries))
  const seasonFolders = new Set(episodes.map(({ season }) => folderOf(season)))
  // Reading the seasons that are there shows which places are taken.
  const reused = entries.filter(({ isDir, path }) => isDir && seasonFolders.has(path))
  await Promise.all(reused.map(({ path }) => list(path)))

  return mapInSteps(episodes, (each) => {
    const { entry, season, episode, subtitles } = each
    const name = keepsFileNames ? entry.name : fileNameFor(titleOf(folder), each)
    const target = childPath(folderOf(season), name)
    const placements = withSubtitles({ source: entry.path, target }, subtitles)
    return { entry, season, episode, placements }
  })
}

function fileNameFor(title: string, { entry, season, episode, lastEpisode }: Episode): string {
  const last = lastEpisode > episode ? `-E${twoDigits(lastEpisode)}` : ''
  const extension = entry.name.slice(stemOf(entry.name).length)
  return `${title} - S${twoDigits(season)}E${twoDigits(episode)}${last}${extension}`
}

function reasonToLeave({ placements }: PlannedEpisode, places: Places): ReasonToLeave | null {
  const changes = placements.filter(isChange)
  if (changes.length === 0) return 'inPlace'
  if (changes.some(hasRefusedName)) return 'refusedName'
  if (changes.some((change) => isTaken(change, places))) return 'taken'
  const isAlone = ({ target }: Placement) => places.arrivalCounts.get(comparablePath(target)) === 1
  return changes.every(isAlone) ? null : 'samePlace'
}

function hasRefusedName({ source, target }: Placement): boolean {
  return nameOf(target) !== nameOf(source) && problemWithPlannedName(nameOf(target)) !== null
}

/** A file can also be in the way of the season's or the series' folder. */
function isTaken({ source, target }: Placement, { existing }: Places): boolean {
  const place = comparablePath(target)
  const namesake = existing.get(place)
  if (namesake) return namesake.path !== source
  const folders = [parentOf(place), parentOf(parentOf(place))]
  return folders.some((folder) => existing.get(folder)?.isDir === false)
}
