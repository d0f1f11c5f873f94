export const DOUBLE_TAP_MS = 400

// Less than the height of a control, so that quick taps on neighbouring rows all count.
export const SAME_SPOT_DISTANCE = 32

export interface Tap {
  x: number
  y: number
  timeMs: number
  /** The control is meant to be tapped several times in a row, as "Next photo" is. */
  isRepeatable: boolean
}

/** Whether `tap` is the second half of a double tap, which would hit whatever has moved under it. */
export function isSecondTap(previous: Tap, tap: Tap): boolean {
  if (previous.isRepeatable && tap.isRepeatable) return false
  const distance = Math.hypot(tap.x - previous.x, tap.y - previous.y)
  return distance < SAME_SPOT_DISTANCE && Math.abs(tap.timeMs - previous.timeMs) < DOUBLE_TAP_MS
}
