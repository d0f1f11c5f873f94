import { UserFacingError } from '@/lib/errors'
import { describeSize } from '@/lib/format'

export const MAX_TEXT_BYTES = 1024 * 1024
export const MAX_PHOTO_BYTES = 64 * 1024 * 1024
/** A text field sends its whole text to JavaScript at every keystroke. */
export const MAX_EDITED_BYTES = 64 * 1024

/** The file itself is the trouble, so another try would not help. */
export class PreviewUnsupportedError extends UserFacingError {}

export function assertSmallEnough(size: number, maxBytes: number): void {
  if (size > maxBytes) {
    throw new PreviewUnsupportedError(
      `This file is over the preview limit of ${describeSize(maxBytes)}`,
    )
  }
}
