import type { Dsm } from '@/lib/api/dsm/core/dsm'
import { hasCode, NasError } from '@/lib/api/nasError'
import { describeUnreadable } from '@/lib/format'
import type { ServiceReport, ServiceState, SyncService, SyncServiceStatus } from '@/types/status'

import { readBackups } from './backups'
import { readCloudLinks } from './cloudLinks'
import type { PackageList } from './packageList'
import { resultOrError } from './resultOrError'
import { answersDriveUser, readServerReport } from './syncServer'

type Report = Partial<ServiceReport>
type ServiceReading = Report & { state: ServiceState }

/** A stopped package keeps its APIs listed, and answers each call with this code. */
const PACKAGE_STOPPED = 102

const STOPPED: ServiceReading = { state: 'stopped', detail: 'Start it in DSM’s Package Center.' }

const SERVICES = {
  drive: { packageId: 'SynologyDrive', api: 'SYNO.SynologyDrive' },
  cloudStation: { packageId: 'CloudStation', api: 'SYNO.CloudStation.Server' },
  cloudSync: { packageId: 'CloudSync', api: 'SYNO.CloudSync' },
  hyperBackup: { packageId: 'HyperBackup', api: 'SYNO.Backup.Task' },
} as const

export async function readServiceStatus(
  dsm: Dsm,
  service: SyncService,
  loadingPackages: Promise<PackageList>,
): Promise<SyncServiceStatus> {
  const reading = await findState(dsm, service, loadingPackages)
  return {
    service,
    installed: reading.state !== 'notInstalled',
    running: reading.state === 'running',
    detail: null,
    needsAttention: false,
    isIncomplete: false,
    links: [],
    backups: [],
    ...reading,
  }
}

async function findState(
  dsm: Dsm,
  service: SyncService,
  loadingPackages: Promise<PackageList>,
): Promise<ServiceReading> {
  // Asking alongside the package list saves a round trip. Nothing is sent to an API that the NAS lacks.
  const reporting = readReport(dsm, service)
  const packageList = await loadingPackages

  const { packageId, api } = SERVICES[service]
  const packages = packageList.packages instanceof NasError ? [] : packageList.packages.rows
  const listed = packages.find(({ id }) => id === packageId)
  const status = listed?.additional?.status

  if (status === 'running') return describeRunning(await reporting)
  if (status === 'stop') return STOPPED
  if (status === 'starting') return { state: 'starting' }
  if (status) return { state: 'unknown', detail: `Installed. DSM reports “${status}”.` }
  if (listed || api in packageList.apis) return stateFromReport(dsm, service, await reporting)
  return describeAbsence(packageList)
}

function readReport(dsm: Dsm, service: SyncService): Promise<Report | NasError> {
  const { api } = SERVICES[service]
  if (api === 'SYNO.Backup.Task') return resultOrError(readBackups(dsm))
  return resultOrError(api === 'SYNO.CloudSync' ? readCloudLinks(dsm) : readServerReport(dsm, api))
}

function describeRunning(report: Report | NasError): ServiceReading {
  return report instanceof NasError ? runningUnreported(report) : { state: 'running', ...report }
}

function runningUnreported(error: NasError): ServiceReading {
  const detail =
    error.kind === 'noPermission'
      ? 'Only an administrator can see its details and errors.'
      : `Its details and errors could not be read. ${error.message}`
  return { state: 'running', detail, isIncomplete: true }
}

/** Goes by the service's own answer, when the package list does not give its state. */
async function stateFromReport(
  dsm: Dsm,
  service: SyncService,
  report: Report | NasError,
): Promise<ServiceReading> {
  if (!(report instanceof NasError)) return { state: 'running', ...report }
  if (hasCode(report, PACKAGE_STOPPED)) return STOPPED
  if (report.kind !== 'noPermission') {
    return { state: 'unknown', detail: `Installed. Its state could not be read. ${report.message}` }
  }
  if (service === 'drive' && (await answersDriveUser(dsm))) return runningUnreported(report)
  return { state: 'unknown', detail: 'Installed. Sign in as an administrator to see its state.' }
}

/** A package that is starting has no APIs yet, so their absence alone is no proof. */
function describeAbsence({ packages, isAdmin }: PackageList): ServiceReading {
  if (packages instanceof NasError && (isAdmin || packages.kind !== 'noPermission')) {
    return { state: 'unknown', detail: `The packages could not be listed. ${packages.message}` }
  }
  if (!(packages instanceof NasError) && packages.unreadableCount > 0) {
    return {
      state: 'unknown',
      detail: `${describeUnreadable(packages.unreadableCount, 'package')}.`,
    }
  }
  return { state: 'notInstalled', detail: isAdmin ? null : 'As far as this account can see.' }
}
