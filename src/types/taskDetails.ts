/** What a failed task needs before it can go on. */
export type FailureCause = 'space' | 'destination' | 'duplicate' | 'other'

/** What only a task's own page shows. */
export interface TaskDetails {
  /** The account that added it. A manager sees everyone's tasks. */
  username: string
  failureCause: FailureCause | null
  uploaded: number
  /** 0 until it has started. */
  startedAt: number
  /** Those that are connected now. */
  seeders: number
  leechers: number
  trackers: Tracker[]
  unreadableTrackerCount: number
  peers: Peer[]
  unreadablePeerCount: number
}

export interface Tracker {
  /** Without the key that a private tracker's address holds. */
  address: string
  /** In DSM's words. Empty before the tracker has been asked. */
  status: string
  seeders: number
  peers: number
}

export interface Peer {
  address: string
  client: string
  /** From 0 to 1. */
  progress: number
  speed: number
  uploadSpeed: number
}

export type FilePriority = 'skip' | 'low' | 'normal' | 'high'

export interface TorrentFileList {
  files: TorrentFile[]
  unreadableCount: number
}

export interface TorrentFile {
  /** Null where DSM gives none. Such a file's priority cannot be changed. */
  index: number | null
  /** A path inside the torrent. */
  name: string
  size: number
  downloaded: number
  priority: FilePriority
}
