import { chunk, range } from 'es-toolkit'

import { findNamesakes } from '@/lib/files/clashes'
import { numberedName } from '@/lib/files/freeName'
import { childPath, comparablePath, nameOf, parentOf } from '@/lib/files/paths'
import type { JobItems, Placement, Step } from '@/types/jobs'
import type { NasClient } from '@/types/nasClient'

import { stepOn } from './batches'
import { batchesInTurn, type Leg, planRelocation, renameSteps, withPutBack } from './planRelocation'

type Arrival = Placement & { incoming: { isDir: boolean } }

/** Brings each item in under a numbered name. `reserved` are the paths that other items will take. */
export async function planKeepBoth(
  { client, createId }: { client: NasClient; createId: () => string },
  kind: 'copy' | 'move',
  arrivals: Arrival[],
  reserved: string[],
): Promise<JobItems> {
  if (arrivals.length === 0) return { steps: [], results: [] }
  const placements = await withFreeNames(client, arrivals, reserved)
  if (kind === 'copy') return { steps: copySteps(placements, createId()), results: [] }
  const { steps, results } = await planRelocation(client, placements, createId)
  return { steps: withPutBack(steps), results }
}

/** All the items share each round of lookups, and each round tries twice as many numbers. */
async function withFreeNames(
  client: NasClient,
  arrivals: Arrival[],
  reserved: string[],
): Promise<Placement[]> {
  const taken = new Set(reserved.map((path) => comparablePath(path)))
  const placed: Placement[] = []
  let waiting = arrivals
  for (let first = 2; waiting.length > 0; first *= 2) {
    const numbers = range(first, first * 2)
    const candidates = waiting.map(({ target, incoming }) =>
      numbers.map((number) =>
        childPath(parentOf(target), numberedName(nameOf(target), number, incoming)),
      ),
    )
    const found = chunk(await findNamesakes(client, candidates.flat()), numbers.length)
    const unplaced: Arrival[] = []
    waiting.forEach((arrival, index) => {
      const target = candidates[index].find(
        (path, at) => !found[index][at] && !taken.has(comparablePath(path)),
      )
      if (target) {
        taken.add(comparablePath(target))
        placed.push({ source: arrival.source, target })
      } else unplaced.push(arrival)
    })
    waiting = unplaced
  }
  return placed
}

/** DSM cannot rename while it copies, so the copies get their names in a temporary folder. */
function copySteps(placements: Placement[], id: string): Step[] {
  const [{ source: firstItem, target: firstTarget }] = placements
  const temporary = childPath(parentOf(firstTarget), `.farbay-${id}`)
  const inTemporary = (path: string) => childPath(temporary, nameOf(path))
  const ways = placements.map(({ source, target }) => [
    source,
    inTemporary(source),
    inTemporary(target),
    target,
  ])
  const legsFrom = (stop: number): Leg[] =>
    ways.map((way) => ({ item: way[0], source: way[stop], target: way[stop + 1] }))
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
