import { sumBy } from 'es-toolkit'

import { WordedError } from '@/lib/errors'
import { describeNumber } from '@/lib/wording'
import type { Transfer } from '@/types/transfers'

import { storedBytesOf } from './storedTransfer'

const MAX_TRANSFERS = 10_000

// Android gives all of the app's stored data 6 MB.
const MAX_STORED_BYTES = 4 * 1024 * 1024

const ADVICE = 'Choose fewer files, or clear finished transfers.'

export function assertCountAllowed(count: number): void {
  if (count > MAX_TRANSFERS) {
    throw new WordedError(
      `Farbay holds up to ${describeNumber(MAX_TRANSFERS)} transfers. ${ADVICE}`,
    )
  }
}

export function assertFitsInStorage(transfers: Transfer[]): void {
  assertCountAllowed(transfers.length)
  if (sumBy(transfers, storedBytesOf) > MAX_STORED_BYTES) {
    throw new WordedError(`The list of transfers would be over its limit of 4 MiB. ${ADVICE}`)
  }
}
