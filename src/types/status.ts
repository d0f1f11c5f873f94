export type SyncService = 'drive' | 'cloudStation' | 'cloudSync' | 'hyperBackup'

/** DSM hides the state of a package from most accounts, which leaves it `unknown`. */
export type ServiceState = 'notInstalled' | 'stopped' | 'starting' | 'running' | 'unknown'

/** One of Cloud Sync's connections to a public cloud. */
export interface CloudLink {
  id: number
  name: string
  condition: string
  needsAttention: boolean
}

/** One of Hyper Backup's tasks. Its state and result are DSM's own words. */
export interface BackupTask {
  name: string
  state: string
  result: string
  lastRunAt: number | null
  nextRunAt: number | null
}

export interface ServiceReport {
  /** The connection count, the last error, or why the state is unknown. */
  detail: string | null
  /** The service runs, but reports a problem. */
  needsAttention: boolean
  /** The service runs, but may have a problem that could not be read. */
  isIncomplete: boolean
  links: CloudLink[]
  backups: BackupTask[]
}

export interface SyncServiceStatus extends ServiceReport {
  service: SyncService
  state: ServiceState
  /** False only when the service is known to be missing. */
  installed: boolean
  /** True only when the service is known to run. */
  running: boolean
}

export interface SystemInfo {
  model: string | null
  dsmVersion: string | null
  uptimeMs: number | null
  celsius: number | null
  isTooHot: boolean
}

/** Each is a fraction from 0 to 1. */
export interface SystemLoad {
  cpu: number
  memory: number
}

/** A drive, volume, pool or cache. */
export interface StoragePart {
  name: string
  /** DSM's own word. Null if this account may not see it. */
  status: string | null
}

export interface Volume extends StoragePart {
  usedBytes: number
  totalBytes: number
}

export interface StorageHealth {
  volumes: Volume[]
  /** Null if this account may not see them. */
  disks: StoragePart[] | null
  poolsAndCaches: StoragePart[]
  unreadableCount: number
}

export type ServiceSummary = Pick<
  SyncServiceStatus,
  'service' | 'state' | 'needsAttention' | 'isIncomplete' | 'backups'
>

/** All that a server is judged by. Null stands for what could not be read. */
export interface StatusSummary {
  services: ServiceSummary[]
  storage: StorageHealth | null
  isTooHot: boolean | null
  downloadingCount: number | null
}

export interface LastKnownStatus extends StatusSummary {
  checkedAt: number
}

export type Severity = 'error' | 'caution' | 'unknown' | 'ok'

export interface Finding {
  severity: Severity
  text: string
}

export interface StatusCalls {
  /** Synology Drive, then Cloud Station. */
  syncStatus: () => Promise<SyncServiceStatus[]>
  /** Calls that are made together share their first requests. */
  serviceStatus: (service: SyncService) => Promise<SyncServiceStatus>
  systemInfo: () => Promise<SystemInfo>
  /** Null if this account may not see it. */
  systemLoad: () => Promise<SystemLoad | null>
  storageHealth: () => Promise<StorageHealth>
  /** Null unless Download Station runs and answers this account. */
  downloadingCount: () => Promise<number | null>
  /** It leaves connections free for whatever the user does meanwhile. */
  statusSummary: () => Promise<StatusSummary>
}
