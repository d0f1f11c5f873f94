import type { NavigatorScreenParams } from '@react-navigation/native'

import type { FileEntry, Place } from './files'

export type FilesRoutes = {
  Folder: Place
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
  Player: { serverId: string; entry: FileEntry }
  Preview: { serverId: string; entry: FileEntry }
  Search: Place
  SharedLinks: { serverId: string }
  About: undefined
}
