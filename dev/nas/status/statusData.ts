import { addDays } from 'date-fns/addDays'
import { set } from 'date-fns/set'

import { toSeconds } from '../clock'
import type { NasState } from '../state'
import type { PackageId, SampleSet } from '../types'

const HOUR_MS = 3_600_000

interface SyncServerData {
  connections: number
  isFrozen?: boolean
  hasNoFolder?: boolean
}

interface CloudLinkData {
  name: string
  status: string
  unfinishedFiles?: number
  /** What is wrong now. */
  error?: { code: number; description: string }
  /** What was wrong once, newest first. Times are in seconds. */
  loggedErrors?: { time: number; fileName: string }[]
}

interface BackupData {
  name: string
  result: string
  state?: string
  lastRunAt?: number
  nextRunAt?: number
}

/** What the NAS reports about itself. A test may change any of it between calls. */
export interface StatusData {
  model: string
  /** A virtual NAS has no thermometer and no disks. */
  celsius?: number
  disks: { name: string; status: string }[]
  isTooHot: boolean
  volumeStatus: string
  poolStatus: string
  /** Without it the NAS has no SSD cache. */
  cacheStatus?: string
  cpuPercent: () => number
  memoryPercent: number
  drive: SyncServerData
  cloudStation: SyncServerData
  cloudLinks: CloudLinkData[]
  backups: BackupData[]
  /** What the shortened package list of an ordinary account holds. */
  packagesShownToUsers: PackageId[]
  usersMayUseDrive: boolean
  /** Replaces the status of every listed package. */
  packageStatusWord?: string
}

export function createStatusData(nas: NasState, samples?: SampleSet): StatusData {
  return {
    model: nas.profile === '7.2' ? 'DS923+' : 'DS416play',
    celsius: 41,
    disks: disksWith('normal', 'normal', 'normal', 'normal'),
    isTooHot: false,
    volumeStatus: 'normal',
    poolStatus: 'normal',
    cpuPercent: () => 12,
    memoryPercent: 37,
    drive: { connections: 3 },
    cloudStation: { connections: 2 },
    cloudLinks: [],
    backups: [],
    packagesShownToUsers: ['DownloadStation'],
    usersMayUseDrive: true,
    ...(samples && sampleStatusData(nas, samples)),
  }
}

function sampleStatusData({ clock }: NasState, samples: SampleSet): Partial<StatusData> {
  const cpuPercent = () => Math.round(19 + 11 * Math.sin(clock.now() / 9000))
  const lastNight = set(clock.now() - 3.25 * HOUR_MS, { hours: 3, minutes: 10, seconds: 0 })
  const backup = (name: string, lastInDays: number, nextInDays: number): BackupData => ({
    name,
    result: 'done',
    lastRunAt: addDays(lastNight, lastInDays).getTime(),
    nextRunAt: addDays(lastNight, nextInDays).getTime(),
  })
  if (samples === 'office') {
    const backups = [backup('Accounts to USB', -9, 1)]
    const disks = disksWith('normal', 'normal', 'warning', 'normal')
    return {
      cpuPercent,
      disks,
      backups,
      celsius: 46,
      memoryPercent: 81,
      cloudStation: { connections: 7 },
    }
  }
  const error = { time: toSeconds(clock.now() - 53 * HOUR_MS), fileName: 'Trip ideas.paper' }
  const cloudLinks = [
    { name: 'Dropbox', status: 'uptodate', loggedErrors: [error] },
    { name: 'Photo archive', status: 'syncing', unfinishedFiles: 128 },
  ]
  const backups = [backup('Documents to Office', 0, 1), backup('Photos to cloud', -3, 4)]
  return { cpuPercent, cloudLinks, backups, drive: { connections: 4 } }
}

function disksWith(...statuses: string[]): StatusData['disks'] {
  return statuses.map((status, index) => ({ name: `Drive ${index + 1}`, status }))
}
