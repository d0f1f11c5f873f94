import { createAccounts, type Account } from './accounts'
import { createClock, type Clock } from './clock'
import { FileTree } from './files/fileTree'
import type { NasRequest } from './http/request'
import { Jobs } from './jobs'
import { createSecrets, type Secrets, type Session } from './sessions'
import type { NasOptions, PackageId, PackageState, Profile } from './types'

const TEBIBYTE = 2 ** 40

/** Lasting ways in which one NAS differs from another. For a passing failure, inject a fault. */
interface Switches {
  /** Failed logins within five minutes that turn Auto Block on. */
  autoBlockAfter: number
  /** Replaces each API's own answer to a dead session. */
  deadSessionCode?: number
  refusesCookies?: boolean
  /** `_sid` alone is answered like a dead session. */
  needsCookie?: boolean
  dropsLinkExpiry?: boolean
  issuesNoToken?: boolean
  hidesStoppedApis?: boolean
  ignoresRange?: boolean
  /** A finished job answers 599 without ever giving its final status. */
  losesFinalStatus?: boolean
  /** Extract gives 1403 from `start` rather than in the final status. */
  checksArchivePasswordFirst?: boolean
}

export interface NasState {
  profile: Profile
  hostname: string
  /** Each fake has its own. They count up, so the demo servers keep theirs from run to run. */
  serial: string
  clock: Clock
  files: FileTree
  /** Writes through the API use up the free bytes and the quota. */
  space: { totalBytes: number; freeBytes: number; quotaLeftBytes: number }
  /** By username. */
  accounts: Map<string, Account>
  /** By session id. */
  sessions: Map<string, Session>
  /** By token. */
  trustedDevices: Map<string, { username: string; deviceName: string }>
  secrets: Secrets
  jobs: Jobs
  packages: Record<PackageId, PackageState>
  switches: Switches
  requests: NasRequest[]
  violations: string[]
  /** Records something that no client should do, though a real NAS might let it pass. */
  flag: (message: string) => void
}

let fakesStarted = 0

export function createState(options: NasOptions): NasState {
  fakesStarted += 1
  const clock = createClock(options.now)
  const violations: string[] = []
  return {
    profile: options.profile ?? '7.2',
    hostname: options.hostname ?? 'DiskStation',
    serial: `FAKE${String(fakesStarted).padStart(9, '0')}`,
    clock,
    files: createSharedFolders(clock),
    space: { totalBytes: 7.25 * TEBIBYTE, freeBytes: 2.75 * TEBIBYTE, quotaLeftBytes: Infinity },
    accounts: createAccounts(),
    sessions: new Map(),
    trustedDevices: new Map(),
    secrets: createSecrets(options.sessionIds),
    jobs: new Jobs(clock),
    packages: {
      DownloadStation: 'running',
      SynologyDrive: 'absent',
      CloudStation: 'absent',
      CloudSync: 'absent',
      HyperBackup: 'absent',
      ...options.packages,
    },
    switches: { autoBlockAfter: 10 },
    requests: [],
    violations,
    flag(message) {
      violations.push(message)
      options.onViolation?.(message)
    },
  }
}

function createSharedFolders(clock: Clock): FileTree {
  const files = new FileTree(clock.now)
  for (const share of ['/archive', '/docs', '/downloads', '/home', '/photo', '/video']) {
    files.makeFolder(share)
  }
  files.enableRecycleBin('/home')
  files.setAccess('/archive', 'read')
  return files
}
