import * as v from 'valibot'

import { errorCodeSchema } from '@/lib/errorCodes'
import { byteLength, nameOf } from '@/lib/files/paths'
import type { Transfer } from '@/types/transfers'

import { newTransfer } from './transfer'

export const LIST_LABEL = 'list of transfers'

// The room that a row's ids, numbers and error code take in storage.
const FIXED_BYTES = 240
const REPLACEMENT_BYTES = 120

const replacementSchema = v.object({
  oldVersion: v.string(),
  folderName: v.string(),
  isSwapping: v.boolean(),
})

const treeSchema = v.object({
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

/** A row is stored without field names, which would take as much room as its values. */
export const storedTransferSchema = v.tuple([
  v.string(),
  v.string(),
  v.picklist(['up', 'down', 'across']),
  v.string(),
  v.nullable(v.string()),
  v.boolean(),
  v.number(),
  v.number(),
  v.picklist(['queued', 'running', 'done', 'failed', 'cancelled']),
  v.nullable(errorCodeSchema),
  v.boolean(),
  v.nullable(replacementSchema),
  v.optional(v.boolean(), false),
  v.optional(v.nullable(treeSchema), null),
])

export type StoredTransfer = v.InferOutput<typeof storedTransferSchema>

export function toStored(transfer: Transfer): StoredTransfer {
  // A restart ends the question about it, and a queued row would then start without an answer.
  const awaitsAnswer = transfer.isCheckingName && transfer.mayBeRepeat
  return [
    transfer.id,
    transfer.serverId,
    transfer.direction,
    transfer.remotePath,
    transfer.localUri,
    transfer.isFolder,
    transfer.bytesTotal,
    transfer.mtime,
    awaitsAnswer ? 'failed' : transfer.state,
    awaitsAnswer ? 'pickedTwice' : transfer.error,
    transfer.wasStarted,
    transfer.replacement,
    transfer.wasChanging,
    transfer.tree,
  ]
}

/** What was running when the app ended goes back into the queue. */
export function fromStored([
  id,
  serverId,
  direction,
  remotePath,
  localUri,
  isFolder,
  bytesTotal,
  mtime,
  state,
  error,
  wasStarted,
  replacement,
  wasChanging,
  tree,
]: StoredTransfer): Transfer {
  return newTransfer({
    id,
    serverId,
    direction,
    remotePath,
    localUri,
    isFolder,
    bytesTotal,
    mtime,
    state: state === 'running' ? 'queued' : state,
    error,
    wasStarted,
    replacement,
    wasChanging,
    tree,
  })
}

/** About the most room that a row comes to take in storage. */
export function storedBytesOf(transfer: Transfer): number {
  const { direction, remotePath, localUri, replacement, tree } = transfer
  if (tree) return FIXED_BYTES + byteLength(remotePath + JSON.stringify(tree))
  const localText = localUri ?? (direction === 'down' ? nameOf(remotePath) : '')
  return FIXED_BYTES + (replacement ? REPLACEMENT_BYTES : 0) + byteLength(remotePath + localText)
}
