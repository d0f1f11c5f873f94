import type { PinnedTunnel } from './certificates'
import type { SyncStore } from './cloud'
import type { Activity, Clock, Haptics, KeyValueStore, Network, Pasteboard } from './device'
import type { Http } from './http'
import type { FileServices } from './localFiles'
import type { Media } from './media'
import type { AppearanceChoice } from './prefs'
import type { RouteTimings } from './route'
import type { IncomingShares } from './shares'
import type { ThumbnailFolder } from './thumbnails'

/** All that the app needs from the phone. An entry point builds it and hands it to `App`. */
export interface Services extends FileServices {
  http: Http
  /** Null in a build without the native module. */
  tunnel: PinnedTunnel | null
  routeTimings?: Partial<RouteTimings>
  keychain: KeyValueStore
  storage: KeyValueStore
  syncStore: SyncStore
  network: Network
  activity: Activity
  clock: Clock
  createId: () => string
  thumbnailFolder: ThumbnailFolder
  media: Media
  haptics: Haptics
  /** Makes what the system draws, such as pickers and scroll bars, match the app. */
  setAppearance: (choice: AppearanceChoice) => void
  pasteboard: Pasteboard
  /** Opens the system's share sheet. */
  shareText: (text: string) => Promise<void>
  incomingShares: IncomingShares
}
