import { union } from 'es-toolkit'

import { appError } from '@/lib/errorCodes'
import { withLowerCaseShare } from '@/lib/files/guards'
import { assertValidPath, isWithin } from '@/lib/files/paths'
import { failureCountOf, MAX_LISTED_FAILURES } from '@/lib/transfers/trees/tree'
import type { TransferAttempt } from '@/stores/transfers/transferAttempt'
import type { ErrorCode } from '@/types/errors'
import type { FileEntry } from '@/types/files'
import type { Tree } from '@/types/trees'

/** One try at a tree. */
export interface TreeAttempt extends TransferAttempt {
  tree: () => Tree
  /** The change is stored with the next `save`. */
  change: (changes: Partial<Tree>) => void
  save: (changes?: Partial<Tree>) => Promise<void>
  note: (reason: ErrorCode) => void
}

/** Sees to it that the file arrives. It sends nothing if an earlier try has done so. */
export type DeliverFile = (file: FileEntry, onProgress: (bytes: number) => void) => Promise<void>

/** Where a walk puts what it finds: the phone, or another server. All paths are the source's. */
export interface Receiver {
  filesAtOnce: number
  makeFolder: (folder: string) => Promise<void>
  /** Gets the files of one page. `isWhole` is false if their listing had rows that were not read. */
  prepare: (files: FileEntry[], isWhole: boolean) => Promise<DeliverFile>
  /** Runs once all that was found in the folder is settled. */
  finishFolder?: (folder: string) => Promise<void>
}

export function createTreeAttempt(attempt: TransferAttempt, stored: Tree): TreeAttempt {
  let tree = resumed(stored)

  function change(changes?: Partial<Tree>): void {
    tree = { ...tree, ...changes }
  }

  return {
    ...attempt,
    tree: () => tree,
    change,
    note: (reason) => change({ notes: union(tree.notes, [reason]) }),
    save(changes) {
      change(changes)
      return attempt.patch({ tree })
    },
  }
}

/** '/b/c' for '/a/b/c' in a tree of '/a'. A listing's path must not lead out of the receiver's folder. */
export function pathBelowRoot({ transfer }: TreeAttempt, path: string): string {
  assertValidPath(path)
  const isInTree = isWithin(withLowerCaseShare(path), withLowerCaseShare(transfer.remotePath))
  if (!isInTree) throw appError('unreadableReply')
  return path.slice(transfer.remotePath.length)
}

function resumed(tree: Tree): Tree {
  // A walk from the start tries every file again.
  if (!tree.cursor) return { ...tree, failures: [], unlistedFailureCount: 0, notes: [] }
  if (tree.failures.length < MAX_LISTED_FAILURES) return tree
  return { ...tree, failures: [], unlistedFailureCount: failureCountOf(tree) }
}
