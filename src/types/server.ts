export type ConnectionType = 'relay' | 'address'

export interface Address {
  /** A lower-case host name or an IP address. IPv6 is kept without brackets. */
  host: string
  port: number
}

/** Everything that decides where a password is sent, and for whom. */
export interface ServerAccess {
  connType: ConnectionType
  relayId: string | null
  host: string | null
  port: number
  https: boolean
  allowSelfSigned: boolean
  /** More HTTPS addresses of the same NAS, such as its home LAN or a reverse proxy. */
  furtherAddresses: Address[]
  username: string
}

/** What the server form edits. */
export interface ServerSettings extends ServerAccess {
  name: string
}

/** Times are milliseconds since 1970, here and in every other type. */
export interface Server extends ServerSettings {
  id: string
  createdAt: number
  updatedAt: number
  /** Stays on this device, so opening a server is never an edit. */
  lastUsedAt: number | null
  /** A tombstone, kept so that other devices learn of the deletion. */
  deleted: boolean
}

export interface QuickShareSettings {
  defaultServerId: string | null
  /** A folder of the default server. '/' stands for Download Station's own default folder. */
  defaultFolder: string
  /** 0 until the user first changes a setting. */
  updatedAt: number
}

export interface ServerList {
  /** Tombstones included. */
  records: Server[]
  quickShare: QuickShareSettings
}
