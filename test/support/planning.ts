import { groupBy } from 'es-toolkit'

import { systemClock } from '@/lib/clock'
import { parentOf, pathsWithAncestors } from '@/lib/files/paths'
import type { PlanningTools } from '@/lib/files/planningTools'
import { findEpisodes } from '@/lib/files/tidy/findEpisodes'
import { planTidy } from '@/lib/files/tidy/planTidy'
import { createPacer } from '@/lib/inSteps'
import type { FileEntry } from '@/types/files'
import type { TidyChoices } from '@/types/tidy'

import { fileEntry } from './fileEntries'

export function planningTools(list: PlanningTools['list'], clock = systemClock): PlanningTools {
  return { list, mapInSteps: createPacer(clock, new AbortController().signal).mapInSteps }
}

/** Lists the folders of a tree that holds just these files. */
export function listerOf(paths: string[]): PlanningTools['list'] {
  const folders = [...pathsWithAncestors(paths.map(parentOf))].map((path) => ({
    ...fileEntry(path),
    isDir: true,
    ext: '',
  }))
  const byFolder = groupBy([...folders, ...paths.map(fileEntry)], ({ path }) => parentOf(path))
  return async (folder) => byFolder[folder]
}

/** Both stages of Tidy up. The series go into the entries' own folder unless another is given. */
export async function planTidyOf(
  tools: PlanningTools,
  entries: FileEntry[],
  { seeding = [], ...choices }: Partial<TidyChoices> & { seeding?: string[] } = {},
) {
  const found = await findEpisodes(tools, entries, () => seeding)
  const folder = parentOf(entries[0].path)
  return planTidy(tools, found, { folder, keepsFileNames: false, seriesNames: [], ...choices })
}
