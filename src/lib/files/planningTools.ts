import { uniq } from 'es-toolkit'
import pLimit from 'p-limit'

import type { MapInSteps } from '@/lib/inSteps'
import type { FileEntry } from '@/types/files'

import { parentOf } from './paths'

/** What the planners of Rename many and Tidy up work with. They write nothing. */
export interface PlanningTools {
  list: (folder: string) => Promise<FileEntry[]>
  mapInSteps: MapInSteps
}

const LISTINGS_AT_ONCE = 4

/** One listing for each folder that holds any of the paths. */
export function listParents({ list }: PlanningTools, paths: string[]): Promise<FileEntry[][]> {
  return pLimit(LISTINGS_AT_ONCE).map(uniq(paths.map(parentOf)), (folder) => list(folder))
}
