import { partition } from 'es-toolkit'

import type { MapInSteps } from '@/lib/inSteps'
import type { FileEntry } from '@/types/files'
import type { Placement } from '@/types/jobs'

import { splitName } from './freeName'
import { problemWithPlannedName } from './names'
import { childPath, nameOf, parentOf, pathWithAncestors } from './paths'
import { listParents, type PlanningTools } from './planningTools'
import { type RenameRule, stemChangeFor } from './renameRules'
import { matchSubtitles, withSubtitles } from './subtitles'

export interface PlannedRename extends Placement {
  /** As the rule makes it, even if no file can be called so. */
  newName: string
  problem: string | null
}

export interface RenamePlan {
  /** First the items with a problem, then those that change, then the rest. */
  renames: PlannedRename[]
  changeCount: number
  problemCount: number
  /** The subtitle files of the chosen videos, whether or not the rule includes them. */
  subtitleCount: number
}

/** The new name of each entry. They are numbered in the order given. */
export async function planRenames(
  tools: PlanningTools,
  entries: FileEntry[],
  rule: RenameRule,
): Promise<RenamePlan> {
  const { mapInSteps } = tools
  const paths = entries.map(({ path }) => path)
  const listings = await listParents(tools, paths)
  const subtitlesByVideo = await matchSubtitles(paths, listings, mapInSteps)
  const subtitles = new Set([...subtitlesByVideo.values()].flat().map(({ path }) => path))

  const items = entries.filter(({ path }) => !rule.includesSubtitles || !subtitles.has(path))
  const changeStem = stemChangeFor(rule, items.length)
  const planned = await mapInSteps(items, (item, index) => {
    const rename = renameOf(item, (stem) => changeStem(stem, index))
    const itsSubtitles = rule.includesSubtitles ? subtitlesByVideo.get(item.path) : undefined
    if (!itsSubtitles || rename.problem || !isChange(rename)) return [rename]
    return withSubtitles(rename, itsSubtitles).map(({ source, target, videoSource }) => ({
      ...renameTo(source, nameOf(target)),
      videoSource,
    }))
  })

  const renames = await markClashes(planned.flat(), listings.flat(), mapInSteps)
  const [changed, unchanged] = partition(renames, isChange)
  const [refused, accepted] = partition(changed, ({ problem }) => problem !== null)
  return {
    renames: [...refused, ...accepted, ...unchanged],
    changeCount: changed.length,
    problemCount: refused.length,
    subtitleCount: subtitles.size,
  }
}

export function isChange({ source, target }: Placement): boolean {
  return source !== target
}

function renameOf(entry: FileEntry, changeStem: (stem: string) => string): PlannedRename {
  const [stem, extension] = splitName(entry.name.normalize('NFC'), entry)
  const newStem = changeStem(stem)
  if (newStem === stem) return renameTo(entry.path, entry.name)

  const rename = renameTo(entry.path, newStem.trim().normalize('NFC') + extension)
  return newStem.trim() === '' ? { ...rename, problem: 'Nothing is left of the name.' } : rename
}

function renameTo(source: string, newName: string): PlannedRename {
  const target = childPath(parentOf(source), newName)
  const problem = target === source ? null : problemWithPlannedName(newName)
  return { source, target, newName, problem }
}

/** A name is free if the item that has it now is renamed too, so swaps and chains pass. */
async function markClashes(
  renames: PlannedRename[],
  existing: FileEntry[],
  mapInSteps: MapInSteps,
): Promise<PlannedRename[]> {
  const leaving = new Set<string>()
  const arrivalCounts = new Map<string, number>()
  await mapInSteps(renames.filter(isChange), ({ source, target }) => {
    const place = target.normalize('NFC')
    leaving.add(source)
    arrivalCounts.set(place, (arrivalCounts.get(place) ?? 0) + 1)
  })
  const taken = new Set<string>()
  await mapInSteps(existing, ({ path }) => {
    if (!leaving.has(path)) taken.add(path.normalize('NFC'))
  })

  return mapInSteps(renames, (rename) => {
    if (rename.problem || !isChange(rename)) return rename
    // Search results can hold both, and the folder's new name would take the item's path away.
    if (pathWithAncestors(parentOf(rename.source)).some((folder) => leaving.has(folder))) {
      return { ...rename, problem: 'Its folder is being renamed too. Rename one after the other.' }
    }
    const place = rename.target.normalize('NFC')
    if (taken.has(place)) return { ...rename, problem: 'This name is already taken.' }
    if (arrivalCounts.get(place) === 1) return rename
    return { ...rename, problem: 'Another item would get this name too.' }
  })
}
