import { UserFacingError } from '@/lib/errors'
import { fileKindOf } from '@/lib/files/fileKinds'
import { describeSize } from '@/lib/format'
import type { FileEntry } from '@/types/files'

export const MAX_TEXT_BYTES = 1024 * 1024
export const MAX_PHOTO_BYTES = 64 * 1024 * 1024

export const USE_ANOTHER_APP = 'Download it to open it in another app.'

/** The file itself is the trouble, so another try would not help. */
export class PreviewUnsupportedError extends UserFacingError {}

export function hasPreview(entry: FileEntry): boolean {
  return ['image', 'text'].includes(fileKindOf(entry))
}

export function assertSmallEnough(size: number, maxBytes: number): void {
  if (size > maxBytes) {
    throw new PreviewUnsupportedError(
      `This file is over the preview limit of ${describeSize(maxBytes)}`,
    )
  }
}
