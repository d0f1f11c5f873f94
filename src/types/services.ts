import type { PinnedTunnel } from './certificates'
import type { SyncStore } from './cloud'
import type {
  BackgroundWork,
  Clock,
  Foreground,
  Haptics,
  KeyValueStore,
  Locale,
  Network,
  Pasteboard,
} from './device'
import type { Http } from './http'
import type { IncomingShares } from './incomingShares'
import type { FileServices, LocalPath } from './localFiles'
import type { Lock } from './lock'
import type { Audio } from './music'
import type { PlayerSupport } from './player'
import type { AppearanceChoice } from './prefs'
import type { RouteTimings } from './router'
import type { DecodeText } from './text'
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
  foreground: Foreground
  /** Null on iOS, which has no such service. */
  backgroundWork: BackgroundWork | null
  clock: Clock
  locale: () => Locale
  createId: () => string
  decodeText: DecodeText
  /** Keeps these folders, and all that is later put in them, out of the phone's backup. */
  excludeFromBackup: (folders: LocalPath[]) => Promise<void>
  thumbnailFolder: ThumbnailFolder
  playerSupport: PlayerSupport
  audio: Audio
  lock: Lock
  haptics: Haptics
  /** Makes what the system draws, such as pickers and scroll bars, match the app. */
  setAppearance: (choice: AppearanceChoice) => void
  pasteboard: Pasteboard
  /** Opens the system's share sheet. */
  shareText: (text: string) => Promise<void>
  incomingShares: IncomingShares
}
