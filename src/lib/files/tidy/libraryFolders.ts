import { addToGroup } from '@/lib/addToGroup'
import { SEASON_WORDS, seriesIdOf } from '@/lib/files/episodeNames'
import { childPath, comparablePath, nameOf, parentOf } from '@/lib/files/paths'
import type { PlanningTools } from '@/lib/files/planningTools'
import { isRecycleBin } from '@/lib/files/recycleBin'
import type { FileEntry } from '@/types/files'

/** The path of the folder that a series already has, if any. */
export interface SeriesFolders {
  /** For a name that was read from a file, and may be spelt in any way. */
  findLike: (name: string) => string | undefined
  /** For a name that the user typed. */
  findNamed: (name: string) => string | undefined
}

const YEAR_AT_END = / \((19|20)\d\d\)$/
// Media servers read tags such as '{tvdb-123}' and '[imdbid-tt123]' from a folder's name.
const TAG_AT_END = / [[{]\w+-\w+[\]}]$/
const SEASON_FOLDER = new RegExp(`^(?:s|${SEASON_WORDS})[ ._-]*(\\d+)$`, 'i')

/** The folder may hold series, be that of a series itself, or be one of its seasons. */
export async function readSeriesFolders(
  { list, mapInSteps }: PlanningTools,
  folder: string,
): Promise<SeriesFolders> {
  const own = seasonOf(nameOf(folder)) === null ? folder : parentOf(folder)
  const inside = (await list(folder)).filter(({ isDir, path }) => isDir && !isRecycleBin(path))
  const byId = new Map<string, string[]>()
  const byIdWithoutYear = new Map<string, string[]>()
  await mapInSteps([...inside.map(({ path }) => path), own], (path) => {
    addToGroup(byId, seriesIdOf(titleOf(path)), path)
    addToGroup(byIdWithoutYear, seriesIdOf(titleOf(path).replace(YEAR_AT_END, '')), path)
  })

  function findNamed(name: string): string | undefined {
    const alike = byId.get(seriesIdOf(titleOf(name)))
    return alike?.find((path) => comparablePath(nameOf(path)) === comparablePath(name))
  }

  function findLike(name: string): string | undefined {
    const id = seriesIdOf(name)
    // Among 'Low Tide (1998)' and 'Low Tide (2019)', a name without a year could mean either.
    const [dated, otherDated] = byIdWithoutYear.get(id) ?? []
    return findNamed(name) ?? byId.get(id)?.[0] ?? (otherDated ? undefined : dated)
  }

  return { findLike, findNamed }
}

/** How the files in a series' folder begin. */
export function titleOf(seriesFolder: string): string {
  return nameOf(seriesFolder).replace(TAG_AT_END, '')
}

/** The folder that the season has among the series' entries, or else the one to make. */
export function seasonFolderFor(
  season: number,
  seriesFolder: string,
  entries: FileEntry[],
): string {
  const existing = entries.find(({ isDir, name }) => isDir && seasonOf(name) === season)
  return existing?.path ?? childPath(seriesFolder, `Season ${twoDigits(season)}`)
}

export function twoDigits(number: number): string {
  return String(number).padStart(2, '0')
}

function seasonOf(folderName: string): number | null {
  if (folderName.toLowerCase() === 'specials') return 0
  const match = SEASON_FOLDER.exec(folderName)
  return match ? Number(match[1]) : null
}
