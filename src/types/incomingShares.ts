import type { Unsubscribe } from './device'
import type { PickedFile } from './localFiles'

export interface IncomingFiles {
  /** A size or a modified time is 0 where the other app gave none. */
  files: PickedFile[]
  /** How many more were shared, and could not be read. */
  lostCount: number
}

/** What another app shared to this one. A magnet link that was tapped counts as shared text. */
export interface IncomingShares {
  /** The listener also hears the share that launched the app. There is only one at a time. */
  onShare: (listener: (share: string | IncomingFiles) => void) => Unsubscribe
}
