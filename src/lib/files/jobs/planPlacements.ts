import { partition } from 'es-toolkit'

import { decideClashes, findNamesakes } from '@/lib/files/clashes'
import { notFoundError } from '@/lib/files/fileErrors'
import { comparablePath, pathsWithAncestors } from '@/lib/files/paths'
import { versionOf } from '@/lib/transfers/fileChecks'
import type { AskAboutClash, NameClash, NameClashChoice } from '@/types/clashes'
import type { Batch, ItemsResult, Placement } from '@/types/jobs'
import type { NasClient } from '@/types/nasClient'

import {
  type ItemOutcome,
  outcomeFromError,
  NAME_TAKEN,
  placementBatches,
  toResults,
} from './batches'

/** A server, and the user who is asked about its clashes. */
export interface PlanContext {
  client: NasClient
  /** Whose folder in `/homes` is also `/home`. */
  username: string | undefined
  ask: AskAboutClash
}

type Clash = Placement & NameClash

interface SortedPlacements {
  free: Placement[]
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
): Promise<{ steps: Batch[]; results: ItemsResult[] } | null> {
  const { ask } = context
  const { free, clashes, ruledOut } = await sortPlacements(context, placements)
  // The NAS would not replace a name that only looks the same. It would keep both.
  const [same, alike] = partition(clashes, ({ existing, target }) =>
    isSameName(existing.name, target),
  )
  const forSame = await decideClashes(same, ['skip', 'replace'], ask)
  const forAlike = forSame && (await decideClashes(alike, ['skip', 'keepBoth'], ask))
  if (!forSame || !forAlike) return null

  const choices = [...forSame, ...forAlike]
  const chosenFor = (choice: NameClashChoice) =>
    [...same, ...alike].filter((_, index) => choices[index] === choice)
  for (const { source } of chosenFor('skip')) ruledOut.push([source, NAME_TAKEN])
  const [replacing, changed] = await splitByUnchanged(context.client, chosenFor('replace'))
  for (const { source } of changed) ruledOut.push([source, CHANGED_MEANWHILE])
  return {
    steps: [
      // Only what the user chose to replace is sent with `overwrite`, since a new clash can still
      // appear.
      ...placementBatches(kind, [...free, ...chosenFor('keepBoth')], { overwrite: false }),
      ...placementBatches(kind, replacing, { overwrite: true }),
    ],
    results: toResults(ruledOut),
  }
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
  { client, username }: PlanContext,
  placements: Placement[],
): Promise<SortedPlacements> {
  const sources = placements.map(({ source }) => source)
  const targets = placements.map(({ target }) => target)
  const [arrivals, namesakes] = await Promise.all([
    client.lookUp(sources),
    findNamesakes(client, targets),
  ])
  const comparable = (path: string) => comparablePath(path, username)
  const needed = pathsWithAncestors(sources.map(comparable))
  const claimed = new Set<string>()
  const missing = outcomeFromError(notFoundError())

  const { free, clashes, ruledOut }: SortedPlacements = { free: [], clashes: [], ruledOut: [] }
  placements.forEach(({ source, target }, index) => {
    const incoming = arrivals[index]
    const existing = namesakes[index]
    // Only a replacement can destroy a file, so only there does another spelling count as the same.
    const place = existing ? comparable(target) : target
    if (!incoming) ruledOut.push([source, missing])
    else if (comparable(source) === comparable(target)) ruledOut.push([source, ALREADY_HERE])
    else if (claimed.has(place)) ruledOut.push([source, DUPLICATE_NAME])
    else if (existing && needed.has(place)) ruledOut.push([source, REPLACES_A_SOURCE])
    else if (existing) clashes.push({ source, target, existing, incoming })
    else free.push({ source, target })
    if (incoming) claimed.add(place)
  })
  return { free, clashes, ruledOut }
}

/** On a USB drive, a name in another letter case is the same name. */
function isSameName(name: string, path: string): boolean {
  return path.toLowerCase().endsWith(`/${name.toLowerCase()}`)
}
