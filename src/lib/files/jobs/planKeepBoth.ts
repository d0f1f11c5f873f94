import { range } from 'es-toolkit'

import { findNamesakes } from '@/lib/files/clashes'
import { numberedName } from '@/lib/files/freeName'
import { temporaryName } from '@/lib/files/names'
import { childPath, comparablePath, nameOf, parentOf } from '@/lib/files/paths'
import { withSubtitles } from '@/lib/files/subtitles'
import type { FileEntry } from '@/types/files'
import type { JobItems, Placement, Step } from '@/types/jobs'
import type { NasClient } from '@/types/nasClient'

import { stepOn } from './batches'
import {
  batchesInTurn,
  type Leg,
  planRelocation,
  type RelocationContext,
  renameSteps,
  withPutBack,
} from './planRelocation'

interface KeptArrival extends Placement {
  incoming: FileEntry
  /** They get the video's number, or players would take them for those of its namesake. */
  subtitles: FileEntry[]
}

/** Brings each item in under a numbered name. `reserved` are the paths that other items will take. */
export async function planKeepBoth(
  context: RelocationContext,
  kind: 'copy' | 'move',
  arrivals: KeptArrival[],
  reserved: string[],
): Promise<JobItems> {
  if (arrivals.length === 0) return { steps: [], results: [] }
  const placements = await withFreeNames(context.client, arrivals, reserved)
  if (kind === 'copy') return { steps: copySteps(placements, context.createId()), results: [] }
  const { steps, results } = await planRelocation(context, placements)
  return { steps: withPutBack(steps), results }
}

/** All the items share each round of lookups, and each round tries twice as many numbers. */
async function withFreeNames(
  client: NasClient,
  arrivals: KeptArrival[],
  reserved: string[],
): Promise<Placement[]> {
  const taken = new Set(reserved.map((path) => comparablePath(path)))
  const placed: Placement[] = []
  let waiting = arrivals
  for (let first = 2; waiting.length > 0; first *= 2) {
    const numbers = range(first, first * 2)
    const candidates = waiting.map((arrival) => numbers.map((number) => numbered(arrival, number)))
    const targets = candidates.flat(2).map(({ target }) => target)
    const found = await findNamesakes(client, targets)
    targets.forEach((target, index) => found[index] && taken.add(comparablePath(target)))

    const unplaced: KeptArrival[] = []
    waiting.forEach((arrival, index) => {
      const free = candidates[index].find((placements) =>
        placements.every(({ target }) => !taken.has(comparablePath(target))),
      )
      if (free) {
        free.forEach(({ target }) => taken.add(comparablePath(target)))
        placed.push(...free)
      } else unplaced.push(arrival)
    })
    waiting = unplaced
  }
  return placed
}

function numbered(
  { source, target, incoming, subtitles }: KeptArrival,
  number: number,
): Placement[] {
  const name = numberedName(nameOf(target), number, incoming)
  return withSubtitles({ source, target: childPath(parentOf(target), name) }, subtitles)
}

/** DSM cannot rename while it copies, so the copies get their names in a temporary folder. */
function copySteps(placements: Placement[], id: string): Step[] {
  const [{ source: firstItem, target: firstTarget }] = placements
  const temporary = childPath(parentOf(firstTarget), temporaryName(id))
  const inTemporary = (path: string) => childPath(temporary, nameOf(path))
  const itemPaths = placements.map(({ source, target }) => [
    source,
    inTemporary(source),
    inTemporary(target),
    target,
  ])
  const legsFrom = (index: number): Leg[] =>
    itemPaths.map((paths) => ({ item: paths[0], source: paths[index], target: paths[index + 1] }))
  return [
    ...batchesInTurn('copy', legsFrom(0), new Set([temporary])),
    ...renameSteps(legsFrom(1)),
    ...batchesInTurn('move', legsFrom(2)),
    {
      ...stepOn([temporary]),
      kind: 'removeFolder',
      nameIfKept: 'Unfinished copy',
      holdsSkipped: true,
      purpose: { item: firstItem, role: 'cleanup' },
    },
  ]
}
