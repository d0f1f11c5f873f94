// A failure this close to the one before is the same failure.
const SAME_PLACE_SECONDS = 2

const RELOADS_OF_SAME_ADDRESS = 1
const RELOADS_OF_NEW_ADDRESSES = 2

/** Answers whether a stream that broke at that second is worth loading again, and counts it. */
type MayReload = (position: number, hasNewAddress: boolean) => boolean

/**
 * A player's error does not say what went wrong. A dropped connection is cured by one reload, and a
 * new session or route earns a second. A video that still stops at the same place is itself at fault.
 */
export function createReloadAllowance(): MayReload {
  let failedAt = 0
  let reloads = 0
  return (position, hasNewAddress) => {
    if (Math.abs(position - failedAt) > SAME_PLACE_SECONDS) reloads = 0
    failedAt = position
    reloads += 1
    return reloads <= (hasNewAddress ? RELOADS_OF_NEW_ADDRESSES : RELOADS_OF_SAME_ADDRESS)
  }
}
