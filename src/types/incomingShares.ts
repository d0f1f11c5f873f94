import type { Unsubscribe } from './device'

/** Text that another app shared to this one, and magnet links that were tapped. */
export interface IncomingShares {
  /** The listener also hears the share that launched the app. */
  onShare: (listener: (text: string) => void) => Unsubscribe
}
