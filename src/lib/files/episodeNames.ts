import { parseSeason } from '@ctrl/video-filename-parser'

export interface EpisodeName {
  /** Empty if the name begins with its numbers. */
  series: string
  season: number
  episode: number
  /** Higher than `episode` if the file holds several. */
  lastEpisode: number
}

const MARKERS = [
  // 'S01E02' and 'S1 - Ep 2'.
  /\bs(\d{1,4})[ .x-]{0,3}ep?[ .]?(\d{1,5})/i,
  /\bseason[ .-]?(\d{1,4})[ .,-]{0,3}episode[ .-]?(\d{1,5})/i,
  // '1x02', but not the '5.1x264' of a film's sound and codec.
  /\bs?(\d{1,2})x(?!26[456])(\d{2,3})/i,
  // A season that is a year, but not the '1920x800' of a picture.
  /\b((?:19|20)\d\d)x(\d\d)\b/i,
  // '1x2' only between dashes, since '4x4' and '16x9' mean other things.
  / - (\d{1,2})x(\d)(?= - )/i,
]
// 'E03', 'x03', ' - S01E03', '.and.1x03' or '-03', but not '-720p'.
const FURTHER_EPISODE =
  /^(?:(?:[ .&+-]|and|to){0,3}(?:s?(\d{1,4})[ .]?)?(?:ep?|x(?!26[456]))|[&+-])(\d{1,5})(?=[ex]\d|\b)/i
const RANGE = /-|to/i
// 'S01E02a' and 'S01E02.5' are no whole episodes.
const PART_OF_EPISODE = /^\w|^\.5\b(?!\.1\b)/
const REVISION_OR_SIZE = /v\d|\b\d{3,4}x\d{3,4}\b/gi
const MARKER_AT_END = /\dx\d+-$/i
const YEAR_FIRST = /^\W*(19|20)\d\d\b/
const GROUP_OR_SITE = /^(?:\s*(?:\[[^\]]*\]|【[^】]*】|www\.[\w-]+\.[a-z]+))+/i
const MAX_EPISODES_IN_A_FILE = 10

/** Null for a film, and for any name whose season or episode is in doubt. */
export function readEpisodeName(fileName: string): EpisodeName | null {
  const name = fileName
    .normalize('NFC')
    .replaceAll('_', ' ')
    .replace(/(\d)×(\d)/g, '$1x$2')
  const marker = MARKERS.find((pattern) => pattern.test(name))?.exec(name)
  if (!marker || MARKER_AT_END.test(name.slice(0, marker.index))) return null

  const [season, episode] = [Number(marker[1]), Number(marker[2])]
  const end = marker.index + marker[0].length
  const series = toSeriesName(name.slice(0, marker.index))
  const rest = name.slice(end).replace(REVISION_OR_SIZE, '')
  const lastEpisode = readLastEpisode(rest, season, episode)
  if (lastEpisode === null || lastEpisode - episode >= MAX_EPISODES_IN_A_FILE) return null
  // A film can be called '10x10'.
  if (!series && YEAR_FIRST.test(rest)) return null
  if (!parserAgrees(name.slice(0, end), season, episode)) return null
  return { series, season, episode, lastEpisode }
}

/** The same for all the ways of writing one series, as in "Miller's Reach" and 'millers.reach'. */
export function seriesIdOf(series: string): string {
  const name = series.normalize('NFC').toLowerCase().replaceAll('&', 'and')
  return name.replace(/[^\p{L}\p{M}\p{N}]/gu, '')
}

/** The parser alone takes most films for episodes, so it counts only with a plain marker. */
function parserAgrees(name: string, season: number, episode: number): boolean {
  try {
    const parsed = parseSeason(name.replace(/[[(]/g, ' '))
    return parsed?.seasons[0] === season && parsed.episodeNumbers[0] === episode
  } catch {
    // It throws for numbers that it takes for an impossible date.
    return false
  }
}

function readLastEpisode(rest: string, season: number, episode: number): number | null {
  const further = FURTHER_EPISODE.exec(rest)
  if (!further) {
    // The '02' of 'S01E01 02' may be a second episode, or the start of a title.
    const mayGoOn = Number(/^ (\d\d+)\b/.exec(rest)?.[1]) === episode + 1
    return mayGoOn || PART_OF_EPISODE.test(rest) ? null : episode
  }

  const [text, itsSeason = season, number] = further
  const next = Number(number)
  const follows = RANGE.test(text) ? next > episode : next === episode + 1
  if (!follows || Number(itsSeason) !== season) return null
  return readLastEpisode(rest.slice(text.length), season, next)
}

/** The parser's own title lacks words that can also describe a release, as in 'Body Cam'. */
function toSeriesName(text: string): string {
  const title = text.replace(GROUP_OR_SITE, '').replace(/^[\s.-]+|[\s.,([–-]+$/g, '')
  const words = (title.includes(' ') ? title : title.replaceAll('.', ' ')).replace(/\s+/g, ' ')
  const isLowerCase = words === words.toLowerCase()
  return isLowerCase ? words.replace(/(^| )\S/g, (first) => first.toUpperCase()) : words
}
