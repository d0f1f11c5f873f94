import { attempt, partition } from 'es-toolkit'

import { childPath, nameOf, parentOf } from '@/lib/files/paths'
import { canRetry, newReplacement } from '@/lib/transfers/transfer'
import { uploadName } from '@/lib/transfers/uploadName'
import type { CoreDeps } from '@/stores/coreDeps'
import type { AskAboutClash } from '@/types/clashes'
import type { ErrorCode } from '@/types/errors'
import type { Transfer } from '@/types/transfers'

import type { CheckNames } from './nameCheck'
import type { TransferList } from './transferList'
import type { TransferPaths } from './transferPaths'

// The name is taken, or DSM does not allow it. Sending the file again as it is would fail again.
const NAME_ERRORS: (ErrorCode | null)[] = ['uploadNameTaken', 'file:418']

/** Asks in one go about all the taken names. It rejects if other work needs a row's path. */
export type RetryTransfers = (ids: string[], ask: AskAboutClash) => Promise<void>

interface Parts {
  list: TransferList
  paths: TransferPaths
  checkNames: CheckNames
}

export function createRetry(deps: CoreDeps, { list, paths, checkNames }: Parts): RetryTransfers {
  /** The temporary folder of the last try is being deleted, so the next try gets its own. */
  function requeued(row: Transfer): Transfer {
    const replacement =
      row.replacement && newReplacement(row.replacement.oldVersion, deps.services.createId())
    // What had arrived may have been deleted since, so a tree is walked from its start again. Only
    // one that stopped at its limit of failures goes on, or it would never get past them.
    const cursor = row.tree && row.error === 'tooManyFailures' ? row.tree.cursor : null
    const tree = row.tree && { ...row.tree, cursor, replacements: {} }
    return { ...row, state: 'queued', error: null, bytesDone: 0, replacement, tree }
  }

  /** The rows that the guard refuses stay as they are. */
  async function queueAgain(rows: Transfer[]): Promise<void> {
    const refusals = rows.map((row) => attempt(() => paths.claim(row))[0])
    await list.update(rows.filter((_row, index) => !refusals[index]).map(requeued))
    const refusal = refusals.find(Boolean)
    if (refusal) throw refusal
  }

  async function decideAgain(failed: Transfer[], ask: AskAboutClash): Promise<void> {
    const uploads = failed.map((row) => {
      const path = childPath(parentOf(row.remotePath), uploadName(nameOf(row.remotePath)))
      const checking = { ...requeued(row), replacement: null, isCheckingName: true }
      return { row: checking, place: { serverId: row.serverId, path } }
    })

    function failAgain(undecided: Transfer[]): Promise<void> {
      const ids = new Set(undecided.map(({ id }) => id))
      return list.update(failed.filter(({ id }) => ids.has(id)))
    }

    const stored = list.update(uploads.map(({ row }) => row))
    await Promise.all([stored.catch(deps.toasts.showError), checkNames(uploads, ask, failAgain)])
  }

  return async (ids, ask) => {
    const rows = list.findAll(ids).filter(canRetry)
    const [misnamed, others] = partition(
      rows,
      ({ direction, error }) => direction === 'up' && NAME_ERRORS.includes(error),
    )
    await Promise.all([queueAgain(others), decideAgain(misnamed, ask)])
  }
}
