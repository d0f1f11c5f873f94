import { childPath } from '@/lib/files/paths'
import { isPending, isStoppingSwap } from '@/lib/transfers/transfer'
import type { CoreDeps } from '@/stores/coreDeps'
import type { ServerPath } from '@/types/files'
import type { PathUse } from '@/types/pathGuard'
import type { Transfer } from '@/types/transfers'

import type { TransferList } from './transferList'

// No file can have this name, so only work on a folder around it can be in its way.
const IMPOSSIBLE_NAME = '\0'

/** Keeps the path guard in step with the list. */
export interface TransferPaths {
  /** Call it before a row is queued. Throws if other work needs its path. */
  claim: (transfer: Transfer) => void
  release: (transfer: Transfer) => void
  /** The id of the work, if any, that keeps an upload from that path. */
  holderOf: (place: ServerPath) => string | undefined
  /** Other work needs the whole folder, so no name in it is free. */
  isFolderInUse: (folder: ServerPath) => boolean
}

export function createTransferPaths(
  { lifecycle, pathGuard }: CoreDeps,
  list: TransferList,
): TransferPaths {
  const claimUnchecked = (row: Transfer) =>
    pathUsesOf(row).forEach((use, workId) => pathGuard.claimUnchecked(workId, use))
  const release = (row: Transfer) =>
    pathUsesOf(row).forEach((_use, workId) => pathGuard.release(workId))
  const holderOf = ({ serverId, path }: ServerPath) =>
    pathGuard.findConflict({ serverId, kind: 'transfer', reads: [], changes: [path] })?.workId

  function follow(transfers: Transfer[]): void {
    for (const row of transfers) {
      if (isPending(row) || isStoppingSwap(row)) claimUnchecked(row)
      else release(row)
    }
  }

  lifecycle.whenReady(() => follow(list.all()))
  list.onChange(follow)
  list.onRemove((transfers) => transfers.forEach(release))

  return {
    claim(transfer) {
      try {
        pathUsesOf(transfer).forEach((use, workId) => pathGuard.claim(workId, use))
      } catch (error) {
        release(transfer)
        throw error
      }
    },
    release,
    holderOf,
    isFolderInUse: ({ serverId, path }) =>
      holderOf({ serverId, path: childPath(path, IMPOSSIBLE_NAME) }) !== undefined,
  }
}

/** By work id. The guard holds one server's paths under each, so a target has an id of its own. */
function pathUsesOf({ id, serverId, direction, remotePath, tree }: Transfer): Map<string, PathUse> {
  const isChanged = direction === 'up' || tree?.target?.isMove
  const uses = new Map([
    [id, pathUseOf({ serverId, path: remotePath }, isChanged ? 'changes' : 'reads')],
  ])
  if (tree?.target) uses.set(`${id} target`, pathUseOf(tree.target, 'changes'))
  return uses
}

function pathUseOf({ serverId, path }: ServerPath, access: 'reads' | 'changes'): PathUse {
  return {
    serverId,
    kind: 'transfer',
    reads: access === 'reads' ? [path] : [],
    changes: access === 'changes' ? [path] : [],
  }
}
