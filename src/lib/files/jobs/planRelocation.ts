import { chunk, groupBy } from 'es-toolkit'

import { PATHS_PER_REQUEST } from '@/lib/api/dsm/fileStation/lookUp'
import { pathsLike } from '@/lib/files/clashes'
import { notFoundError } from '@/lib/files/fileErrors'
import { nameWithSuffix } from '@/lib/files/freeName'
import { assertDestination, assertRemovable } from '@/lib/files/guards'
import {
  childPath,
  comparablePath,
  nameOf,
  parentOf,
  pathsWithAncestors,
  segmentsOf,
} from '@/lib/files/paths'
import { FOLDER_VERSION, versionOf } from '@/lib/files/versions'
import type { Pacer } from '@/lib/inSteps'
import type { FileEntry } from '@/types/files'
import type { JobItems, Move, Placement, Step } from '@/types/jobs'
import type { NasClient } from '@/types/nasClient'

import { batchOf, type ItemOutcome, outcomeFromError, stepOn, toResults } from './batches'

/** With a version, the item goes only if it is still of that version. */
export type Relocation = Placement & { version?: string }

/** One of the renames and moves that take an item to its new path. `item` is its first path. */
export type Leg = Relocation & { item: string }

export interface RelocationContext {
  client: NasClient
  createId: () => string
  pacer: Pacer
}

type EntryAt = (path: string) => FileEntry | null

const CHANGED: ItemOutcome = { status: 'failed', error: 'changedSince' }
// The user chose to skip nothing, so a taken name needs their attention.
const PLACE_TAKEN: ItemOutcome = { status: 'failed', error: 'nameInUse' }
const VIDEO_STAYED: ItemOutcome = { status: 'skipped', error: 'videoStayed' }
const ID_CHARACTERS = 8

/**
 * The steps that give each item another name, another folder or both. Nothing is replaced, missing
 * folders are made, and an item may take a place that another of them leaves.
 */
export async function planRelocation(
  context: RelocationContext,
  relocations: Relocation[],
): Promise<JobItems & { newFolders: string[] }> {
  const { pacer } = context
  await pacer.pause()
  assertRemovable(relocations.map(({ source }) => source))
  const places = await pacer.mapInSteps(relocations, (each) => {
    assertDestination(parentOf(each.target), [each.source])
    return [each.source, arrivalOf(each), ...pathsLike(each.target)]
  })

  const entryAt = await lookUpOnce(context, [foldersNeededBy(relocations), ...places])
  const { moves, ruledOut } = await checkRelocations(pacer, relocations, entryAt)
  await pacer.pause()
  const newFolders = foldersNeededBy(moves).filter((folder) => !entryAt(folder))
  const steps = await stepsFor(context, moves, entryAt, new Set(newFolders))
  return { steps, results: toResults([...ruledOut]), newFolders }
}

/** Adds the step that takes back any item that got only part of its way. */
export function withPutBack(steps: Step[]): Step[] {
  if (steps.length < 2) return steps
  const purpose = { item: steps[0].paths[0], role: 'cleanup' as const }
  return [...steps, { ...stepOn([]), kind: 'putBack', purpose }]
}

export function renameSteps(legs: Leg[], { ignoresCancel = false } = {}): Step[] {
  return chunk(legs, PATHS_PER_REQUEST).map((part) => ({
    ...stepFor(part),
    kind: 'rename',
    ignoresCancel,
  }))
}

export function batchesInTurn(
  kind: 'copy' | 'move',
  legs: Leg[],
  newFolders?: ReadonlySet<string>,
): Step[] {
  const byFolder = groupBy(legs, ({ target }) => parentOf(target))
  return Object.entries(byFolder).flatMap(([destination, arrivals]) =>
    chunk(arrivals, PATHS_PER_REQUEST).map((part) => {
      const step = stepFor(part)
      const makesDestination = newFolders?.has(destination)
      return batchOf(kind, step.paths, { ...step, destination, makesDestination })
    }),
  )
}

function stepFor(legs: Leg[]): Omit<Step, 'kind'> {
  return {
    ...stepOn(
      legs.map(({ source }) => source),
      legs.map(({ target }) => target),
    ),
    items: legs.map(({ item }) => item),
    versions: legs.map(({ version }) => version ?? null),
  }
}

/** The folders that the items go to and those around them, below the shared folders. */
function foldersNeededBy(placements: Placement[]): string[] {
  const destinations = placements.filter(changesFolder).map(({ target }) => parentOf(target))
  return [...pathsWithAncestors(destinations)].filter((path) => segmentsOf(path).length > 1)
}

