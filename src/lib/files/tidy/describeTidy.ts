import { sumBy, uniq } from 'es-toolkit'

import { describeCount, describeNumber } from '@/lib/format'
import type { PlannedSeries, ReasonToLeave } from '@/types/tidy'

export const REASONS_TO_LEAVE: Record<ReasonToLeave, string> = {
  folder: 'A folder. Open it to tidy its files',
  notVideo: 'Not a video',
  loneSubtitle: 'Subtitles of no selected video',
  notEpisode: 'A film, or no clear season and episode',
  noSeries: 'The name does not say which series',
  sample: 'A sample or a trailer',
  seeding: 'Download Station is seeding it',
  taken: 'Its new place is taken',
  samePlace: 'Another selected file is the same episode',
  refusedName: 'Its new name cannot be used',
  inPlace: 'Already in its place',
}

/** '3 series, 6 seasons'. Series that the user has given one name count once. */
export function describeSeries(series: PlannedSeries[]): string {
  const folders = uniq(series.map(({ folder }) => folder))
  const seasons = series.flatMap(({ folder, episodes }) =>
    uniq(episodes.map(({ season }) => season)).map((season) => `${folder}/${season}`),
  )
  return `${describeNumber(folders.length)} series, ${describeCount(uniq(seasons).length, 'season')}`
}

/** '10 videos and 4 subtitle files'. */
export function describeFiles(series: PlannedSeries[]): string {
  const episodes = series.flatMap((each) => each.episodes)
  const subtitleCount = sumBy(episodes, ({ placements }) => placements.length - 1)
  const videos = describeCount(episodes.length, 'video')
  return subtitleCount > 0
    ? `${videos} and ${describeCount(subtitleCount, 'subtitle file')}`
    : videos
}
