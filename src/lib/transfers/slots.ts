import type { Courier } from '@/types/localFiles'
import type { Transfer } from '@/types/transfers'

import { isLarge } from './transfer'

// Four leave one of Android's five requests to a host free. More large ones only slow the NAS.
const AT_ONCE = 4
const LARGE_AT_ONCE = 2

export function hasSlotFor(
  transfer: Transfer,
  running: Transfer[],
  { copiesUploads }: Pick<Courier, 'copiesUploads'>,
): boolean {
  if (running.length >= AT_ONCE) return false
  if (!isLarge(transfer)) return true

  const large = running.filter(isLarge)
  const isSecondCopy = copiesUploads && isUpload(transfer) && large.some(isUpload)
  return large.length < LARGE_AT_ONCE && !isSecondCopy
}

function isUpload({ direction }: Transfer): boolean {
  return direction === 'up'
}
