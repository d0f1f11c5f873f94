import { chunk, partition, uniq } from 'es-toolkit'

import { PATHS_PER_REQUEST } from '@/lib/api/dsm/fileStation/lookUp'
import { throwInvalidInput } from '@/lib/api/nasError'
import { findZipPath } from '@/lib/files/archives'
import { notFoundError } from '@/lib/files/fileErrors'
import { assertDestination, assertItems, assertRemovable } from '@/lib/files/guards'
import { childPath, nameOf, outermost, parentOf } from '@/lib/files/paths'
import { isInRecycleBin, originalPathOf } from '@/lib/files/recycleBin'
import type { AskAboutClash } from '@/types/clashes'
import type { Clipboard, Plan } from '@/types/jobs'
import type { NasClient } from '@/types/nasClient'

import { batchOf, outcomeFromError, toResults } from './batches'
import { planPlacements } from './planPlacements'

/** Null means that there is nothing to do, or that the user cancelled. */
export type PlanDraft = Omit<Plan, 'serverId'> | null

export async function planPaste(
  client: NasClient,
  { paths, mode }: Clipboard,
  folder: string,
  ask: AskAboutClash,
): Promise<PlanDraft> {
  if (mode === 'cut') assertRemovable(paths)
  else assertItems(paths)
  assertDestination(folder, paths)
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
  const work = await planPlacements(client, placements, ask)
  return work && { ...work, action: mode === 'cut' ? 'move' : 'copy', destination: folder }
}

export async function planDelete(client: NasClient, selected: string[]): Promise<PlanDraft> {
  assertRemovable(selected)
  // DSM deletes a path that does not exist without a word.
  const [present, missing] = await splitByPresence(client, outermost(selected))
  const gone = outcomeFromError(notFoundError())
  return {
    action: 'delete',
    destination: null,
    batches: chunk(present, PATHS_PER_REQUEST).map((paths) => batchOf(paths)),
    results: toResults(missing.map((path) => [path, gone])),
  }
}

/** One zip is one request, however many paths it takes. */
export async function planCompress(client: NasClient, selected: string[]): Promise<PlanDraft> {
  assertItems(selected)
  const paths = outermost(selected)
  assertDestination(parentOf(paths[0]))
  const destination = await findZipPath(client, paths[0])
  const batch = batchOf(paths, { destination, targets: [destination] })
  return { action: 'compress', destination, batches: [batch], results: [] }
}

/** It also makes the old folders that are gone, since DSM moves nothing into a missing folder. */
export async function planRestore(
  client: NasClient,
  paths: string[],
  ask: AskAboutClash,
): Promise<PlanDraft> {
  assertRemovable(paths)
  if (!paths.every(isInRecycleBin))
    throwInvalidInput('Only items in a recycle bin can be restored.')
  const placements = outermost(paths).map((source) => ({ source, target: originalPathOf(source) }))
  const work = await planPlacements(client, placements, ask)
  if (!work) return null

  const folders = uniq(work.batches.flatMap(({ destination }) => destination ?? []))
  const [, missing] = await splitByPresence(client, folders)
  for (const folder of missing) await client.ensureFolder(folder)
  return { ...work, action: 'restore', destination: folders.length === 1 ? folders[0] : null }
}

async function splitByPresence(
  client: NasClient,
  paths: string[],
): Promise<[present: string[], missing: string[]]> {
  const found = await client.lookUp(paths)
  return partition(paths, (_, index) => found[index] !== null)
}
