import { chunk, partition, uniq } from 'es-toolkit'

import { PATHS_PER_REQUEST } from '@/lib/api/dsm/fileStation/lookUp'
import { throwInvalidInput } from '@/lib/api/nasError'
import { findZipPath } from '@/lib/files/archives'
import { notFoundError } from '@/lib/files/fileErrors'
import { assertDestination, assertItems, assertRemovable } from '@/lib/files/guards'
import { childPath, comparablePath, nameOf, outermost, parentOf } from '@/lib/files/paths'
import { isInRecycleBin, originalPathOf } from '@/lib/files/recycleBin'
import type { Clipboard, Plan } from '@/types/jobs'
import type { NasClient } from '@/types/nasClient'

import { batchOf, outcomeFromError, toResults } from './batches'
import { type PlanContext, planPlacements } from './planPlacements'

// A plan is null if there is nothing to do, or if the user cancelled.

export async function planPaste(
  context: PlanContext,
  { paths, mode }: Clipboard,
  folder: string,
): Promise<Plan | null> {
  if (mode === 'cut') assertRemovable(paths)
  else assertItems(paths)
  const comparable = (path: string) => comparablePath(path, context.username)
  assertDestination(comparable(folder), paths.map(comparable))
  if (paths.every((path) => parentOf(path) === folder)) {
    if (mode === 'cut') return null
    throwInvalidInput(
      paths.length === 1 ? 'This item is already here.' : 'These items are already here.',
    )
  }

  const placements = outermost(paths).map((source) => ({
    source,
    target: childPath(folder, nameOf(source)),
  }))
  const work = await planPlacements(context, mode === 'cut' ? 'move' : 'copy', placements)
  return work && { ...work, destination: folder }
}

export async function planDelete(client: NasClient, selected: string[]): Promise<Plan | null> {
  assertRemovable(selected)
  // DSM deletes a path that does not exist without a word.
  const [present, missing] = await splitByPresence(client, outermost(selected))
  const gone = outcomeFromError(notFoundError())
  return {
    destination: null,
    steps: chunk(present, PATHS_PER_REQUEST).map((paths) => batchOf('delete', paths)),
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

  const folders = uniq(work.steps.flatMap(({ destination }) => destination ?? []))
  const [present] = await splitByPresence(context.client, folders)
  const existing = new Set<string | undefined>(present)
  return {
    steps: work.steps.map((step) => ({
      ...step,
      makesDestination: !existing.has(step.destination),
    })),
    results: work.results,
    destination: folders.length === 1 ? folders[0] : null,
  }
}

async function splitByPresence(
  client: NasClient,
  paths: string[],
): Promise<[present: string[], missing: string[]]> {
  const found = await client.lookUp(paths)
  return partition(paths, (_, index) => found[index] !== null)
}
