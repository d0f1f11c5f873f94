import { offLimits } from './access'
import type { StatusData } from './statusData'
import { onEveryProfile } from '../endpoints'
import { DsmError } from '../http/replies'
import type { Api, Call, PackageId } from '../types'

const PACKAGES: { id: PackageId; name: string; version: string }[] = [
  { id: 'CloudStation', name: 'Cloud Station Server', version: '4.3.0-4444' },
  { id: 'CloudSync', name: 'Cloud Sync', version: '2.6.1-2432' },
  { id: 'DownloadStation', name: 'Download Station', version: '3.9.5-4627' },
  { id: 'HyperBackup', name: 'Hyper Backup', version: '4.1.1-3758' },
  { id: 'SynologyDrive', name: 'Synology Drive Server', version: '3.5.1-26102' },
]

export function createPackageApis(statusData: StatusData): Api[] {
  return [
    {
      name: 'SYNO.Core.Package',
      endpoints: onEveryProfile('entry.cgi', 1, 2),
      format: 'json',
      methods: { list: (call) => listPackages(call, statusData) },
    },
    {
      name: 'SYNO.Core.Package.Control',
      endpoints: onEveryProfile('entry.cgi', 1, 1),
      format: 'json',
      methods: offLimits('start', 'stop'),
    },
  ]
}

function listPackages({ nas, account, params }: Call, statusData: StatusData): object {
  if (!account.isAdmin && nas.profile === '6.2') throw new DsmError(105)
  const wanted = params.list('additional', [])
  if (wanted.some((name) => name !== 'status')) {
    throw new DsmError(120, { name: 'additional', reason: 'condition' })
  }

  const statusOf = (id: PackageId) =>
    statusData.packageStatusWord ?? (nas.packages[id] === 'stopped' ? 'stop' : nas.packages[id])
  const packages = PACKAGES.filter(({ id }) => nas.packages[id] !== 'absent')
    .filter(({ id }) => account.isAdmin || statusData.packagesShownToUsers.includes(id))
    .map((listed) => ({
      ...listed,
      additional: wanted.includes('status') ? { status: statusOf(listed.id) } : {},
    }))
  return { packages, total: packages.length }
}
