import { parseSeason } from '@ctrl/video-filename-parser'

export interface EpisodeName {
  /** Empty if the name begins with its numbers. */
  series: string
  season: number
  episode: number
  /** Higher than `episode` if the file holds several. */
  lastEpisode: number
}

export const SEASON_WORDS = 'season|series|staffel|saison|temporada|stagione|seizoen|sezon|сезон'
const EPISODE_WORDS =
  '[eé]pisodes?|epis[oó]dio|cap[ií]tulo|folge|aflevering|odcinek|серия|эпизод|ep?'

// Each captures a season and an episode. The first that fits a name counts.
const MARKERS = [
  // 'S01E02', 'S1 - Ep 2' and 'S-01 Episode 2'.
  /\bs[.-]?(\d{1,4})[ .,:x-]{0,3}e(?:p|pisode)?[ .-]?(\d{1,5})/i,
  // 'Season 1, Episode 2' and 'Staffel 1 Folge 2'.
  new RegExp(
    `(?:^|[ .([-])(?:${SEASON_WORDS})[ .-]?(\\d{1,4})[ .,-]{0,3}(?:${EPISODE_WORDS})[ .-]{0,2}(\\d{1,5})`,
    'i',
  ),
  // 'T01E02', whose T is for 'temporada'.
  /\bt(\d{1,2})[ .]?ep?(\d{2,3})/i,
  // 'TideS01E02', with nothing between the title and the numbers.
  /s(\d\d)e(\d{2,3})/i,
  // Chinese for 'season 1, episode 2'.
  /第(\d{1,2})季[ .-]{0,3}第(\d{1,4})[集话話]/,
  // '1x02', but not the '5.1x264' of a film's sound and codec.
  /\bs?(\d{1,2})x(?!26[456])(\d{2,3})/i,
  // 'Tide1x02', with nothing between the title and the numbers.
  /(?<=[a-z]{3})(\d{1,2})x(\d\d)\b/,
  // A season that is a year, but not the '1920x800' of a picture.
  /\b((?:19[3-9]|20\d)\d)x(\d\d)\b/i,
  // '1x2' only between dashes, since '4x4' and '16x9' mean other things.
  / - (\d{1,2})x(\d)(?= - )/i,
  // 'S2 - 05 [1080p]', only before a bracket, since 'S2 - 10 Best Scenes' is no episode.
  /\bs(?:eason )?(\d{1,2}) - (\d\d)(?=(?:v\d)? [[(])/i,
]
// 'E03', 'x03', ' - S01E03', '.and.1x03', ' & 03' or '-03', but not '-720p'.
const FURTHER_EPISODE =
  /^(?:(?:[ .,&+-]|and|to){0,3}(?:s?(\d{1,4})[ .]?)?(?:ep?|x(?!26[456]))|-|[ .]?(?:[&+]|and)[ .]?)(\d{1,5})(?=[ex]\d|\b)/i
const RANGE = /-|to/i
// 'S01E02a' and 'S01E02.5' are no whole episodes.
const PART_OF_EPISODE = /^\w|^\.5\b(?!\.1\b)/
// The '-10.000' of a title and the '-5.1' of a sound track end no range.
const DECIMAL = /^-\d+\.\d{1,3}\b/
const REVISION_OR_SIZE = /v\d|\b\d{3,4}x\d{3,4}\b/gi
const MARKER_AT_END = /\dx\d+-$/i
const YEAR_FIRST = /^\W*(19|20)\d\d\b/
const GROUP_OR_SITE = /^(?:\s*(?:\[[^\]]*\]|【[^】]*】|www\.\S+(?= - )|www\.[\w-]+\.[a-z]+))+/i
// The ends of 'Low Tide 2019-02-25 S02E05' and 'Low Tide Season 2 S02E05' would split one series.
const DATE_AT_END = /[ .([-]+(?:19|20)\d\d(?:[ .-]\d\d){2}[)\]]?$/
const SEASON_AT_END = /[ .([-]+(?:season[ .]?(\d+)|(\d+)(?:st|nd|rd|th)[ .]season)[)\]]?$/i
const MAX_EPISODES_IN_A_FILE = 10

/** Null for a film, and for any name whose season or episode is in doubt. */
export function readEpisodeName(fileName: string): EpisodeName | null {
  const name = fileName
    .normalize('NFC')
    .replaceAll('_', ' ')
    .replace(/[–—]/g, '-')
    // A Cyrillic keyboard has letters that only look like 'x' and 'E'.
    .replace(/(\d)[×\u0445](\d)/gi, '$1x$2')
    .replace(/(\d)\u0435(\d)/gi, '$1E$2')
  const marker = MARKERS.find((pattern) => pattern.test(name))?.exec(name)
  if (!marker || MARKER_AT_END.test(name.slice(0, marker.index))) return null

  const [season, episode] = [Number(marker[1]), Number(marker[2])]
  const end = marker.index + marker[0].length
  const series = toSeriesName(name.slice(0, marker.index), season)
  const rest = name.slice(end).replace(REVISION_OR_SIZE, '')
  const lastEpisode = readLastEpisode(rest, season, episode)
  if (lastEpisode === null || lastEpisode - episode >= MAX_EPISODES_IN_A_FILE) return null
  // A film can be called '10x10'.
  if (!series && YEAR_FIRST.test(rest)) return null
  if (parserDisagrees(name.slice(0, end), season, episode)) return null
  return { series, season, episode, lastEpisode }
}

/** The same for all the ways of writing one series, as in "Miller's Reach" and 'millers.reach'. */
export function seriesIdOf(series: string): string {
  const name = series.normalize('NFC').toLowerCase().replaceAll('&', 'and')
  return name.replace(/[^\p{L}\p{M}\p{N}]/gu, '')
}

/** The parser alone takes most films for episodes, so it only checks what a marker says. */
function parserDisagrees(name: string, season: number, episode: number): boolean {
  try {
    const parsed = parseSeason(name.replace(GROUP_OR_SITE, '').replace(/[[(]/g, ' '))
    if (!parsed?.seasons.length || parsed.episodeNumbers.length === 0) return false
    return parsed.seasons[0] !== season || parsed.episodeNumbers[0] !== episode
  } catch {
    // It throws for numbers that it takes for an impossible date.
    return true
  }
}

function readLastEpisode(rest: string, season: number, episode: number): number | null {
  if (DECIMAL.test(rest)) return null
  const further = FURTHER_EPISODE.exec(rest)
  if (!further) {
    // The '02' of 'S01E01 02' may be a second episode, or the start of a title.
    const mayGoOn = Number(/^[ .,-]{1,3}(\d\d+)\b/.exec(rest)?.[1]) === episode + 1
    return mayGoOn || PART_OF_EPISODE.test(rest) ? null : episode
  }

  const [text, itsSeason = season, number] = further
  const next = Number(number)
  const follows = RANGE.test(text) ? next > episode : next === episode + 1
  if (!follows || Number(itsSeason) !== season) return null
  return readLastEpisode(rest.slice(text.length), season, next)
}

/** The parser's own title lacks words that can also describe a release, as in 'Body Cam'. */
function toSeriesName(text: string, season: number): string {
  const title = text
    .replace(GROUP_OR_SITE, '')
    .replace(/^[\s.-]+|[\s.,([-]+$/g, '')
    .replace(DATE_AT_END, '')
    .replace(SEASON_AT_END, (end, number, ordinal) =>
      Number(number ?? ordinal) === season ? '' : end,
    )
  const words = (title.includes(' ') ? title : title.replaceAll('.', ' ')).replace(/\s+/g, ' ')
  const isLowerCase = words === words.toLowerCase()
  return isLowerCase ? words.replace(/(^| )\S/g, (first) => first.toUpperCase()) : words
}
