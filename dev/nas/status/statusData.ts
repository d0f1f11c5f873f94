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
  /** Newest first. Times are in seconds. */
  errors?: { time: number; fileName: string }[]
}

/** What the NAS reports about itself. A test may change any of it between calls. */
export interface StatusData {
  model: string
  /** A virtual NAS has no thermometer and no disks. */
  celsius?: number
  disks: { name: string; status: string }[]
  volumeStatus: string
  cpuPercent: () => number
  memoryPercent: number
  drive: SyncServerData
  cloudStation: SyncServerData
  cloudLinks: CloudLinkData[]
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
    volumeStatus: 'normal',
    cpuPercent: () => 12,
    memoryPercent: 37,
    drive: { connections: 3 },
    cloudStation: { connections: 2 },
    cloudLinks: [],
    packagesShownToUsers: ['DownloadStation'],
    usersMayUseDrive: true,
    ...(samples && sampleStatusData(nas, samples)),
  }
}

function sampleStatusData({ clock }: NasState, samples: SampleSet): Partial<StatusData> {
  const cpuPercent = () => Math.round(19 + 11 * Math.sin(clock.now() / 9000))
  if (samples === 'office') {
    const disks = disksWith('normal', 'normal', 'warning', 'normal')
    return { cpuPercent, disks, celsius: 46, memoryPercent: 81, cloudStation: { connections: 7 } }
  }
  const error = { time: toSeconds(clock.now() - 53 * HOUR_MS), fileName: 'Trip ideas.paper' }
  const cloudLinks = [
    { name: 'Dropbox', status: 'uptodate', errors: [error] },
    { name: 'Photo archive', status: 'syncing', unfinishedFiles: 128 },
  ]
  return { cpuPercent, cloudLinks, drive: { connections: 4 } }
}

function disksWith(...statuses: string[]): StatusData['disks'] {
  return statuses.map((status, index) => ({ name: `Drive ${index + 1}`, status }))
}
