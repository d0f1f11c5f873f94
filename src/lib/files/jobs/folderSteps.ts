import { findFreePath } from '@/lib/files/freeName'
import { childPath, parentOf } from '@/lib/files/paths'
import { contentVersionOf } from '@/lib/files/versions'
import type { FileEntry } from '@/types/files'
import type { ItemStatus, MoveContentStep, Placement, RemoveFolderStep, Step } from '@/types/jobs'
import type { NasClient } from '@/types/nasClient'

import { batchOf, placementBatches, stepOn } from './batches'

// These steps depend on what a folder holds by the time they are reached. They only read the NAS.

type Arrival = Placement & { existing: FileEntry | null }

const CLEANUP_REPEATS = 3

export async function planMoveContent(client: NasClient, step: MoveContentStep): Promise<Step[]> {
  const { paths, destination, replaceable, merges, purpose } = step
  const arrivals = await findArrivals(client, paths[0], destination, merges)
  const isAgreed = ({ target, existing }: Arrival) =>
    !!existing && replaceable[target] === contentVersionOf(existing)
  const free = arrivals.filter(({ existing }) => !existing)
  const inTheWay = arrivals.filter((arrival) => arrival.existing && !isAgreed(arrival))

  return [
    ...placementBatches('move', free, { overwrite: false }),
    ...placementBatches('move', arrivals.filter(isAgreed), { overwrite: true }).map((batch) => ({
      ...batch,
      replacedVersions: batch.targets.map((target) => replaceable[target]),
    })),
    // The NAS skips these, which ends the item as done in part. So they come last.
    ...placementBatches('move', inTheWay, { overwrite: false }),
  ].map((batch) => ({ ...batch, purpose }))
}

async function findArrivals(
  client: NasClient,
  folder: string,
  destination: string,
  merges: boolean,
): Promise<Arrival[]> {
  const entries = await client.list(folder)
  const targets = entries.map(({ name }) => childPath(destination, name))
  const found = await client.lookUp(targets)

  const arrivals: Arrival[][] = []
  for (const [index, { path: source, isDir }] of entries.entries()) {
    const target = targets[index]
    const existing = found[index]
    if (!existing || !merges) arrivals.push([{ source, target, existing }])
    else if (isDir && existing.isDir)
      arrivals.push(await findArrivals(client, source, target, true))
  }
  return arrivals.flat()
}

/** `itemStatus` is how the item that the folder was made for has ended. */
export async function planRemoveFolder(
  client: NasClient,
  { paths, nameIfKept, holdsSkipped, purpose }: RemoveFolderStep,
  itemStatus: ItemStatus | undefined,
): Promise<Step[]> {
  const [folder] = await client.lookUp(paths)
  if (!folder) return []

  const removal = batchOf('delete', paths, { purpose, repeatsLeft: CLEANUP_REPEATS })
  const wasGivenUp = itemStatus === 'failed' || itemStatus === 'cancelled'
  if (wasGivenUp || (itemStatus === 'done' && holdsSkipped)) {
    return [removal]
  }
  if (await isEmptyFolder(client, paths[0])) {
    return [{ ...removal, onlyIfEmpty: true }]
  }
  const kept = await findFreePath(client, parentOf(paths[0]), nameIfKept, { isDir: true })
  return [{ ...stepOn(paths, [kept]), kind: 'rename', purpose }]
}

/** The deepest go first, which may leave the folders around them empty too. */
export function removeIfEmptySteps(folders: string[]): Step[] {
  return [...folders]
    .sort((a, b) => b.length - a.length)
    .map((path) => ({
      ...stepOn([path]),
      kind: 'removeIfEmpty',
      purpose: { item: path, role: 'cleanup' },
    }))
}

export async function planRemoveIfEmpty(
  client: NasClient,
  { paths, purpose }: Step,
): Promise<Step[]> {
  const [folder] = await client.lookUp(paths)
  if (!folder?.isDir || !(await isEmptyFolder(client, folder.path))) return []
  return [batchOf('delete', paths, { purpose, onlyIfEmpty: true, repeatsLeft: CLEANUP_REPEATS })]
}

/** A row that cannot be read counts as content, since a delete may follow. */
export async function isEmptyFolder(client: NasClient, path: string): Promise<boolean> {
  const { entries, unreadableCount } = await client.listPage(path, { size: 1 })
  return entries.length + unreadableCount === 0
}
