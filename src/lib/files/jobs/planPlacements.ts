import { groupBy, partition, uniq } from 'es-toolkit'

import { decideClashes, findNamesakes } from '@/lib/files/clashes'
import { notFoundError } from '@/lib/files/fileErrors'
import { comparablePath, parentOf, pathsWithAncestors } from '@/lib/files/paths'
import { matchSubtitles, type SubtitlesByVideo } from '@/lib/files/subtitles'
import { versionOf } from '@/lib/files/versions'
import type { Pacer } from '@/lib/inSteps'
import type { AskAboutClash, NameClashChoice } from '@/types/clashes'
import type { FileEntry } from '@/types/files'
import type { JobItems, Move, Placement } from '@/types/jobs'
import type { NasClient } from '@/types/nasClient'

import {
  type ItemOutcome,
  NAME_TAKEN,
  outcomeFromError,
  placementBatches,
  toResults,
} from './batches'
import { planKeepBoth } from './planKeepBoth'
import { planMerge } from './planMerge'

/** A server, and the user who is asked about its clashes. */
export interface PlanContext {
  client: NasClient
  /** Whose folder in `/homes` is also `/home`. */
  username: string | undefined
  ask: AskAboutClash
  createId: () => string
  pacer: Pacer
}

type Arrival = Placement & { incoming: FileEntry }
type Clash = Arrival & { existing: FileEntry }

interface SortedPlacements {
  free: (Arrival & Move)[]
  /** Items that are copied into the folder where they lie. */
  duplicates: Arrival[]
  clashes: Clash[]
  ruledOut: [path: string, itemOutcome: ItemOutcome][]
}

const ALREADY_HERE: ItemOutcome = { status: 'skipped', error: 'alreadyInFolder' }
const DUPLICATE_NAME: ItemOutcome = { status: 'skipped', error: 'duplicateName' }
const CHANGED_MEANWHILE: ItemOutcome = { status: 'failed', error: 'arrivedMeanwhile' }
const REPLACES_A_SOURCE: ItemOutcome = {
  status: 'failed',
  error: 'replacesSource',
}

/** Checks a copy or a move and asks about each clash. Resolves to null if the user cancels. */
export async function planPlacements(
  context: PlanContext,
  kind: 'copy' | 'move',
  placements: Placement[],
): Promise<JobItems | null> {
  const { client, ask } = context
  const { free, duplicates, clashes, ruledOut } = await sortPlacements(context, kind, placements)
  const choices = await decideClashes(clashes, choicesFor, ask)
  if (!choices) return null

  const chosenFor = (choice: NameClashChoice) =>
    clashes.filter((_, index) => choices[index] === choice)
  for (const { source } of chosenFor('skip')) ruledOut.push([source, NAME_TAKEN])
  const reserved = placements.map(({ target }) => target)
  const toNumber = [...duplicates, ...chosenFor('keepBoth')]
  const subtitlesByVideo = await subtitlesAmong([...toNumber, ...free], toNumber, context.pacer)
  const subtitlePaths = new Set([...subtitlesByVideo.values()].flat().map(({ path }) => path))
  const goesByItself = ({ source }: Placement) => !subtitlePaths.has(source)
  const kept = await planKeepBoth(
    context,
    kind,
    toNumber
      .filter(goesByItself)
      .map((arrival) => ({ ...arrival, subtitles: subtitlesByVideo.get(arrival.source) ?? [] })),
    reserved,
  )
  const merged = await planMerge(client, kind, chosenFor('merge'))
  const [replacing, changed] = await splitByUnchanged(client, chosenFor('replace'))
  for (const { source } of changed) ruledOut.push([source, CHANGED_MEANWHILE])
  await context.pacer.pause()
  return {
    steps: [
      // Only what the user chose to replace is sent with `overwrite`, since a new clash can still
      // appear.
      ...placementBatches(kind, free.filter(goesByItself), { overwrite: false }),
      ...placementBatches(kind, replacing, { overwrite: true }),
      ...merged.steps,
      ...kept.steps,
    ],
    results: [...toResults(ruledOut), ...merged.results, ...kept.results],
  }
}

/** The subtitles that arrive together with the videos among `chosen`. */
function subtitlesAmong(
  arrivals: Arrival[],
  chosen: Arrival[],
  { mapInSteps }: Pacer,
): Promise<SubtitlesByVideo> {
  const paths = chosen.map(({ source }) => source)
  const entries = arrivals.map(({ incoming }) => incoming)
  const byFolder = groupBy(entries, ({ path }) => parentOf(path))
  const listings = uniq(paths.map(parentOf)).map((folder) => byFolder[folder] ?? [])
  return matchSubtitles(paths, listings, mapInSteps)
}

/** The NAS replaces neither a file with a folder, nor a name that only looks the same. */
function choicesFor({ existing, incoming, target }: Clash): NameClashChoice[] {
  if (existing.isDir !== incoming.isDir || !isSameName(existing.name, target))
    return ['keepBoth', 'skip']
  return existing.isDir ? ['keepBoth', 'skip', 'replace', 'merge'] : ['keepBoth', 'skip', 'replace']
}

/** A question can stay open for long, and Replace covers only the file that it showed. */
async function splitByUnchanged(
  client: NasClient,
  clashes: Clash[],
): Promise<[unchanged: Clash[], changed: Clash[]]> {
  const found = await client.lookUp(clashes.map(({ target }) => target))
  return partition(
    clashes,
    ({ existing }, index) => versionOf(found[index] ?? existing) === versionOf(existing),
  )
}

async function sortPlacements(
  { client, username, pacer }: PlanContext,
  kind: 'copy' | 'move',
  placements: Placement[],
): Promise<SortedPlacements> {
  const sources = placements.map(({ source }) => source)
  const targets = placements.map(({ target }) => target)
  const [arrivals, namesakes] = await Promise.all([
    client.lookUp(sources),
    findNamesakes(client, targets),
  ])
  const comparable = (path: string) => comparablePath(path, username)
  const needed = pathsWithAncestors(await pacer.mapInSteps(sources, comparable))
  const claimed = new Set<string>()
  const missing = outcomeFromError(notFoundError())

  const { free, duplicates, clashes, ruledOut }: SortedPlacements = {
    free: [],
    duplicates: [],
    clashes: [],
    ruledOut: [],
  }
  await pacer.mapInSteps(placements, ({ source, target }, index) => {
    const incoming = arrivals[index]
    const existing = namesakes[index]
    // Only a replacement can destroy a file, so only there does another spelling count as the same.
    const place = existing ? comparable(target) : target
    const isHere = comparable(source) === comparable(target)
    if (!incoming) ruledOut.push([source, missing])
    else if (isHere && kind === 'move') ruledOut.push([source, ALREADY_HERE])
    else if (claimed.has(place)) ruledOut.push([source, DUPLICATE_NAME])
    else if (isHere) duplicates.push({ source, target, incoming })
    else if (existing && needed.has(place)) ruledOut.push([source, REPLACES_A_SOURCE])
    else if (existing) clashes.push({ source, target, existing, incoming })
    else free.push({ source, target, incoming, version: versionOf(incoming) })
    if (incoming) claimed.add(place)
  })
  return { free, duplicates, clashes, ruledOut }
}

/** On a USB drive, a name in another letter case is the same name. */
function isSameName(name: string, path: string): boolean {
  return path.toLowerCase().endsWith(`/${name.toLowerCase()}`)
}
