import type { FileEntry } from './files'
import type { Placement } from './jobs'

/** What the user can change about a plan of Tidy up. */
export interface TidyChoices {
  /** Where the series' folders go. */
  folder: string
  keepsFileNames: boolean
  /** Corrected names, by the id of their series. */
  seriesNames: { id: string; name: string }[]
}

export type ReasonToLeave =
  | 'folder'
  | 'notVideo'
  | 'loneSubtitle'
  | 'notEpisode'
  | 'noSeries'
  | 'sample'
  | 'seeding'
  | 'taken'
  | 'samePlace'
  | 'refusedName'
  | 'inPlace'

export interface LeftAlone {
  entry: FileEntry
  reason: ReasonToLeave
}

export interface PlannedEpisode {
  entry: FileEntry
  season: number
  episode: number
  /** The video's first, then those of its subtitles. */
  placements: Placement[]
}

export interface PlannedSeries {
  id: string
  folder: string
  isNew: boolean
  episodes: PlannedEpisode[]
}

export interface TidyPlan {
  series: PlannedSeries[]
  leftAlone: LeftAlone[]
}
