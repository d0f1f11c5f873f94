import { readMedia } from './sampleMedia'
import { writeSubtitles } from './writeSubtitles'
import type { FileTree } from '../nas/files/fileTree'

const NAMES = [
  'Low.Tide.S01E01.1080p.WEB.x264.mkv',
  'Low.Tide.S01E01.1080p.WEB.x264.de.srt',
  'Low.Tide.S01E01.1080p.WEB.x264.en.srt',
  'Low.Tide.S01E02.1080p.WEB.x264.mkv',
  'Low.Tide.S01E02.1080p.WEB.x264.de.srt',
  'low.tide.s01e03.720p.hdtv.mkv',
  'low.tide.s01e03.720p.hdtv-sample.mkv',
  'Low.Tide.S02E01E02.1080p.WEB.x264.mkv',
  'Low_Tide_S02E03.mp4',
  'North Pier - 1x01 - Arrival.mp4',
  'North Pier - 1x02 - Fog.mp4',
  'North Pier - 1x02 - Fog.srt',
  'North Pier - 2x01 - Thaw.mp4',
  'North Pier/Season 1/North Pier - S01E01.mp4',
  '[Subs] Salt Marsh - S03E11 [1080p].mkv',
  '[Subs] Salt Marsh - S03E12 [1080p].mkv',
  'Salt Marsh Season 4 Episode 1.mp4',
  'The.Long.Winter.2019.1080p.BluRay.x264.mkv',
]

/** Episodes as they come from downloads, to try Tidy up and Rename many on. */
export function addUntidyFolder(files: FileTree): void {
  for (const name of NAMES) files.write(`/video/Unsorted/${name}`, contentFor(name))
}

function contentFor(name: string): Buffer | string {
  if (name.endsWith('.mkv')) return readMedia('series/episode-3.mkv')
  if (name.endsWith('.mp4')) return readMedia('series/episode-1.mp4')
  return writeSubtitles([{ start: 1, end: 5, text: 'The water is going out.' }], 'srt')
}
