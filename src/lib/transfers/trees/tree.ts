import type { Transfer } from '@/types/transfers'
import type { Tree, TreeTarget } from '@/types/trees'

/** A tree stops at this many, since a cause that they share would otherwise fail every file. */
export const MAX_LISTED_FAILURES = 100

export function newTree(target: TreeTarget | null): Tree {
  return {
    target,
    localFolder: null,
    cursor: null,
    failures: [],
    unlistedFailureCount: 0,
    notes: [],
    replacements: {},
    isRemovingRoot: false,
  }
}

export function failureCountOf({ failures, unlistedFailureCount }: Tree): number {
  return failures.length + unlistedFailureCount
}

export function serverIdsOf({ serverId, tree }: Transfer): string[] {
  return tree?.target ? [serverId, tree.target.serverId] : [serverId]
}

/** The server that an upload, or a transfer between servers, writes to. */
export function receiverIdOf({ serverId, tree }: Transfer): string {
  return tree?.target?.serverId ?? serverId
}
