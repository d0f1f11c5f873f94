import { cancelledError, isServerBusy, isServerFull, isTransient } from '@/lib/api/nasError'
import { appError, errorCodeOf } from '@/lib/errorCodes'
import type { RetryBudget } from '@/lib/transfers/scheduling'
import { reasonOf } from '@/lib/transfers/trees/targetError'
import { MAX_LISTED_FAILURES } from '@/lib/transfers/trees/tree'

import type { TreeAttempt } from './treeAttempt'

/** Tells an error that fails one item from one that stops the whole walk. */
export interface TreeFailures {
  /** Returns true if the item has failed alone, and so is settled. */
  add: (path: string, error: unknown, bytesDone?: number) => boolean
  /** Call it when an item gets another try. */
  forget: (path: string) => void
  throwIfStopped: () => void
}

export function createTreeFailures(attempt: TreeAttempt, retryBudget: RetryBudget): TreeFailures {
  const { transfer, signal, tree, change } = attempt
  const failuresExcept = (path: string) => tree().failures.filter((each) => each.path !== path)
  let stopError: unknown

  function stopsTheWalk(path: string, reason: unknown, bytesDone: number): boolean {
    if (signal.aborted || isServerBusy(reason) || isServerFull(reason)) return true
    // A file that breaks off every time must not keep those behind it waiting for ever.
    return isTransient(reason) && retryBudget.allowsAnotherTry(transfer.id + path, bytesDone)
  }

  return {
    add(path, error, bytesDone = 0) {
      if (stopError) return false
      if (!transfer.isFolder || stopsTheWalk(path, reasonOf(error), bytesDone)) {
        stopError = error
        return false
      }
      attempt.deps.diagnostics.recordUnexpected(reasonOf(error))
      change({ failures: [...failuresExcept(path), { path, error: errorCodeOf(reasonOf(error)) }] })
      if (tree().failures.length >= MAX_LISTED_FAILURES) stopError = appError('tooManyFailures')
      return true
    },

    forget: (path) => change({ failures: failuresExcept(path) }),

    throwIfStopped() {
      if (signal.aborted) throw cancelledError()
      if (stopError) throw stopError
    },
  }
}