async function lookUpOnce(
  { client, pacer }: RelocationContext,
  groups: string[][],
): Promise<EntryAt> {
  const found = new Map<string, FileEntry | null>()
  await pacer.mapInSteps(groups, (paths) => paths.forEach((path) => found.set(path, null)))
  const asked = [...found.keys()]
  const answers = await client.lookUp(asked)
  await pacer.mapInSteps(asked, (path, index) => found.set(path, answers[index]))
  return (path) => found.get(path) ?? null
}

async function checkRelocations(
  pacer: Pacer,
  relocations: Relocation[],
  entryAt: EntryAt,
): Promise<{ moves: Move[]; ruledOut: Map<string, ItemOutcome> }> {
  const sources = new Set(relocations.map(({ source }) => source))
  const missing = outcomeFromError(notFoundError())
  const byTarget = new Map<string, Move>()
  const ruledOut = new Map<string, ItemOutcome>()

  function isTaken(target: string, item: FileEntry): boolean {
    const staying = pathsLike(target).flatMap((path) =>
      sources.has(path) ? [] : (entryAt(path) ?? []),
    )
    return byTarget.has(target.normalize()) || staying.some((entry) => !isSameItem(entry, item))
  }

  await pacer.mapInSteps(relocations, ({ source, target, version }) => {
    const item = entryAt(source)
    if (!item) ruledOut.set(source, missing)
    else if (version && version !== versionOf(item)) ruledOut.set(source, CHANGED)
    else if (isTaken(target, item)) ruledOut.set(source, PLACE_TAKEN)
    else byTarget.set(target.normalize(), { source, target, version: versionOf(item) })
  })
  const subtitlesByVideo = groupBy(relocations, ({ videoSource }) => videoSource ?? '')
  // An item that stays keeps its subtitles, and keeps out the one that was to take its place.
  // The loop sees what it adds.
  for (const staying of ruledOut.keys()) {
    const keptOut = byTarget.get(staying.normalize())
    if (keptOut) ruledOut.set(keptOut.source, PLACE_TAKEN)
    subtitlesByVideo[staying]?.forEach(({ source }) => ruledOut.set(source, VIDEO_STAYED))
  }
  return { moves: [...byTarget.values()].filter(({ source }) => !ruledOut.has(source)), ruledOut }
}

/** A drive that ignores letter case finds an item under its new name too. */
function isSameItem(a: FileEntry, b: FileEntry): boolean {
  return (
    comparablePath(a.path) === comparablePath(b.path) && a.size === b.size && a.mtime === b.mtime
  )
}

/** First the renames that make room, then the moves, and then the renames that needed either. */
async function stepsFor(
  { createId, pacer }: RelocationContext,
  moves: Move[],
  entryAt: EntryAt,
  newFolders: Set<string>,
): Promise<Step[]> {
  const id = createId().slice(-ID_CHARACTERS)
  const sources = new Set(await pacer.mapInSteps(moves, ({ source }) => comparablePath(source)))
  const targets = new Set(await pacer.mapInSteps(moves, ({ target }) => comparablePath(target)))
  const reserved = new Set(targets)
  const [before, across, after]: Leg[][] = [[], [], []]

  await pacer.mapInSteps(moves, (move, index) => {
    const { source, target, version } = move
    const arrival = arrivalOf(move)
    const isInTheWay = targets.has(comparablePath(source))
    const cannotArrive =
      changesFolder(move) &&
      arrival !== target &&
      (!!entryAt(arrival) || reserved.has(comparablePath(arrival)))
    reserved.add(comparablePath(arrival))

    let place = source
    const goTo = (next: string, legs: Leg[]) => {
      if (next !== place) legs.push({ item: source, source: place, target: next, version })
      place = next
    }
    if (isInTheWay || cannotArrive) {
      const kind = { isDir: version === FOLDER_VERSION }
      const name = nameWithSuffix(nameOf(source), ` (farbay-${id}-${index})`, kind)
      goTo(childPath(parentOf(source), name), before)
    }
    goTo(childPath(parentOf(target), nameOf(place)), across)
    const needsNoOtherStep = place === source && !sources.has(comparablePath(target))
    goTo(target, needsNoOtherStep ? before : after)
  })

  return [
    ...renameSteps(before),
    ...batchesInTurn('move', across, newFolders),
    ...renameSteps(after, { ignoresCancel: true }),
  ]
}

function changesFolder({ source, target }: Placement): boolean {
  return parentOf(source) !== parentOf(target)
}

/** Where a move alone would put the item, since DSM cannot rename while it moves. */
function arrivalOf({ source, target }: Placement): string {
  return childPath(parentOf(target), nameOf(source))
}
