import * as v from 'valibot'

import { errorCodeSchema } from '@/lib/errorCodes'
import type { Transfer } from '@/types/transfers'
import type { Tree, TreeTarget } from '@/types/trees'

/** A tree stops at this many, since a cause that they share would otherwise fail every file. */
export const MAX_LISTED_FAILURES = 100

export const replacementSchema = v.object({
  oldVersion: v.string(),
  folderName: v.string(),
  isSwapping: v.boolean(),
})

export const treeSchema = v.object({
  target: v.nullable(
    v.object({
      serverId: v.string(),
      path: v.string(),
      isMove: v.boolean(),
      clash: v.nullable(
        v.object({
          choice: v.picklist(['merge', 'replace']),
          oldVersion: v.string(),
          chosenAt: v.number(),
        }),
      ),
    }),
  ),
  localFolder: v.nullable(v.string()),
  cursor: v.nullable(v.object({ path: v.string(), bytesBefore: v.number() })),
  failures: v.array(v.object({ path: v.string(), error: errorCodeSchema })),
  unlistedFailureCount: v.number(),
  notes: v.array(errorCodeSchema),
  replacements: v.record(v.string(), replacementSchema),
  isRemovingRoot: v.boolean(),
})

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
