import type { Dsm } from '@/lib/api/dsm/core/dsm'
import { hasCode, NasError } from '@/lib/api/nasError'
import type { ServiceReport, ServiceState, SyncService, SyncServiceStatus } from '@/types/status'

import { readCloudLinks } from './cloudLinks'
import { outcomeOf } from './outcome'
import type { Survey } from './survey'
import { answersDriveUser, readServerReport } from './syncServer'

type Finding = Partial<ServiceReport> & { state: ServiceState }

/** A stopped package keeps its APIs listed, and answers each call with this code. */
const PACKAGE_STOPPED = 102

const STOPPED: Finding = { state: 'stopped', detail: 'Start it in DSM’s Package Center.' }

const SERVICES = {
  drive: { packageId: 'SynologyDrive', api: 'SYNO.SynologyDrive' },
  cloudStation: { packageId: 'CloudStation', api: 'SYNO.CloudStation.Server' },
  cloudSync: { packageId: 'CloudSync', api: 'SYNO.CloudSync' },
} as const

export async function readServiceStatus(
  dsm: Dsm,
  service: SyncService,
  surveying: Promise<Survey>,
): Promise<SyncServiceStatus> {
  const finding = await findState(dsm, service, surveying)
  return {
    service,
    installed: finding.state !== 'notInstalled',
    running: finding.state === 'running',
    detail: null,
    needsAttention: false,
    links: [],
    ...finding,
  }
}

async function findState(
  dsm: Dsm,
  service: SyncService,
  surveying: Promise<Survey>,
): Promise<Finding> {
  // Asking alongside the survey saves a round trip. Nothing is sent to an API that the NAS lacks.
  const reporting = readReport(dsm, service)
  const survey = await surveying

  const { packageId, api } = SERVICES[service]
  const packages = survey.packages instanceof NasError ? [] : survey.packages
  const listed = packages.find(({ id }) => id === packageId)
  const status = listed?.additional?.status

  if (status === 'running') return describeRunning(await reporting)
  if (status === 'stop') return STOPPED
  if (status === 'starting') return { state: 'starting' }
  if (status) return { state: 'unknown', detail: `Installed. DSM reports “${status}”.` }
  if (listed || api in survey.apis) return judgeByReport(dsm, service, await reporting)
  return describeAbsence(survey)
}

function readReport(dsm: Dsm, service: SyncService): Promise<ServiceReport | NasError> {
  const { api } = SERVICES[service]
  return outcomeOf(api === 'SYNO.CloudSync' ? readCloudLinks(dsm) : readServerReport(dsm, api))
}

function describeRunning(report: ServiceReport | NasError): Finding {
  return report instanceof NasError ? runningUnreported(report) : { state: 'running', ...report }
}

function runningUnreported(error: NasError): Finding {
  const detail =
    error.kind === 'noPermission'
      ? 'Only an administrator can see its connections and errors.'
      : `Its connections and errors could not be read. ${error.message}`
  return { state: 'running', detail }
}

/** Goes by the service's own answer, when the package list does not give its state. */
async function judgeByReport(
  dsm: Dsm,
  service: SyncService,
  report: ServiceReport | NasError,
): Promise<Finding> {
  if (!(report instanceof NasError)) return { state: 'running', ...report }
  if (hasCode(report, PACKAGE_STOPPED)) return STOPPED
  if (report.kind !== 'noPermission') {
    return { state: 'unknown', detail: `Installed. Its state could not be read. ${report.message}` }
  }
  if (service === 'drive' && (await answersDriveUser(dsm))) return runningUnreported(report)
  return { state: 'unknown', detail: 'Installed. Sign in as an administrator to see its state.' }
}

/** A package that is starting has no APIs yet, so their absence alone is no proof. */
function describeAbsence({ packages, isAdmin }: Survey): Finding {
  if (packages instanceof NasError && (isAdmin || packages.kind !== 'noPermission')) {
    return { state: 'unknown', detail: `The packages could not be listed. ${packages.message}` }
  }
  return { state: 'notInstalled', detail: isAdmin ? null : 'As far as this account can see.' }
}
