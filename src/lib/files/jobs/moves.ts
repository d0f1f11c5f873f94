import { parentOf } from '@/lib/files/paths'
import { recycleBinsFor } from '@/lib/files/recycleBin'
import type { FinishedJob, ItemsResult, Move, Step } from '@/types/jobs'

import { resultsWith } from './batches'

/** What a step moved, going by the results for its own paths. A delete may move to the recycle bin. */
export function movesOf({ paths, targets, versions }: Step, results: ItemsResult[]): Move[] {
  const done = donePathsOf({ results })
  return paths.flatMap((source, index) => {
    const version = versions?.[index]
    if (!version || !done.has(source)) return []
    return { source, target: targets.at(index) ?? recycleBinsFor(parentOf(source))[0], version }
  })
}

/** Joins the moves of each item into one, from where it began to where it is now. */
export function netMoves(moves: Move[] = []): Move[] {
  const byTarget = new Map<string, Move>()
  for (const move of moves) {
    const earlier = byTarget.get(move.source)
    if (earlier) byTarget.delete(move.source)
    byTarget.set(move.target, earlier ? { ...move, source: earlier.source } : move)
  }
  return [...byTarget.values()].filter(({ source, target }) => source !== target)
}

/** The items that have left their old place and not reached the new one. */
export function unfinishedMovesOf(job: FinishedJob): Move[] {
  const done = donePathsOf(job)
  return netMoves(job.moves).filter(({ source }) => !done.has(source))
}

export function reversed({ source, target, version }: Move): Move {
  return { source: target, target: source, version }
}

export function donePathsOf(work: { results: ItemsResult[] }): Set<string> {
  return new Set(resultsWith(work, 'done').flatMap(({ paths }) => paths))
}
