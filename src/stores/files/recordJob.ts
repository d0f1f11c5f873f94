import { countItems, resultsWith } from '@/lib/files/jobs/batches'
import { netMoves } from '@/lib/files/jobs/moves'
import { findInBins } from '@/lib/files/lookInBins'
import { operationOfJob } from '@/lib/history/operations'
import { createPacer } from '@/lib/inSteps'
import type { CoreDeps } from '@/stores/coreDeps'
import { readWithRetry } from '@/stores/servers/serverBackoff'
import type { FinishedJob, JobAction, Move } from '@/types/jobs'

const UNDOABLE: JobAction[] = ['move', 'rename', 'tidy', 'delete']

/** Adds a job that has ended to History, with the moves that its steps really made. */
export async function recordJob(deps: CoreDeps, job: FinishedJob): Promise<void> {
  const { action, newFolders = [], undoes } = job
  const { pause } = createPacer(deps.services.clock, deps.lifecycle.signal)
  const moves = action === 'delete' ? await findMovesToBin(deps, job) : netMoves(job.moves)
  const changedCount = countItems(resultsWith(job, 'done', 'partial', 'unknown'))
  const lostCount = Math.max(0, changedCount - moves.length)
  const canUndo = UNDOABLE.includes(action) && moves.length > 0
  if (undoes) await markUndone(deps, undoes, moves)
  await pause()
  await deps.history.add(
    operationOfJob(job, moves),
    canUndo ? { moves, newFolders, lostCount } : null,
  )
}

async function markUndone({ history }: CoreDeps, id: string, movesBack: Move[]): Promise<void> {
  const undone = await history.readUndo(id).catch(() => null)
  if (!undone) return history.markUndone(id, null)
  const placeAfter = new Map(movesBack.map(({ source, target }) => [source, target]))
  const moves = undone.record.moves
    .map((move) => ({ ...move, target: placeAfter.get(move.target) ?? move.target }))
    .filter(({ source, target }) => source !== target)
  await history.markUndone(id, moves.length > 0 ? { ...undone.record, moves } : null)
}

/** DSM does not say whether a delete went to a recycle bin, so the bin is searched for each item. */
async function findMovesToBin(
  deps: CoreDeps,
  { serverId, moves = [] }: FinishedJob,
): Promise<Move[]> {
  if (moves.length === 0) return []
  return readWithRetry(deps, serverId, (client) => findInBins(client, moves)).catch(() => [])
}
