import type { Dsm } from '@/lib/api/dsm/core/dsm'
import { readFileStationInfo } from '@/lib/api/dsm/fileStation/info'
import { NasError } from '@/lib/api/nasError'
import { shareWhileRunning } from '@/lib/shareWhileRunning'
import type { Glance, StatusCalls, SyncService } from '@/types/status'

import { answerTo, outcomeOf } from './outcome'
import { readServiceStatus } from './serviceStatus'
import { readStorageHealth } from './storage'
import { surveyPackages } from './survey'
import { readSystemInfo, readSystemLoad } from './system'

const EVERY_SERVICE: SyncService[] = ['drive', 'cloudStation', 'cloudSync']

export function statusCalls(dsm: Dsm): StatusCalls {
  const serviceStatus = createServiceReader(dsm)
  return {
    serviceStatus,
    syncStatus: () => Promise.all([serviceStatus('drive'), serviceStatus('cloudStation')]),
    systemInfo: () => readSystemInfo(dsm),
    systemLoad: () => readSystemLoad(dsm),
    storageHealth: () => readStorageHealth(dsm),
    glance: () => glance(dsm),
  }
}

function createServiceReader(dsm: Dsm): StatusCalls['serviceStatus'] {
  const survey = shareWhileRunning(() => surveyPackages(dsm))
  return (service) => readServiceStatus(dsm, service, survey())
}

async function glance(dsm: Dsm): Promise<Glance> {
  // One request goes ahead, so that a dead server ties up only one of the phone's connections.
  await answerTo(readFileStationInfo(dsm))
  const [services, storage] = await Promise.all([
    Promise.all(EVERY_SERVICE.map(createServiceReader(dsm))),
    outcomeOf(readStorageHealth(dsm)),
  ])
  return { services, storage: storage instanceof NasError ? null : storage }
}
