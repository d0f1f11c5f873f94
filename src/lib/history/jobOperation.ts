import { groupBy, mapValues } from 'es-toolkit'

import { countItems, problemsOf } from '@/lib/files/jobs/batches'
import { commonFolderOf, nameOf } from '@/lib/files/paths'
import type { Operation } from '@/types/history'
import type { FinishedJob, Move } from '@/types/jobs'

/** What History keeps of a job. `moves` says where its items are now. */
export function operationOf(job: FinishedJob, moves: Move[]): Operation {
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
