import { chunk, compact, uniq } from 'es-toolkit'

import { PATHS_PER_REQUEST } from '@/lib/api/dsm/fileStation/lookUp'
import { throwInvalidInput } from '@/lib/api/nasError'
import { findZipPath } from '@/lib/files/archives'
import { notFoundError } from '@/lib/files/fileErrors'
import { assertDestination, assertItems, assertRemovable } from '@/lib/files/guards'
import { forecastDelete } from '@/lib/files/lookInBins'
import { childPath, comparablePath, nameOf, outermost, parentOf } from '@/lib/files/paths'
import { isInRecycleBin, originalPathOf } from '@/lib/files/recycleBin'
import { versionOf } from '@/lib/files/versions'
import type { FileEntry } from '@/types/files'
import type { Clipboard, Plan } from '@/types/jobs'
import type { NasClient } from '@/types/nasClient'

import { batchOf, isBatch, outcomeFromError, toResults } from './batches'
import { type PlanContext, planPlacements } from './planPlacements'

// A plan is null if there is nothing to do, or if the user cancelled.

export async function planPaste(
  context: PlanContext,
  { paths, mode }: Clipboard,
  folder: string,
): Promise<Plan | null> {
  if (mode === 'cut') assertRemovable(paths)
  else assertItems(paths)
  await context.pacer.pause()
  const comparable = (path: string) => comparablePath(path, context.username)
  assertDestination(comparable(folder), paths.map(comparable))
  if (mode === 'cut' && paths.every((path) => parentOf(path) === folder)) return null

  await context.pacer.pause()
  const placements = await context.pacer.mapInSteps(outermost(paths), (source) => ({
    source,
    target: childPath(folder, nameOf(source)),
  }))
  const work = await planPlacements(context, mode === 'cut' ? 'move' : 'copy', placements)
  return work && { ...work, destination: folder }
}

export async function planDelete(client: NasClient, selected: string[]): Promise<Plan | null> {
  assertRemovable(selected)
  // DSM reports no error for a path that does not exist, so each is looked up first.
  const paths = outermost(selected)
  const found = await client.lookUp(paths)
  const present = compact(found)
  const missing = paths.filter((_, index) => !found[index])
  const gone = outcomeFromError(notFoundError())
  const folders = present.filter(({ isDir, path }) => isDir && !isInRecycleBin(path))
  const mixed = new Set((await forecastDelete(client, folders)).mixedFolders)
  const undoVersionOf = (entry: FileEntry) =>
    isInRecycleBin(entry.path) || mixed.has(entry.path) ? null : versionOf(entry)
  return {
    destination: null,
    steps: chunk(present, PATHS_PER_REQUEST).map((entries) =>
      batchOf(
        'delete',
        entries.map(({ path }) => path),
        { versions: entries.map(undoVersionOf) },
      ),
    ),
    results: toResults(missing.map((path) => [path, gone])),
  }
}

/** One zip is one request, however many paths it takes. */
export async function planCompress(client: NasClient, selected: string[]): Promise<Plan | null> {
  assertItems(selected)
  const paths = outermost(selected)
  assertDestination(parentOf(paths[0]))
  const destination = await findZipPath(client, paths[0])
  const batch = batchOf('compress', paths, { destination, targets: [destination] })
  return { destination, steps: [batch], results: [] }
}

/** Old folders that are gone are made again, since DSM moves nothing into a missing folder. */
export async function planRestore(context: PlanContext, paths: string[]): Promise<Plan | null> {
  assertRemovable(paths)
  if (!paths.every(isInRecycleBin))
    throwInvalidInput('Only items in a recycle bin can be restored.')
  const placements = outermost(paths).map((source) => ({ source, target: originalPathOf(source) }))
  const work = await planPlacements(context, 'move', placements)
  if (!work) return null

  const moves = work.steps.filter(isBatch)
  const folders = uniq(moves.flatMap(({ destination }) => destination ?? []))
  const found = await context.client.lookUp(folders)
  const missing = new Set<string | undefined>(folders.filter((_, index) => !found[index]))
  return {
    steps: work.steps.map((step) =>
      isBatch(step) ? { ...step, makesDestination: missing.has(step.destination) } : step,
    ),
    results: work.results,
    destination: folders.length === 1 ? folders[0] : null,
  }
}
