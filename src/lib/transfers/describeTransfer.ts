import { partition } from 'es-toolkit'

import { describeErrorCode } from '@/lib/errorCodes'
import { describeItems } from '@/lib/files/describeEntry'
import { describeSize, describeSpeed, describeTimeLeft, joinDetails } from '@/lib/format'
import type { Transfer } from '@/types/transfers'

import { isCancelUnconfirmed, nameOfTransfer } from './transfer'

const DONE_LABELS = { up: 'Uploaded', down: 'Downloaded' }

/** The line under a transfer's progress bar. */
export function describeStatus(transfer: Transfer): string {
  const { state, direction, isFolder, bytesTotal, error } = transfer
  const size = (!isFolder || state === 'done') && describeSize(bytesTotal)
  switch (state) {
    case 'queued':
      return joinDetails(transfer.isCheckingName ? 'Checking the name' : 'Waiting', size)
    case 'running':
      return transfer.bytesDone > 0 ? describeProgress(transfer) : joinDetails('Preparing', size)
    case 'done':
      return joinDetails(
        DONE_LABELS[direction],
        size,
        transfer.wasChanging && 'It was still changing on the server',
      )
    case 'failed':
      return error ? describeErrorCode(error) : 'Failed'
    case 'cancelled':
      return isCancelUnconfirmed(transfer) ? 'Checking whether it had already arrived' : 'Cancelled'
  }
}

export function fractionDone({ state, direction, bytesDone, bytesTotal }: Transfer): number {
  // DSM cannot resume an upload, so one that is queued again shows no progress.
  if (state === 'queued' && direction === 'up') return 0
  return bytesTotal > 0 ? bytesDone / bytesTotal : 0
}

/** One by its name, and several by their number. */
export function describeTransfers(transfers: Transfer[]): string {
  return describeItems(transfers.slice(0, 1).map(nameOfTransfer), transfers.length)
}

/** 'Uploaded 3 items · “a.txt” failed'. */
export function describeEndedTransfers(transfers: Transfer[]): string {
  const [done, failed] = partition(transfers, ({ state }) => state === 'done')
  const [uploaded, downloaded] = partition(done, ({ direction }) => direction === 'up')
  return joinDetails(
    uploaded.length > 0 && `${DONE_LABELS.up} ${describeTransfers(uploaded)}`,
    downloaded.length > 0 && `${DONE_LABELS.down} ${describeTransfers(downloaded)}`,
    failed.length > 0 && `${describeTransfers(failed)} failed. See Transfers.`,
  )
}

function describeProgress({ bytesDone, bytesTotal, bytesPerSecond }: Transfer): string {
  const done = describeSize(bytesDone)
  return joinDetails(
    bytesTotal > 0 ? `${done} of ${describeSize(bytesTotal)}` : done,
    bytesPerSecond > 0 && describeSpeed(bytesPerSecond),
    describeTimeLeft(bytesTotal - bytesDone, bytesPerSecond),
  )
}
