export type SyncService = 'drive' | 'cloudStation' | 'cloudSync'

/** DSM hides the state of a package from most accounts, which leaves it `unknown`. */
export type ServiceState = 'notInstalled' | 'stopped' | 'starting' | 'running' | 'unknown'

/** One of Cloud Sync's connections to a public cloud. */
export interface CloudLink {
  id: number
  name: string
  condition: string
  needsAttention: boolean
}

export interface ServiceReport {
  /** The connection count, the last error, or why the state is unknown. */
  detail: string | null
  /** The service runs, but reports a problem. */
  needsAttention: boolean
  links: CloudLink[]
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

export interface Volume {
  name: string
  usedBytes: number
  totalBytes: number
  /** DSM's own word for a state other than normal. */
  warning: string | null
}

export interface Disk {
  name: string
  warning: string | null
}

export interface StorageHealth {
  volumes: Volume[]
  /** Null if this account may not see them. */
  disks: Disk[] | null
}

export interface StatusSummary {
  services: SyncServiceStatus[]
  storage: StorageHealth | null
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
  /** Enough for one line about a server that is not the active one. */
  statusSummary: () => Promise<StatusSummary>
}
