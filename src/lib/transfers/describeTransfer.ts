import { groupBy, partition, without } from 'es-toolkit'

import { describeErrorCode } from '@/lib/errorCodes'
import { describeItems } from '@/lib/files/describeEntry'
import {
  describeCount,
  describeSize,
  describeSpeed,
  describeTimeLeft,
  joinDetails,
} from '@/lib/format'
import type { ErrorCode } from '@/types/errors'
import type { Transfer } from '@/types/transfers'
import type { Tree } from '@/types/trees'

import { isCancelUnconfirmed, nameOfTransfer } from './transfer'
import { failureCountOf } from './trees/tree'

const DONE_LABELS = { up: 'Uploaded', down: 'Downloaded', across: 'Copied' }
const NO_PROOF_NOTES: ErrorCode[] = ['mayBeOneNas', 'noChecksum', 'oneFolder']

/** The line under a transfer's progress bar. */
export function describeStatus(transfer: Transfer): string {
  const { state, isFolder, bytesTotal, error, tree } = transfer
  const size = (!isFolder || bytesTotal > 0 || state === 'done') && describeSize(bytesTotal)
  const failures = tree && describeFailures(tree)
  switch (state) {
    case 'queued':
      return joinDetails(transfer.isCheckingName ? 'Checking the name' : 'Waiting', size, failures)
    case 'running':
      return transfer.bytesDone > 0
        ? joinDetails(describeProgress(transfer), failures)
        : joinDetails('Preparing', size)
    case 'done':
      return joinDetails(
        doneLabelOf(transfer),
        size,
        transfer.wasChanging && 'It was still changing on the server',
        tree && describeNotes(tree),
      )
    case 'failed':
      if (tree && error === 'someItemsFailed')
        return joinDetails(failures, describeSharedReason(tree))
      return error ? describeErrorCode(error) : 'Failed'
    case 'cancelled':
      return isCancelUnconfirmed(transfer) ? 'Checking whether it had already arrived' : 'Cancelled'
  }
}

export function fractionDone({ state, direction, bytesDone, bytesTotal, tree }: Transfer): number {
  // DSM cannot resume an upload, so one that is queued again shows no progress.
  if (state === 'queued' && direction === 'up') return 0
  // After a restart, only its cursor tells how far a folder has come.
  const bytes = bytesDone || (tree?.cursor?.bytesBefore ?? 0)
  return bytesTotal > 0 ? bytes / bytesTotal : 0
}

/** One by its name, and several by their number. */
export function describeTransfers(transfers: Transfer[]): string {
  return describeItems(transfers.slice(0, 1).map(nameOfTransfer), transfers.length)
}

/** Also says where downloads go, since people look for them in the Downloads tab. */
export function describeTransfersWithPlace(transfers: Transfer[]): string {
  const items = describeTransfers(transfers)
  return transfers[0].direction === 'down' ? `${items} to “On this phone” in Files` : items
}

/** 'Uploaded 3 items · “a.txt” failed'. */
export function describeEndedTransfers(transfers: Transfer[]): string {
  const [done, failed] = partition(transfers, ({ state }) => state === 'done')
  const part = failed.every(({ error }) => error === 'someItemsFailed') ? 'Part of ' : ''
  const byLabel = Object.entries(groupBy(done, doneLabelOf))
  return joinDetails(
    ...byLabel.map(([label, rows]) => `${label} ${describeTransfersWithPlace(rows)}`),
    done.some(hasKeptOriginals) && 'Some originals were kept',
    failed.length > 0 && `${part}${describeTransfers(failed)} failed. See Transfers.`,
  )
}

/** A move has ended without taking everything away. */
export function hasKeptOriginals({ state, tree }: Transfer): boolean {
  return state === 'done' && !!tree?.target?.isMove && tree.notes.length > 0
}

function doneLabelOf({ direction, tree }: Transfer): string {
  const lacksProof = tree?.notes.some((note) => NO_PROOF_NOTES.includes(note))
  return tree?.target?.isMove && !lacksProof ? 'Moved' : DONE_LABELS[direction]
}

function describeFailures(tree: Tree): string | null {
  const count = failureCountOf(tree)
  return count > 0 ? `${describeCount(count, 'item')} failed` : null
}

function describeSharedReason({ failures: [first, ...others] }: Tree): string | null {
  const isShared = first && others.every(({ error }) => error === first.error)
  return isShared ? describeErrorCode(first.error) : null
}

/** Any other note already explains why a folder is not empty. */
function describeNotes({ notes }: Tree): string {
  const shown = notes.length > 1 ? without(notes, 'sourceNotEmpty') : notes
  return shown.map(describeErrorCode).join(' ')
}

function describeProgress({ bytesDone, bytesTotal, bytesPerSecond }: Transfer): string {
  const done = describeSize(bytesDone)
  return joinDetails(
    bytesTotal > 0 ? `${done} of ${describeSize(bytesTotal)}` : done,
    bytesPerSecond > 0 && describeSpeed(bytesPerSecond),
    describeTimeLeft(bytesTotal - bytesDone, bytesPerSecond),
  )
}
