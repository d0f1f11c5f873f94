import { sumBy } from 'es-toolkit'

import { appError } from '@/lib/errorCodes'
import { UserFacingError } from '@/lib/errors'
import { describeNumber } from '@/lib/format'
import type { LocalFiles } from '@/types/localFiles'
import type { Transfer } from '@/types/transfers'

import { storedBytesOf } from './storedTransfer'

const MAX_TRANSFERS = 10_000

// Every launch reads the whole list.
const MAX_STORED_BYTES = 4 * 1024 * 1024

const ADVICE = 'Choose fewer files, or clear finished transfers.'

// Left free so that the app can still store its queue and its settings.
const RESERVE_BYTES = 8 * 1024 * 1024

export function assertCountAllowed(count: number): void {
  if (count > MAX_TRANSFERS) {
    throw new UserFacingError(
      `Farbay holds up to ${describeNumber(MAX_TRANSFERS)} transfers. ${ADVICE}`,
    )
  }
}

export function assertFitsInStorage(transfers: Transfer[]): void {
  assertCountAllowed(transfers.length)
  if (sumBy(transfers, storedBytesOf) > MAX_STORED_BYTES) {
    throw new UserFacingError(`The list of transfers would be over its limit of 4 MiB. ${ADVICE}`)
  }
}

export async function assertFreeSpace(localFiles: LocalFiles, bytesNeeded: number): Promise<void> {
  if ((await localFiles.freeBytes()) < bytesNeeded + RESERVE_BYTES) {
    throw appError('phoneFull')
  }
}
