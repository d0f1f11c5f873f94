import { countBy, groupBy, mapValues } from 'es-toolkit'

import { countItems, problemsOf } from '@/lib/files/jobs/batches'
import { commonFolderOf, nameOf, parentOf } from '@/lib/files/paths'
import type { Operation } from '@/types/history'
import type { FinishedJob, Move } from '@/types/jobs'
import type { Transfer } from '@/types/transfers'

/** What History keeps of a job. `moves` says where its items are now. */
export function operationOfJob(job: FinishedJob, moves: Move[]): Operation {
  const { id, serverId, action, results } = job
  const paths = results.flatMap((result) => result.paths)
  const from = commonFolderOf(paths)
  const targets = moves.map(({ target }) => target)
  const to = job.destination ?? (moves.length > 0 ? commonFolderOf(targets) : from)
  const name = nameOf(paths.at(0) ?? '')
  const [newName = name] = countItems(results) === 1 ? targets.map(nameOf) : []
  return {
    id,
    action,
    name,
    newName: newName === name ? undefined : newName,
    from: { serverId, path: from },
    to: to === from ? null : { serverId, path: to },
    counts: mapValues(
      groupBy(results, ({ status }) => status),
      countItems,
    ),
    error: problemsOf(job).at(0)?.error,
  }
}

/** What History keeps of transfers that were queued together, once they have all ended. */
export function operationOfTransfers(id: string, rows: Transfer[]): Operation {
  const [{ serverId, direction, remotePath, tree }] = rows
  const folder = { serverId, path: commonFolderOf(rows.map((row) => row.remotePath)) }
  const result = {
    id,
    name: nameOf(remotePath),
    counts: countBy(rows, ({ state }) => state),
    error: rows.find(({ state }) => state === 'failed')?.error ?? undefined,
  }
  if (direction === 'up') return { ...result, action: 'upload', from: null, to: folder }
  if (!tree?.target) return { ...result, action: 'download', from: folder, to: null }
  const to = { serverId: tree.target.serverId, path: parentOf(tree.target.path) }
  return { ...result, action: tree.target.isMove ? 'move' : 'copy', from: folder, to }
}
