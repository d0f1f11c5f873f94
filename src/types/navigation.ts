import type { NavigatorScreenParams } from '@react-navigation/native'

import type { FileEntry, ServerPath } from './files'
import type { LocalPath } from './localFiles'
import type { SpacePlace } from './space'

export type FilesRoutes = {
  Folder: ServerPath
}

export type TabRoutes = {
  Files: NavigatorScreenParams<FilesRoutes> | undefined
  Downloads: undefined
  Sync: undefined
  Settings: undefined
}

export type RootRoutes = {
  Servers: undefined
  /** Without an id, the form adds a server. */
  ServerForm: { serverId?: string }
  Main: NavigatorScreenParams<TabRoutes>
  Transfers: undefined
  Task: { serverId: string; id: string }
  /** Without a server, the video is on the phone. */
  Player: { serverId: string | null; entry: FileEntry }
  Preview: { serverId: string; entry: FileEntry }
  Music: undefined
  /** Without a path, it shows all downloads. */
  PhoneFolder: { path?: LocalPath }
  PhonePreview: { entry: FileEntry }
  Search: ServerPath
  ShownFolder: ServerPath & { markedPath?: string }
  Space: SpacePlace
  RenameMany: { serverId: string; entries: FileEntry[] }
  TidyUp: { serverId: string; entries: FileEntry[] }
  SharedLinks: { serverId: string }
  About: undefined
}
